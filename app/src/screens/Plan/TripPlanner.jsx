import ActionButton from '../../components/common/ActionButton';
import Words from '../../components/common/Words';
import Column from '../../components/layout/Column';
import NavyHero from '../../components/layout/NavyHero';
import Page from '../../components/layout/Page';
import DepartureFields from '../../components/trips/DepartureFields';
import PlanProblem from '../../components/trips/PlanProblem';
import TripEndsCard from '../../components/trips/TripEndsCard';
import TripVehicleField from '../../components/trips/TripVehicleField';
import UpcomingTrips from '../../components/trips/UpcomingTrips';
import { usePalette } from '../../hooks/usePalette';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { usePlanForm } from '../../hooks/useTripPlanning';
import { hideToast } from '../../utils/toasts';

const PRICE = { label: 'Price this trip', icon: 'routes' };
const RETRY = { label: 'Try again', icon: 'refresh' };

export default function TripPlanner({ navigation, route }) {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const form = usePlanForm({
    prefill: route.params?.prefill,
    onPlanned(plan) {
      hideToast();
      navigation.navigate('TripSummary', { plan });
    },
  });
  return (
    <Page
      hero={
        <NavyHero>
          <Column gap="xs">
            <Words kind="display" role="heading" color={palette.onHero}>
              Plan a trip
            </Words>
            <Words color={palette.onHeroMuted}>
              Know the zones and charges before you go.
            </Words>
          </Column>
          <TripEndsCard form={form} />
        </NavyHero>
      }
    >
      <Column>
        <DepartureFields form={form} />
        <TripVehicleField
          vehicle={form.vehicle}
          onChange={vehicleId => form.change({ vehicleId })}
        />
        <PlanProblem fault={form.fault} />
        <ActionButton
          {...(isOnline && !form.fault?.isNetwork ? PRICE : RETRY)}
          isBusy={form.isBusy}
          onPress={form.submit}
        />
      </Column>
      <UpcomingTrips />
    </Page>
  );
}
