import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import Glyph from '../common/Glyph';
import IconTile from '../common/IconTile';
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
import Column from '../layout/Column';
import Row from '../layout/Row';

function pillsFor({ vehicle, deadlines: [mot], nearest: { level } }) {
  const warnings = warningsFor(vehicle);
  // "In date" reads as an all-clear, which needs a known MOT and nothing amiss.
  const isFalseComfort =
    level === 'green' && (warnings.length > 0 || mot.basis === 'unknown');
  return level && !isFalseComfort
    ? [LEVEL_LOOKS[level], ...warnings]
    : warnings;
}

/** A vehicle's deadlines, on the colour of the `nearest`. */
function DeadlineCard({ vehicle, deadlines, nearest }) {
  const navigation = useNavigation();
  const { muted } = usePalette();
  const look = LEVEL_LOOKS[nearest.level];
  return (
    <Panel
      tone={look?.tone}
      onPress={() =>
        navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })
      }
    >
      <Row>
        <IconTile
          icon={CATEGORY_ICONS[vehicle.category]}
          tone={look?.tone}
          size={48}
        />
        <Column fill gap="xs">
          <Row gap="xs">
            <Words kind="title" numberOfLines={2} style={styles.fill}>
              {nameBesidePlate(vehicle)}
            </Words>
            <Glyph name="chevron-right" color={muted} />
          </Row>
          <Row wrap gap="sm">
            <NumberPlate registration={vehicle.registration} />
            {pillsFor({ vehicle, deadlines, nearest }).map(pill => (
              <Pill key={pill.label} solid {...pill} />
            ))}
          </Row>
        </Column>
      </Row>
      <Row gap="lg" style={styles.deadlines}>
        {deadlines.map(deadline => (
          <Countdown
            key={deadline.kind}
            deadline={deadline}
            style={styles.fill}
          />
        ))}
      </Row>
    </Panel>
  );
}

export default memo(DeadlineCard);

const styles = StyleSheet.create({
  deadlines: { alignItems: 'flex-start' },
  fill: { flex: 1 },
});
