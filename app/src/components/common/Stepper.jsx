import { View } from 'react-native';
import { radius } from '../../config/tokens';
import { themedSheet } from '../../hooks/usePalette';
import Column from '../layout/Column';
import Row from '../layout/Row';
import RoundButton from './RoundButton';
import Words from './Words';

/** A number from `min` to `max`, changed a `step` at a time. */
export default function Stepper({
  label,
  value,
  min,
  max,
  step,
  format,
  onChange,
}) {
  const styles = useSheet();
  const stepTo = (next, icon, verb) => (
    <RoundButton
      icon={icon}
      label={`${verb} ${label}`}
      disabled={next === value}
      onPress={() => onChange(next)}
      style={styles.button}
    />
  );
  return (
    <Row gap="lg">
      {stepTo(Math.max(min, value - step), 'minus', 'Decrease')}
      <Column fill gap="sm">
        <Words centred kind="display" aria-live="polite">
          {format(value)}
        </Words>
        <View style={styles.track}>
          <View style={[styles.filled, { width: `${(100 * value) / max}%` }]} />
        </View>
      </Column>
      {stepTo(Math.min(max, value + step), 'plus', 'Increase')}
    </Row>
  );
}

const useSheet = themedSheet(palette => ({
  button: { backgroundColor: palette.page },
  track: { borderRadius: radius.round, backgroundColor: palette.line },
  filled: {
    height: 6,
    borderRadius: radius.round,
    backgroundColor: palette.primary,
  },
}));
