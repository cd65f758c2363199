import { useMemo, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { bestWayRound } from '@zoneahead/core/trips/ranking';
import Page from '../../components/layout/Page';
import PlanProblem from '../../components/trips/PlanProblem';
import RouteOptions from '../../components/trips/RouteOptions';
import TripActions from '../../components/trips/TripActions';
import TripDetails from '../../components/trips/TripDetails';
import UnavoidedZones from '../../components/trips/UnavoidedZones';
import { useQuotedTrip } from '../../hooks/useQuotedTrip';
import { useTripWrites } from '../../hooks/useSavedTrips';
import { useTripPlanning } from '../../hooks/useTripPlanning';
import { toastDone } from '../../utils/toasts';

function usePlannedTrip({ id, vehicleId }, route) {
  const trip = useMemo(
    () => route && { ...route, id, vehicleId, status: 'planned' },
    [route, id, vehicleId],
  );
  return useQuotedTrip(trip);
}

/** With no signal, the routes already found are priced on the phone. */
const onSameRoutes = ({ id, direct, avoiding }, { departAt, vehicleId }) => ({
  id,
  vehicleId,
  direct: { ...direct, departAt },
  avoiding: avoiding && { ...avoiding, departAt },
  isAvoidanceChecked: false,
});

export default function FreshPlan({ plan }) {
  const navigation = useNavigation();
  const { save } = useTripWrites();
  const [wantsWayRound, setWantsWayRound] = useState(false);
  const direct = usePlannedTrip(plan, plan.direct);
  const detour = usePlannedTrip(plan, plan.avoiding);
  // An edit to the vehicle can leave the way round with nothing to save.
  const avoiding = detour && bestWayRound(direct, [detour]);
  const [trip, other] =
    wantsWayRound && avoiding ? [avoiding, direct] : [direct, avoiding];

  const planning = useTripPlanning(next =>
    navigation.setParams({ plan: next }),
  );

  async function planAgain(changes) {
    const changed = { ...trip, ...changes };
    const { fault } = await planning.run(changed);
    if (fault?.isNetwork && navigation.isFocused()) {
      navigation.setParams({ plan: onSameRoutes(plan, changed) });
    }
  }

  return (
    <Page
      title="Trip summary"
      footer={
        <TripActions
          trip={trip}
          disabled={planning.isBusy}
          beforeDrive={() => save(trip)}
          aside={{
            label: 'Save',
            icon: 'bookmark-outline',
            onPress() {
              toastDone('Trip saved');
              save(trip);
            },
          }}
        />
      }
    >
      <TripDetails
        trip={trip}
        otherRoute={other}
        isChanging={planning.isBusy}
        onChange={planAgain}
        routeOptions={
          avoiding && (
            <RouteOptions
              direct={direct}
              avoiding={avoiding}
              isAvoiding={trip === avoiding}
              onChange={setWantsWayRound}
            />
          )
        }
      >
        {planning.fault && !planning.fault.isNetwork && (
          <PlanProblem fault={planning.fault} />
        )}
        <UnavoidedZones
          trip={avoiding ?? direct}
          isChecked={plan.isAvoidanceChecked}
          isBusy={planning.isBusy}
          onRetry={planAgain}
        />
      </TripDetails>
    </Page>
  );
}
