import { View } from 'react-native';
import { radius, size, space } from '../../config/tokens';
import { useIsCramped } from '../../hooks/useIsCramped';
import { themedSheet, usePalette } from '../../hooks/usePalette';
import Glyph from './Glyph';
import Tappable from './Tappable';
import Words from './Words';

/**
 * One tap among `options` of `{ value, label, icon }`: wrapping chips, or one
 * `joined` bar. When `value` is an array, several can be chosen.
 */
export default function Choices({ label, options, value, onChange, joined }) {
  const styles = useSheet();
  const palette = usePalette();
  const isBar = !useIsCramped() && joined;
  const isMany = Array.isArray(value);
  const isChosen = option =>
    isMany ? value.includes(option) : value === option;
  const toggled = option =>
    isChosen(option) ? value.filter(v => v !== option) : [...value, option];

  return (
    <View
      role={isMany ? 'group' : 'radiogroup'}
      aria-label={label}
      style={isBar ? styles.bar : styles.chips}
    >
      {options.map(option => {
        const isOn = isChosen(option.value);
        const color = isOn ? palette.onPrimary : palette.text;
        return (
          <Tappable
            key={String(option.value)}
            role={isMany ? 'checkbox' : 'radio'}
            aria-checked={isOn}
            onPress={() =>
              onChange(isMany ? toggled(option.value) : option.value)
            }
            style={[
              styles.choice,
              isBar ? styles.segment : styles.chip,
              isOn && styles.chosen,
            ]}
          >
            {option.icon && (
              <Glyph name={option.icon} size={20} color={color} />
            )}
            <Words centred kind="strong" color={color} style={styles.label}>
              {option.label}
            </Words>
          </Tappable>
        );
      })}
    </View>
  );
}

const useSheet = themedSheet(palette => {
  const outlined = {
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.page,
  };
  return {
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    bar: { ...outlined, flexDirection: 'row', borderRadius: radius.md + 1 },
    choice: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xs + 2,
      minHeight: size.touch,
      minWidth: size.touch,
      borderRadius: radius.md,
    },
    chip: { ...outlined, maxWidth: '100%', paddingHorizontal: space.md },
    segment: { flex: 1, paddingHorizontal: space.xs },
    chosen: { backgroundColor: palette.primary, borderColor: palette.primary },
    label: { flexShrink: 1 },
  };
});
