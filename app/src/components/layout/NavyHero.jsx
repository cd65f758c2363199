import { View } from 'react-native';
import { radius, space } from '../../config/tokens';
import { themedSheet } from '../../hooks/usePalette';

/** The navy head of a Page, or a card like it. Its text takes `onHero` colours. */
export default function NavyHero({ isCard, style, children }) {
  const styles = useSheet();
  return (
    <View style={[styles.hero, isCard && styles.card, style]}>
      <View style={[styles.circle, styles.large]} />
      <View style={[styles.circle, styles.small]} />
      {children}
    </View>
  );
}

const useSheet = themedSheet(palette => ({
  hero: {
    gap: space.lg,
    padding: space.xl,
    paddingBottom: space.xxl,
    overflow: 'hidden',
    backgroundColor: palette.hero,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
  },
  card: {
    padding: space.lg,
    paddingBottom: space.lg,
    borderRadius: radius.xl,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
  },
  circle: {
    position: 'absolute',
    borderRadius: radius.round,
    backgroundColor: palette.heroCircle,
  },
  large: { width: 200, height: 200, top: 0, right: -90 },
  small: { width: 150, height: 150, bottom: -70, left: -50 },
}));
