import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../config/tokens';
import { usePalette } from '../../hooks/usePalette';
import Glyph from './Glyph';
import Words from './Words';

export default function Pill({ label, icon, tone = 'info', solid, style }) {
  const shades = usePalette()[tone];
  const color = solid ? shades.onSolid : shades.onSoft;
  const backgroundColor = solid ? shades.solid : shades.soft;
  return (
    <View style={[styles.pill, { backgroundColor }, style]}>
      {icon && <Glyph name={icon} size={14} color={color} />}
      <Words kind="label" color={color} style={styles.label}>
        {label}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm + 2,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
