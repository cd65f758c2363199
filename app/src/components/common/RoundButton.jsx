import { radius, shadow, size } from '../../config/tokens';
import { themedSheet } from '../../hooks/usePalette';
import Glyph from './Glyph';
import Tappable from './Tappable';

/** An icon button. A `floating` one is drive-sized, to sit on a map. */
export default function RoundButton({
  icon,
  label,
  color,
  floating,
  onPress,
  style,
  ...rest
}) {
  const styles = useSheet();
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, floating && styles.floating, style]}
      {...rest}
    >
      <Glyph name={icon} size={24} color={color} />
    </Tappable>
  );
}

const useSheet = themedSheet(palette => ({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: {
    width: size.driveTouch,
    height: size.driveTouch,
    backgroundColor: palette.card,
    ...shadow.raised,
  },
}));
