import { View } from 'react-native';
import { radius, size, space } from '../../config/tokens';
import { themedSheet } from '../../hooks/usePalette';
import Column from '../layout/Column';
import FieldNote from './FieldNote';
import Glyph from './Glyph';
import RoundButton from './RoundButton';
import Tappable from './Tappable';
import Words from './Words';

/** A field whose value is chosen elsewhere, in a picker or sheet. */
export default function PickerField({
  label,
  icon,
  text,
  emptyText,
  error,
  hint,
  onPress,
  onClear,
  style,
}) {
  const styles = useSheet();
  return (
    <Column gap="xs" style={style}>
      <View style={[styles.outline, error && styles.invalid]}>
        <Tappable
          aria-label={`${label}: ${text || emptyText}`}
          onPress={onPress}
          style={styles.opener}
        >
          <Glyph name={icon} />
          <Column fill gap={null}>
            <Words muted kind="caption">
              {label}
            </Words>
            <Words kind="lead" muted={!text}>
              {text || emptyText}
            </Words>
          </Column>
        </Tappable>
        {text && onClear ? (
          <RoundButton
            icon="close"
            label={`Clear ${label}`}
            onPress={onClear}
          />
        ) : null}
      </View>
      <FieldNote error={error} hint={hint} />
    </Column>
  );
}

const useSheet = themedSheet(palette => ({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.md,
    backgroundColor: palette.page,
  },
  invalid: { borderColor: palette.danger.ink },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.driveTouch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
}));
