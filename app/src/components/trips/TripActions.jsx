import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { formatMoment } from '@zoneahead/core/format/dates';
import { comparePrices } from '@zoneahead/core/trips/ranking';
import { space } from '../../config/tokens';
import { useMinute } from '../../hooks/useMinute';
import { useQuotedTrip } from '../../hooks/useQuotedTrip';
import ActionButton from '../common/ActionButton';
import Prompt from '../common/Prompt';
import Row from '../layout/Row';
import { describeEffect } from './tripWording';

/**
 * Start drive, with any lesser action `aside` it. It asks first if leaving now
 * is worse than the price on screen.
 */
export default function TripActions({ trip, aside, beforeDrive, disabled }) {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const now = useMinute();
  const leavingNow = useQuotedTrip(
    useMemo(() => ({ ...trip, departAt: now }), [trip, now]),
  );
  const isWorseNow = comparePrices(leavingNow, trip) > 0;

  function startDrive() {
    setIsAsking(false);
    beforeDrive?.();
    navigation.popTo('Tabs', {
      screen: 'Map',
      params: { startTripId: trip.id },
    });
  }

  return (
    <Row wrap gap="sm">
      {aside && (
        <ActionButton
          look="tonal"
          disabled={disabled}
          style={styles.aside}
          {...aside}
        />
      )}
      <ActionButton
        label="Start drive"
        icon="navigation-variant"
        disabled={disabled}
        style={styles.main}
        onPress={isWorseNow ? () => setIsAsking(true) : startDrive}
      />
      {isAsking && (
        <Prompt
          title="Leave now instead?"
          message={`This trip was priced for ${formatMoment(trip.departAt, now)}. Leave now, and ${describeEffect(leavingNow, trip)}.`}
          confirmLabel="Start anyway"
          cancelLabel="Not yet"
          onConfirm={startDrive}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  aside: { flexGrow: 1, paddingHorizontal: space.md },
  main: { flexGrow: 2, paddingHorizontal: space.md },
});
