import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { space } from '../../config/tokens';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useMinute } from '../../hooks/useMinute';
import { usePalette } from '../../hooks/usePalette';
import { useQuotedTrip } from '../../hooks/useQuotedTrip';
import { useSavedTrips } from '../../hooks/useSavedTrips';
import Glyph from '../common/Glyph';
import IconTile from '../common/IconTile';
import Panel from '../common/Panel';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';
import { describeDeparture, summariseCost } from '../trips/tripWording';
import { OUTCOME_LOOKS } from '../zones/outcomeLooks';

function TripRow({ title, cost, detail, onPress }) {
  const palette = usePalette();
  const isCramped = useIsCramped();
  return (
    <Panel style={styles.row} onPress={onPress}>
      {!isCramped && <IconTile round icon="map-marker-path" size={32} />}
      <Column fill gap={null}>
        <Row wrap spread gap={null} style={styles.headline}>
          <Words kind="strong" numberOfLines={2}>
            {title}
          </Words>
          {cost && (
            <Words
              kind="strong"
              color={palette[OUTCOME_LOOKS[cost.outcome].tone].ink}
            >
              {cost.label}
            </Words>
          )}
        </Row>
        <Words muted kind="caption" numberOfLines={isCramped ? 4 : 1}>
          {detail}
        </Words>
      </Column>
      <Glyph name="chevron-right" color={palette.muted} />
    </Panel>
  );
}

function SavedTripRow({ saved }) {
  const navigation = useNavigation();
  const trip = useQuotedTrip(saved);
  const departure = describeDeparture(trip, useMinute());
  const when = trip.status === 'driving' ? 'On your way' : departure;
  return (
    <TripRow
      title={`Next trip: ${trip.destination.label}`}
      cost={summariseCost(trip)}
      detail={`${when} from ${trip.origin.label}`}
      onPress={() => navigation.navigate('TripSummary', { tripId: trip.id })}
    />
  );
}

/** The next saved trip or, when it `invites`, the way to plan one. */
export default function NextTrip({ invites }) {
  const navigation = useNavigation();
  const [next] = useSavedTrips().upcoming;
  if (next) return <SavedTripRow saved={next} />;
  return (
    invites && (
      <TripRow
        title="Going somewhere?"
        detail="See the charges before you set off"
        onPress={() => navigation.navigate('Plan')}
      />
    )
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  headline: { columnGap: space.sm },
});
