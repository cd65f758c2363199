import { StyleSheet } from 'react-native';
import { countOf, formatPence } from '@zoneahead/core/format/amounts';
import { dottedUnbroken } from '@zoneahead/core/format/words';
import { describeHours } from '@zoneahead/core/zones/hoursWording';
import { ZONE_TYPE_NAMES } from '@zoneahead/core/zones/zoneDefaults';
import { size } from '../../config/tokens';
import { useIsCramped } from '../../hooks/useIsCramped';
import { usePalette } from '../../hooks/usePalette';
import ActionButton from '../common/ActionButton';
import Pill from '../common/Pill';
import Tappable from '../common/Tappable';
import TimelineStep from '../common/TimelineStep';
import Words from '../common/Words';
import ZoneRoundel from '../common/ZoneRoundel';
import Row from '../layout/Row';
import { OUTCOME_LOOKS } from '../zones/outcomeLooks';
import { clockOnTrip } from './tripWording';

function explainTiming({ zone, active, activeAtDeparture, outcome, days }) {
  return [
    active &&
      !activeAtDeparture &&
      'Not active when you leave, but it is while you are there.',
    !active &&
      activeAtDeparture &&
      'Active when you leave, but not when you get there.',
    !active && `Hours: ${describeHours(zone)}.`,
    outcome === 'charge' &&
      days.length > 1 &&
      `Your time inside spans ${countOf(days.length, 'charging day')}.`,
  ].filter(Boolean);
}

export default function ZoneStep({ hit, trip, onOpen, onCheckVehicle }) {
  const palette = usePalette();
  const isCramped = useIsCramped();
  const { zone, outcome, active, applies } = hit;
  const isCostly = outcome !== 'free';
  const pillLook = { tone: OUTCOME_LOOKS[outcome].tone, solid: isCostly };
  const arrival =
    hit.enterAt === trip.departAt
      ? 'From the start'
      : `About ${clockOnTrip(hit.enterAt, trip)}`;
  const facts = [ZONE_TYPE_NAMES[zone.type], arrival];
  const liability = hit.isUnconfirmed ? 'May apply' : 'Applies';
  return (
    <TimelineStep
      role="listitem"
      aria-label={zone.name}
      marker={<ZoneRoundel type={zone.type} />}
    >
      <Tappable onPress={onOpen} style={styles.head}>
        <Row wrap gap={isCramped ? null : 'sm'}>
          <Words
            kind="rowTitle"
            style={isCramped ? styles.ownLine : styles.name}
          >
            {zone.name}
          </Words>
          <Words
            kind="title"
            muted={!isCostly}
            color={outcome === 'ban' ? palette.danger.ink : undefined}
          >
            {outcome === 'ban' ? 'Banned' : formatPence(hit.chargePence)}
          </Words>
        </Row>
        <Words muted kind="detail">
          {isCramped ? facts.join('\n') : dottedUnbroken(...facts)}
        </Words>
      </Tappable>
      <Row wrap gap="xs">
        <Pill
          {...pillLook}
          icon="clock-outline"
          label={active ? 'Active' : 'Not active'}
        />
        <Pill
          {...pillLook}
          icon={applies ? 'car' : 'check'}
          label={applies ? liability : 'Does not apply'}
        />
      </Row>
      <Words muted kind="detail">
        {[hit.reason, ...explainTiming(hit)].join(' ')}
      </Words>
      {isCostly && hit.isUnconfirmed && onCheckVehicle && (
        <Row>
          <ActionButton
            label="Confirm this vehicle"
            scale="small"
            onPress={onCheckVehicle}
          />
        </Row>
      )}
    </TimelineStep>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: size.touch },
  name: { flex: 1 },
  ownLine: { width: '100%' },
});
