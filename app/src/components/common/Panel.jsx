import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../config/tokens';
import { usePalette } from '../../hooks/usePalette';
import Tappable from './Tappable';

/** A card: pale blue, or tinted by `tone`. It is a button given `onPress`. */
export default function Panel({ tone, style, ...rest }) {
  const palette = usePalette();
  const Box = rest.onPress ? Tappable : View;
  const backgroundColor = tone ? palette[tone].soft : palette.card;
  return <Box style={[styles.panel, { backgroundColor }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.lg, padding: space.lg, gap: space.md },
});
