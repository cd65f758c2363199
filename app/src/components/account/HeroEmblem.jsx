import { View } from 'react-native';
import { radius, space } from '../../config/tokens';
import { useIsTallScreen } from '../../hooks/useIsTallScreen';
import { themedSheet, usePalette } from '../../hooks/usePalette';
import Glyph from '../common/Glyph';

/** A lime disc that sends out two ripples, for the middle of a NavyHero. */
export default function HeroEmblem({ icon }) {
  const styles = useSheet();
  const { good } = usePalette();
  const isTall = useIsTallScreen();
  const ripple = [styles.ripple, { padding: isTall ? space.xxl : space.sm }];
  return (
    <View style={ripple}>
      <View style={ripple}>
        <View style={[ripple, styles.disc]}>
          <Glyph name={icon} size={isTall ? 52 : 24} color={good.onSolid} />
        </View>
      </View>
    </View>
  );
}

const useSheet = themedSheet(palette => ({
  ripple: {
    alignSelf: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.heroCircle,
  },
  disc: { backgroundColor: palette.good.solid },
}));
