import { Text } from 'react-native-paper';
import { typeScale } from '../../config/tokens';
import { usePalette } from '../../hooks/usePalette';

/** Text in one of the type scale's `kind`s. */
export default function Words({
  kind = 'body',
  muted,
  color,
  centred,
  style,
  ...rest
}) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        typeScale[kind],
        { color: color ?? (muted ? palette.muted : palette.text) },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
