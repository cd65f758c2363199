import { useEffect, useState } from 'react';
import {
  newVehicleRules,
  ownerAnswerRules,
  vehicleFormRules,
} from '@zoneahead/core/schemas/vehicle';
import { BLANK_VEHICLE } from '@zoneahead/core/vehicles/garage';
import LeaveGuard from '../../components/common/LeaveGuard';
import ChosenPlate from '../../components/garage/ChosenPlate';
import PlateStep from '../../components/garage/PlateStep';
import RecordFields from '../../components/garage/RecordFields';
import VehicleFormPage from '../../components/garage/VehicleFormPage';
import { useRuledForm } from '../../hooks/useRuledForm';
import { useVehicleAdding } from '../../hooks/useVehicleTasks';

const UNANSWERED = { ...BLANK_VEHICLE, fuelType: null };

const fieldsOf = (rules, values) =>
  rules.cast(values, { assert: false, stripUnknown: true });

export default function NewVehicle({ navigation }) {
  const [known, setKnown] = useState({ registration: '' });
  const [isOnPlate, setIsOnPlate] = useState(true);
  const [vehicleId, setVehicleId] = useState(null);
  const adding = useVehicleAdding(setVehicleId);
  const isManual = known.lookupStatus === 'manual';
  const rules = isManual ? vehicleFormRules : ownerAnswerRules;
  // Held here, so that going back to correct the plate loses no answer.
  const form = useRuledForm(rules, UNANSWERED, adding.fault);
  const vehicle = {
    ...BLANK_VEHICLE,
    ...known,
    ...fieldsOf(rules, form.watch()),
  };

  useEffect(() => {
    if (vehicleId) navigation.replace('VehicleDetail', { vehicleId });
  }, [navigation, vehicleId]);

  function takePlate(details) {
    adding.reset();
    form.clearErrors();
    setKnown(details);
    setIsOnPlate(false);
  }

  return (
    <>
      <LeaveGuard
        when={
          (form.formState.isDirty || !isOnPlate) && !adding.isBusy && !vehicleId
        }
        onStepBack={isOnPlate ? undefined : () => setIsOnPlate(true)}
      />
      {isOnPlate ? (
        <PlateStep earlier={known} onNext={takePlate} />
      ) : (
        <VehicleFormPage
          title="Add a vehicle"
          lead={
            <ChosenPlate known={known} onChange={() => setIsOnPlate(true)} />
          }
          form={form}
          vehicle={vehicle}
          problem={adding.fault?.message}
          save={{
            label: 'Save vehicle',
            isBusy: adding.isBusy,
            onPress: form.handleSubmit(() =>
              adding.run(fieldsOf(newVehicleRules, vehicle)),
            ),
          }}
        >
          {isManual && (
            <RecordFields control={form.control} vehicle={vehicle} />
          )}
        </VehicleFormPage>
      )}
    </>
  );
}
