import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { isMissed, isOpen } from '@zoneahead/core/trips/tripStatus';
import ActionButton from '../../components/common/ActionButton';
import Notice from '../../components/common/Notice';
import NotificationsOff from '../../components/common/NotificationsOff';
import Prompt from '../../components/common/Prompt';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import TripActions from '../../components/trips/TripActions';
import TripDetails from '../../components/trips/TripDetails';
import TripStatusPill from '../../components/trips/TripStatusPill';
import { space } from '../../config/tokens';
import { useMinute } from '../../hooks/useMinute';
import { useQuotedTrip } from '../../hooks/useQuotedTrip';
import { useTripWrites } from '../../hooks/useSavedTrips';

const BESIDE_TITLE = { alignSelf: 'center', marginRight: space.sm };

// It holds Save's place, so that a second tap there does nothing.
const SAVED = { label: 'Saved', icon: 'bookmark-check', disabled: true };

export default function SavedTrip({ saved, isJustSaved }) {
  const navigation = useNavigation();
  const trip = useQuotedTrip(saved);
  const now = useMinute();
  const { change } = useTripWrites();
  const [isCancelling, setIsCancelling] = useState(false);
  const { id, origin, destination, vehicleId } = trip;

  const planAgain = {
    label: 'Plan again',
    icon: 'routes',
    onPress: () =>
      navigation.popTo('Tabs', {
        screen: 'Plan',
        params: { prefill: { origin, destination, vehicleId } },
      }),
  };

  return (
    <Page
      title="Trip summary"
      trailing={<TripStatusPill trip={trip} style={BESIDE_TITLE} />}
      footer={
        isOpen(trip) ? (
          <TripActions trip={trip} aside={isJustSaved && SAVED} />
        ) : (
          <ActionButton {...planAgain} />
        )
      }
    >
      <TripDetails trip={trip} onChange={changes => change(id, changes)}>
        {isMissed(trip, now) && (
          <Notice
            tone="neutral"
            icon="clock-outline"
            title="This trip's time has passed"
            message="Tap its time to move it. If you drove it without ZoneAhead, any charges are still due."
          />
        )}
        {trip.status === 'completed' && trip.totalPence > 0 && (
          <Notice message="These charges are for the route as planned. To pay, on Home, lists the zones that you really entered." />
        )}
        {trip.status === 'planned' && trip.departAt > now && (
          <NotificationsOff message="You will get no reminder when it is time to leave." />
        )}
      </TripDetails>
      {isOpen(trip) && (
        <Column gap={null}>
          <ActionButton look="plain" {...planAgain} />
          <ActionButton
            look="plainDanger"
            label="Cancel trip"
            onPress={() => setIsCancelling(true)}
          />
        </Column>
      )}
      {isCancelling && (
        <Prompt
          isDestructive
          title="Cancel this trip?"
          message="It moves to your past trips, and you get no reminder to leave."
          confirmLabel="Cancel trip"
          cancelLabel="Keep it"
          onCancel={() => setIsCancelling(false)}
          onConfirm={() => {
            setIsCancelling(false);
            change(id, { status: 'cancelled' });
            navigation.goBack();
          }}
        />
      )}
    </Page>
  );
}
