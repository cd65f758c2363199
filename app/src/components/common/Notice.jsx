import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../config/tokens';
import { useIsCramped } from '../../hooks/useIsCramped';
import { usePalette } from '../../hooks/usePalette';
import Column from '../layout/Column';
import Glyph from './Glyph';
import Words from './Words';

const ICONS = {
  good: 'check-circle',
  caution: 'alert',
  danger: 'alert-circle',
};

/** A striped message. Children, such as buttons, go beneath it. */
export default function Notice({
  tone = 'info',
  icon,
  title,
  message,
  children,
}) {
  const { soft, onSoft, ink } = usePalette()[tone];
  const isCramped = useIsCramped();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[
        styles.notice,
        isCramped && styles.stacked,
        { backgroundColor: soft, borderLeftColor: ink },
      ]}
    >
      <Glyph
        name={icon ?? ICONS[tone] ?? 'information'}
        size={20}
        color={ink}
      />
      <Column fill={!isCramped} gap="xs">
        {title ? (
          <Words kind="strong" color={onSoft}>
            {title}
          </Words>
        ) : null}
        {message ? <Words color={onSoft}>{message}</Words> : null}
        {children ? (
          <Column gap="xs" style={styles.actions}>
            {children}
          </Column>
        ) : null}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.sm,
    borderLeftWidth: 4,
  },
  actions: { marginTop: space.xs },
  stacked: { flexDirection: 'column' },
});
