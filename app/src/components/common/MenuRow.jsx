import { StyleSheet, View } from 'react-native';
import { size, space } from '../../config/tokens';
import { useIsCramped } from '../../hooks/useIsCramped';
import { usePalette } from '../../hooks/usePalette';
import Column from '../layout/Column';
import Glyph from './Glyph';
import IconTile from './IconTile';
import Tappable from './Tappable';
import Words from './Words';

/** A row of a RowGroup. `leading` replaces the icon, `trailing` the chevron. */
export default function MenuRow({
  icon,
  tone,
  title,
  detail,
  leading,
  trailing,
  ...rest
}) {
  const palette = usePalette();
  const hasIcon = !useIsCramped() && icon;
  const Box = rest.onPress ? Tappable : View;
  return (
    <Box style={styles.row} {...rest}>
      {leading ?? (hasIcon && <IconTile icon={icon} tone={tone} size={36} />)}
      <Column fill gap={null}>
        <Words
          kind="rowTitle"
          color={tone === 'danger' ? palette.danger.ink : undefined}
        >
          {title}
        </Words>
        {detail ? (
          <Words muted kind="detail">
            {detail}
          </Words>
        ) : null}
      </Column>
      {trailing ??
        (rest.onPress && <Glyph name="chevron-right" color={palette.muted} />)}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.driveTouch,
    paddingVertical: space.md,
  },
});
