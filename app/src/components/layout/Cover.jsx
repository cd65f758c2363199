import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../config/tokens';
import { useBackButton } from '../../hooks/useBackButton';
import { themedSheet, usePalette } from '../../hooks/usePalette';
import RoundButton from '../common/RoundButton';
import Words from '../common/Words';
import Row from './Row';

/** A dialog that fills the screen. It goes inside a Portal. */
export default function Cover({ title, onBack, children }) {
  const styles = useSheet();
  const { isNight } = usePalette();
  const { top } = useSafeAreaInsets();
  useBackButton(onBack);
  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-modal
      aria-label={title}
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.page, { paddingTop: top }]}
    >
      <StatusBar barStyle={isNight ? 'light-content' : 'dark-content'} />
      <Row gap="xs" style={styles.bar}>
        <RoundButton icon="arrow-left" label="Back" onPress={onBack} />
        <Words kind="heading" role="heading" style={styles.title}>
          {title}
        </Words>
      </Row>
      {children}
    </KeyboardAvoidingView>
  );
}

const useSheet = themedSheet(palette => ({
  page: { backgroundColor: palette.page },
  bar: { minHeight: 56, paddingHorizontal: space.sm },
  title: { flex: 1 },
}));
