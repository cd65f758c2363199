import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { isOpen } from '@zoneahead/core/trips/tripStatus';
import ActionButton from '../../components/common/ActionButton';
import NotificationsOff from '../../components/common/NotificationsOff';
import Prompt from '../../components/common/Prompt';
import Page from '../../components/layout/Page';
import TripActions from '../../components/trips/TripActions';
import TripDetails from '../../components/trips/TripDetails';
import TripStatusPill from '../../components/trips/TripStatusPill';
import { space } from '../../config/tokens';
import { useQuotedTrip } from '../../hooks/useQuotedTrip';
import { useTripWrites } from '../../hooks/useSavedTrips';

const BESIDE_TITLE = { alignSelf: 'center', marginRight: space.sm };

export default function SavedTrip({ saved }) {
  const navigation = useNavigation();
  const trip = useQuotedTrip(saved);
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
  const cancel = { label: 'Cancel trip', onPress: () => setIsCancelling(true) };

  return (
    <Page
      title="Trip summary"
      trailing={<TripStatusPill trip={trip} style={BESIDE_TITLE} />}
      footer={
        isOpen(trip) ? (
          <TripActions trip={trip} aside={cancel} />
        ) : (
          <ActionButton {...planAgain} />
        )
      }
    >
      <TripDetails trip={trip} onChange={changes => change(id, changes)}>
        {trip.status === 'planned' && (
          <NotificationsOff message="You will get no reminder when it is time to leave." />
        )}
      </TripDetails>
      {isOpen(trip) && <ActionButton look="plain" {...planAgain} />}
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
