import { View } from 'react-native';
import { radius, space } from '../../config/tokens';
import { themedSheet, usePalette } from '../../hooks/usePalette';
import Glyph from '../common/Glyph';

/** A lime disc that sends out two ripples, for the middle of a NavyHero. */
export default function HeroEmblem({ icon }) {
  const styles = useSheet();
  const { good } = usePalette();
  return (
    <View style={styles.ripple}>
      <View style={styles.ripple}>
        <View style={[styles.ripple, styles.disc]}>
          <Glyph name={icon} size={44} color={good.onSolid} />
        </View>
      </View>
    </View>
  );
}

const useSheet = themedSheet(palette => ({
  ripple: {
    alignSelf: 'center',
    padding: space.xl,
    borderRadius: radius.round,
    backgroundColor: palette.heroCircle,
  },
  disc: { backgroundColor: palette.good.solid },
}));
