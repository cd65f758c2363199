import { useNavigation } from '@react-navigation/native';
import { formatMiles } from '@zoneahead/core/format/amounts';
import { isUndriven } from '@zoneahead/core/trips/tripStatus';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useMinute } from '../../hooks/useMinute';
import { usePalette } from '../../hooks/usePalette';
import { useQuotedTrip } from '../../hooks/useQuotedTrip';
import Glyph from '../common/Glyph';
import IconTile from '../common/IconTile';
import Panel from '../common/Panel';
import Pill from '../common/Pill';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';
import { OUTCOME_LOOKS } from '../zones/outcomeLooks';
import TripStatusPill from './TripStatusPill';
import { describeDeparture, summariseCost } from './tripWording';

export default function TripCard({ trip: saved }) {
  const navigation = useNavigation();
  const palette = usePalette();
  const isCramped = useIsCramped();
  const trip = useQuotedTrip(saved);
  const now = useMinute();
  const isMoot = isUndriven(trip, now);
  const { outcome, label } = summariseCost(trip);
  const { tone, icon } = OUTCOME_LOOKS[outcome];
  return (
    <Panel
      onPress={() => navigation.navigate('TripSummary', { tripId: trip.id })}
    >
      <Row>
        {!isCramped && <IconTile icon="map-marker-path" size={48} />}
        <Column fill gap={null}>
          <Words kind="label" color={palette.info.ink}>
            {describeDeparture(trip, now)}
          </Words>
          <Words kind="title" numberOfLines={2}>
            {trip.destination.label}
          </Words>
          <Words muted kind="detail" numberOfLines={2}>
            {formatMiles(trip.distanceM)} from {trip.origin.label}
          </Words>
        </Column>
        <Glyph name="chevron-right" color={palette.muted} />
      </Row>
      <Row wrap gap="sm">
        <Pill
          solid={!isMoot}
          tone={isMoot ? 'neutral' : tone}
          icon={outcome === 'charge' ? 'cash' : icon}
          label={label}
        />
        <TripStatusPill trip={trip} />
      </Row>
    </Panel>
  );
}
