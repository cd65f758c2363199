import { View } from 'react-native';
import { radius } from '../../config/tokens';
import { usePalette } from '../../hooks/usePalette';
import Glyph from './Glyph';

const ONE_EIGHTH_OPAQUE = '20';
const ONE_THIRD_OPAQUE = '55';
// By day these tones' inks are so dark that a tint of them looks grey.
const BRIGHT_TONES = ['good', 'caution'];

export default function IconTile({ icon, tone = 'info', size = 44, round }) {
  const palette = usePalette();
  const { ink, solid } = palette[tone];
  const isBright = !palette.isNight && BRIGHT_TONES.includes(tone);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: round ? radius.round : size * 0.27,
        backgroundColor: isBright
          ? solid + ONE_THIRD_OPAQUE
          : ink + ONE_EIGHTH_OPAQUE,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Glyph name={icon} size={Math.round(size * 0.52)} color={ink} />
    </View>
  );
}
