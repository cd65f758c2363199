import { useNavigation } from '@react-navigation/native';
import { radius, size, space } from '../../config/tokens';
import { themedSheet, usePalette } from '../../hooks/usePalette';
import Glyph from '../common/Glyph';
import Tappable from '../common/Tappable';
import Words from '../common/Words';

export default function HeroShortcut({ route, label, icon, style }) {
  const navigation = useNavigation();
  const styles = useSheet();
  const { onHero } = usePalette();
  return (
    <Tappable
      style={[styles.tile, style]}
      onPress={() => navigation.navigate(route)}
    >
      <Glyph name={icon} size={24} color={onHero} />
      <Words kind="label" color={onHero} maxFontSizeMultiplier={1.6}>
        {label}
      </Words>
    </Tappable>
  );
}

const useSheet = themedSheet(palette => ({
  tile: {
    minWidth: size.driveTouch,
    minHeight: size.driveTouch,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.lg,
    backgroundColor: palette.heroPanel,
  },
}));
