import { useContext } from 'react';
import { Text } from 'react-native-paper';
import { typeScale } from '../../config/tokens';
import { usePalette } from '../../hooks/usePalette';
import { GrowthLimit } from './GrowthLimit';

// As in the phones' own apps: small text doubles, and headings grow less.
const mostGrowth = ({ fontSize }) => Math.min(2, 0.45 + 22 / fontSize);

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
  const limit = useContext(GrowthLimit);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(limit, mostGrowth(typeScale[kind]))}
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
