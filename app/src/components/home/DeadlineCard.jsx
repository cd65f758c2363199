import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/tokens';
import { useIsCramped } from '../../hooks/useIsCramped';
import { usePalette } from '../../hooks/usePalette';
import Glyph from '../common/Glyph';
import NumberPlate from '../common/NumberPlate';
import Panel from '../common/Panel';
import Pill from '../common/Pill';
import Words from '../common/Words';
import Countdown from '../garage/Countdown';
import {
  CATEGORY_ICONS,
  LEVEL_LOOKS,
  nameBesidePlate,
  warningsFor,
} from '../garage/vehicleLooks';
import Row from '../layout/Row';

/** The card's colour as an icon, or the kind of vehicle when there is no verdict. */
function Verdict({ vehicle, mot, level }) {
  const palette = usePalette();
  // A tick reads as an all-clear, which needs a known MOT and nothing amiss.
  const isFalseComfort =
    level === 'green' &&
    (warningsFor(vehicle).length > 0 || mot.basis === 'unknown');
  if (!level || isFalseComfort) {
    return (
      <Glyph name={CATEGORY_ICONS[vehicle.category]} color={palette.muted} />
    );
  }
  const { icon, tone, label } = LEVEL_LOOKS[level];
  return (
    <View role="img" aria-label={label}>
      <Glyph name={icon} color={palette[tone].ink} />
    </View>
  );
}

/** A vehicle's deadlines, on the colour of the `nearest`. */
function DeadlineCard({ vehicle, deadlines, nearest: { level }, isDense }) {
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  const warnings = warningsFor(vehicle);
  return (
    <Panel
      tone={LEVEL_LOOKS[level]?.tone}
      style={isDense && styles.dense}
      onPress={() =>
        navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })
      }
    >
      <Row wrap={isCramped} spread gap="sm">
        <Row gap="sm" style={styles.shrink}>
          <Verdict vehicle={vehicle} mot={deadlines[0]} level={level} />
          <Words kind="title" numberOfLines={2} style={styles.shrink}>
            {nameBesidePlate(vehicle)}
          </Words>
        </Row>
        <NumberPlate
          registration={vehicle.registration}
          size={isDense ? 12 : 14}
        />
      </Row>
      {warnings.length > 0 && (
        <Row wrap gap="sm">
          {warnings.map(pill => (
            <Pill key={pill.label} solid {...pill} />
          ))}
        </Row>
      )}
      <View style={isCramped ? styles.stacked : styles.paired}>
        {deadlines.map(deadline => (
          <Countdown
            key={deadline.kind}
            deadline={deadline}
            isDense={isDense}
            style={!isCramped && styles[deadline.kind]}
          />
        ))}
      </View>
    </Panel>
  );
}

export default memo(DeadlineCard);

const styles = StyleSheet.create({
  dense: { gap: space.xs, padding: space.md, paddingVertical: space.sm + 2 },
  shrink: { flexShrink: 1 },
  paired: { flexDirection: 'row', gap: space.md },
  stacked: { gap: space.sm },
  mot: { flex: 4 },
  insurance: { flex: 5 },
});
