import { useState } from 'react';
import { vehicleName } from '@zoneahead/core/vehicles/kinds';
import ActionButton from '../../components/common/ActionButton';
import Prompt from '../../components/common/Prompt';
import RoundButton from '../../components/common/RoundButton';
import SyncNotices from '../../components/common/SyncNotices';
import DeadlinePanels from '../../components/garage/DeadlinePanels';
import MotHistory from '../../components/garage/MotHistory';
import ReminderSwitches from '../../components/garage/ReminderSwitches';
import VehicleBadge from '../../components/garage/VehicleBadge';
import VehicleGone from '../../components/garage/VehicleGone';
import VehicleNotices from '../../components/garage/VehicleNotices';
import VehicleZones from '../../components/garage/VehicleZones';
import Page from '../../components/layout/Page';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useVehicle } from '../../hooks/useVehicle';
import { useVehicleEdits } from '../../hooks/useVehicleTasks';

export default function VehicleDetail({ navigation, route }) {
  const { vehicleId } = route.params;
  const vehicle = useVehicle(vehicleId);
  const { discard } = useVehicleEdits(vehicle);
  const [isDeleting, setIsDeleting] = useState(false);
  const isCramped = useIsCramped();
  // A page that is sliding away after Delete has nothing to explain.
  if (!vehicle) return isDeleting ? <Page title="Vehicle" /> : <VehicleGone />;

  const edit = () => navigation.navigate('VehicleEditor', { vehicleId });
  return (
    <Page
      key={vehicleId}
      title={vehicleName(vehicle)}
      trailing={
        isCramped ? (
          <RoundButton label="Edit" icon="pencil" onPress={edit} />
        ) : (
          <ActionButton
            label="Edit"
            icon="pencil"
            look="plain"
            scale="small"
            onPress={edit}
          />
        )
      }
    >
      <SyncNotices />
      <VehicleBadge vehicle={vehicle} />
      <VehicleNotices vehicle={vehicle} onEdit={edit} />
      <DeadlinePanels vehicle={vehicle} />
      <VehicleZones vehicle={vehicle} onEdit={edit} />
      <MotHistory vehicle={vehicle} />
      <ReminderSwitches vehicle={vehicle} />
      <ActionButton
        label="Delete vehicle"
        icon="trash-can-outline"
        look="plainDanger"
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <Prompt
          isDestructive
          title={`Delete ${vehicleName(vehicle)}?`}
          message="Its reminders will stop. You can add it again later."
          confirmLabel="Delete"
          onCancel={() => setIsDeleting(false)}
          onConfirm={() => {
            navigation.goBack();
            discard();
          }}
        />
      )}
    </Page>
  );
}
