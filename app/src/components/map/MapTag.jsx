import { View } from 'react-native';
import { radius, size, space } from '../../config/tokens';
import { themedSheet, usePalette } from '../../hooks/usePalette';
import Glyph from '../common/Glyph';
import Words from '../common/Words';

function shadesOf(palette, { isBest, isChosen }) {
  if (isBest) return [palette.good.solid, palette.good.onSolid];
  return isChosen
    ? [palette.primary, palette.onPrimary]
    : [palette.page, palette.primary];
}

/** A pin that holds an `icon` or a short `text`, with its tip at the bottom. */
export default function MapTag({ icon, text, isBest, isChosen }) {
  const styles = useSheet();
  const [backgroundColor, color] = shadesOf(usePalette(), { isBest, isChosen });
  return (
    <View aria-hidden style={styles.target}>
      <View style={[styles.tag, text && styles.wide, { backgroundColor }]}>
        {icon ? (
          <Glyph name={icon} size={isChosen ? 26 : 18} color={color} />
        ) : (
          <Words
            allowFontScaling={false}
            kind={isChosen ? 'title' : 'label'}
            color={color}
          >
            {text}
          </Words>
        )}
      </View>
      <View style={styles.tip} />
    </View>
  );
}

const useSheet = themedSheet(palette => ({
  target: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  tag: {
    padding: space.xs,
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderColor: palette.primary,
  },
  wide: { paddingHorizontal: space.xs + 2, paddingVertical: 2 },
  tip: {
    marginTop: -1,
    borderWidth: 6,
    borderBottomWidth: 0,
    borderColor: 'transparent',
    borderTopColor: palette.primary,
  },
}));
