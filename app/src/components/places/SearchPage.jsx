import { ScrollView, StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { LONGEST_SEARCH } from '@zoneahead/core/schemas/place';
import { radius, size, space } from '../../config/tokens';
import { useFootRoom } from '../../hooks/useFootRoom';
import Glyph from '../common/Glyph';

const LABEL = 'Town, street, station or postcode';

const Cross = ({ color }) => <Glyph name="close" color={color} />;

/** The search box, with whatever it finds scrolling beneath it. */
export default function SearchPage({ text, onChangeText, onSubmit, children }) {
  const footRoom = { paddingBottom: useFootRoom() };
  const clearButton = (
    <TextInput.Icon
      icon={Cross}
      style={styles.clear}
      accessibilityLabel="Clear search"
      onPress={() => onChangeText('')}
    />
  );
  return (
    <>
      <TextInput
        autoFocus
        mode="outlined"
        label={LABEL}
        aria-label={LABEL}
        value={text}
        maxLength={LONGEST_SEARCH}
        maxFontSizeMultiplier={1.3}
        autoCorrect={false}
        autoComplete="off"
        autoCapitalize="words"
        enterKeyHint="search"
        right={text ? clearButton : null}
        style={styles.box}
        outlineStyle={styles.outline}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, footRoom]}
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  box: { marginHorizontal: space.lg, marginBottom: space.xs },
  clear: { width: size.touch, height: size.touch },
  outline: { borderRadius: radius.md },
  content: { gap: space.xl, padding: space.lg, paddingTop: space.md },
});
