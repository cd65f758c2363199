import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { brand } from '../../config/palettes';
import { radius, space } from '../../config/tokens';
import FieldNote from '../common/FieldNote';
import Words from '../common/Words';
import Column from '../layout/Column';

const PLACEHOLDER_INK = '#6F5800';

/** A registration, typed straight onto a yellow number plate. */
export default function PlateField({ control, name, error, onEdit, ...input }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Column gap="sm">
      <View style={styles.plate}>
        <View aria-hidden style={styles.flash}>
          <Words kind="title" allowFontScaling={false} color={brand.white}>
            UK
          </Words>
        </View>
        <TextInput
          ref={field.ref}
          aria-label="Registration"
          value={field.value}
          placeholder="YOUR REG"
          placeholderTextColor={PLACEHOLDER_INK}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          maxLength={16}
          maxFontSizeMultiplier={1.1}
          returnKeyType="search"
          cursorColor={brand.onPlate}
          style={styles.letters}
          onChangeText={text => {
            field.onChange(text.toUpperCase());
            onEdit();
          }}
          {...input}
        />
      </View>
      <FieldNote error={fieldState.error?.message ?? error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radius.md,
    borderColor: brand.onPlate,
    backgroundColor: brand.plate,
  },
  flash: {
    justifyContent: 'flex-end',
    padding: space.sm,
    backgroundColor: brand.blue,
  },
  letters: {
    flex: 1,
    minWidth: 0,
    height: 76,
    fontSize: 38,
    fontWeight: '800',
    letterSpacing: 2,
    textAlign: 'center',
    color: brand.onPlate,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
