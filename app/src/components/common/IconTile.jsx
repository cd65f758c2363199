import { View } from 'react-native';
import { radius } from '../../config/tokens';
import { usePalette } from '../../hooks/usePalette';
import Glyph from './Glyph';

const ONE_EIGHTH_OPAQUE = '20';

export default function IconTile({ icon, tone = 'info', size = 44, round }) {
  const { ink } = usePalette()[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: round ? radius.round : size * 0.27,
        backgroundColor: ink + ONE_EIGHTH_OPAQUE,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Glyph name={icon} size={Math.round(size * 0.52)} color={ink} />
    </View>
  );
}
