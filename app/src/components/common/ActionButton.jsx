import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, size, space } from '../../config/tokens';
import { useIsCramped } from '../../hooks/useIsCramped';
import { usePalette } from '../../hooks/usePalette';
import Glyph from './Glyph';
import Tappable from './Tappable';
import Words from './Words';

const LOOKS = {
  main: p => [p.primary, p.onPrimary],
  tonal: p => [p.info.soft, p.info.onSoft],
  onCard: p => [p.page, p.primary],
  lime: p => [p.good.solid, p.good.onSolid],
  danger: p => [p.danger.solid, p.danger.onSolid],
  plain: p => ['transparent', p.primary],
  plainDanger: p => ['transparent', p.danger.ink],
};

/** `scale` is small, regular or drive; `look` is a key of LOOKS. */
export default function ActionButton({
  label,
  icon,
  look = 'main',
  scale = 'regular',
  isBusy,
  disabled,
  onPress,
  style,
  ...rest
}) {
  const [backgroundColor, color] = LOOKS[look](usePalette());
  const isCramped = useIsCramped();
  const isSmall = scale === 'small';
  return (
    <Tappable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[scale], { backgroundColor }, style]}
      {...rest}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && !isCramped && (
        <Glyph name={icon} size={isSmall ? 18 : 22} color={color} />
      )}
      <Words
        centred
        kind={isSmall ? 'strong' : 'title'}
        color={color}
        style={styles.label}
      >
        {label}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.xl,
    borderRadius: radius.lg,
  },
  small: {
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  regular: { minHeight: 52 },
  drive: { minHeight: size.driveTouch },
  label: { flexShrink: 1, minWidth: 0 },
});
