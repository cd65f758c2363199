import { useState } from 'react';
import { Keyboard } from 'react-native';
import { formatRegistration } from '@zoneahead/core/format/registration';
import { plateRules } from '@zoneahead/core/schemas/vehicle';
import { useRuledForm } from '../../hooks/useRuledForm';
import { useVehicle } from '../../hooks/useVehicle';
import { usePlateLookup } from '../../hooks/useVehicleTasks';
import { hideToast } from '../../utils/toasts';
import ActionButton from '../common/ActionButton';
import GhostCards from '../common/GhostCards';
import MenuRow from '../common/MenuRow';
import Notice from '../common/Notice';
import RowGroup from '../common/RowGroup';
import Words from '../common/Words';
import Column from '../layout/Column';
import Page from '../layout/Page';
import FoundVehicle from './FoundVehicle';
import GarageRow from './GarageRow';
import PlateField from './PlateField';

/**
 * Takes a registration and looks it up. `onNext` gets what is then known of the
 * vehicle, with a `lookupStatus` of ok, pending or manual.
 */
export default function PlateStep({ earlier, onNext }) {
  const form = useRuledForm(plateRules, {
    reg: formatRegistration(earlier.registration),
  });
  const [record, setRecord] = useState(
    earlier.lookupStatus === 'ok' ? earlier : null,
  );

  function goWithoutRecord(known) {
    hideToast();
    onNext({ registration: plateRules.cast(form.getValues()).reg, ...known });
  }
  const lookup = usePlateLookup(found => {
    setRecord(found);
    if (found) form.setValue('reg', formatRegistration(found.registration));
    else goWithoutRecord({ lookupStatus: 'manual', isUnknown: true });
  });
  const find = form.handleSubmit(({ reg }) => {
    Keyboard.dismiss();
    hideToast();
    return lookup.run(reg);
  });
  function forgetAnswer() {
    hideToast();
    setRecord(null);
    lookup.reset();
  }

  const { fault, isBusy } = lookup;
  const isUnreachable = fault?.isPassing;
  const twin = useVehicle(fault?.vehicleId);
  return (
    <Page
      title="Add a vehicle"
      footer={
        record ? (
          <ActionButton
            label="Yes, that's my vehicle"
            icon="check"
            onPress={() => onNext(record)}
          />
        ) : (
          <ActionButton
            label="Find vehicle"
            icon="magnify"
            isBusy={isBusy}
            onPress={find}
          />
        )
      }
    >
      <Column gap="xs">
        <Words kind="statistic" role="heading" aria-level={2}>
          {record ? 'Is this your vehicle?' : "What's the registration?"}
        </Words>
        <Words muted kind="lead">
          {record
            ? 'If not, check the plate and try again.'
            : "We'll fetch its details and MOT history."}
        </Words>
      </Column>
      <PlateField
        autoFocus={!record}
        control={form.control}
        name="reg"
        readOnly={isBusy}
        error={isUnreachable ? undefined : fault?.message}
        onEdit={forgetAnswer}
        onSubmitEditing={find}
      />
      {twin && <GarageRow vehicle={twin} />}
      {isBusy && <GhostCards count={1} label="Looking up the registration" />}
      {record && !isBusy && <FoundVehicle record={record} />}
      {isUnreachable && !record && (
        <Column>
          <Notice
            tone="caution"
            icon={fault.kind === 'offline' ? 'wifi-off' : 'cloud-alert'}
            title="We can't look it up just now"
            message="You can still add it."
          />
          <RowGroup>
            <MenuRow
              icon="timer-sand"
              title="Add now, check later"
              detail="We'll fill in the details when we can"
              onPress={() => goWithoutRecord({ lookupStatus: 'pending' })}
            />
            <MenuRow
              icon="pencil"
              title="Enter details by hand"
              detail="For the right zone prices straight away"
              onPress={() => goWithoutRecord({ lookupStatus: 'manual' })}
            />
          </RowGroup>
        </Column>
      )}
    </Page>
  );
}
