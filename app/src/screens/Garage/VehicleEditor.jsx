import { useEffect, useState } from 'react';
import { vehicleFormRules } from '@zoneahead/core/schemas/vehicle';
import LeaveGuard from '../../components/common/LeaveGuard';
import RecordFields from '../../components/garage/RecordFields';
import ShowMore from '../../components/garage/ShowMore';
import VehicleFormPage from '../../components/garage/VehicleFormPage';
import VehicleGone from '../../components/garage/VehicleGone';
import { useRuledForm } from '../../hooks/useRuledForm';
import { useVehicle } from '../../hooks/useVehicle';
import { useVehicleEdits } from '../../hooks/useVehicleTasks';

function EditForm({ vehicle, navigation }) {
  const { change } = useVehicleEdits(vehicle);
  const [opened] = useState(() =>
    vehicleFormRules.cast(vehicle, { stripUnknown: true }),
  );
  const form = useRuledForm(vehicleFormRules, opened);
  const { isDirty, isSubmitSuccessful: isSaved } = form.formState;
  const [showsRecord, setShowsRecord] = useState(
    vehicle.lookupStatus !== 'ok' || vehicle.typedFacts.length > 0,
  );
  const edited = form.watch();

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [navigation, isSaved]);

  // Only what was changed is sent, or DVSA's facts would become the driver's.
  function save(answers) {
    const changes = Object.entries(answers).filter(
      ([field, value]) => value !== opened[field],
    );
    if (changes.length) change(Object.fromEntries(changes));
  }

  return (
    <VehicleFormPage
      title="Edit vehicle"
      form={form}
      vehicle={edited}
      save={{ label: 'Save changes', onPress: form.handleSubmit(save) }}
    >
      <LeaveGuard when={isDirty && !isSaved} />
      {showsRecord ? (
        <RecordFields control={form.control} vehicle={edited} />
      ) : (
        <ShowMore
          label="Correct its make, fuel or dates"
          onPress={() => setShowsRecord(true)}
        />
      )}
    </VehicleFormPage>
  );
}

export default function VehicleEditor({ navigation, route }) {
  const vehicle = useVehicle(route.params.vehicleId);
  if (!vehicle) return <VehicleGone />;
  return <EditForm vehicle={vehicle} navigation={navigation} />;
}
