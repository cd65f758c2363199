import FaultState from '../../components/common/FaultState';
import GhostCards from '../../components/common/GhostCards';
import Page from '../../components/layout/Page';
import { useSavedTrip } from '../../hooks/useSavedTrips';
import { useAwaitedZones } from '../../hooks/useZones';
import FreshPlan from './FreshPlan';
import SavedTrip from './SavedTrip';

/** Shows a `plan` until it is saved, or the saved trip with `tripId`. */
export default function TripSummary({ route }) {
  const { plan, tripId = plan.id } = route.params;
  const saved = useSavedTrip(tripId, !plan);
  const zones = useAwaitedZones();
  if (zones.isLoaded && saved.trip) {
    return <SavedTrip saved={saved.trip} isJustSaved={Boolean(plan)} />;
  }
  if (zones.isLoaded && plan) return <FreshPlan plan={plan} />;

  const { fault, retry } = zones.isLoaded ? saved : zones;
  return (
    <Page title="Trip summary">
      {fault ? (
        <FaultState
          fault={fault}
          offlineHint="This trip is not on your phone yet."
          onRetry={retry}
        />
      ) : (
        <GhostCards label="Loading the trip" />
      )}
    </Page>
  );
}
