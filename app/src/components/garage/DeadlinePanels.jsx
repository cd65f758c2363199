import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatDate } from '@zoneahead/core/format/dates';
import {
  byUrgency,
  isPressing,
  yearRenewal,
} from '@zoneahead/core/vehicles/deadlines';
import { retestAdvice } from '@zoneahead/core/vehicles/reminderWording';
import { useToday } from '../../hooks/useToday';
import { useVehicleEdits } from '../../hooks/useVehicleTasks';
import ActionButton from '../common/ActionButton';
import DateField from '../common/DateField';
import Panel from '../common/Panel';
import Words from '../common/Words';
import Column from '../layout/Column';
import Countdown from './Countdown';
import MotRefresh from './MotRefresh';
import { LEVEL_LOOKS } from './vehicleLooks';

const MOT_ADVICE = {
  historic:
    'It needs no MOT, unless it has been substantially changed in the last 30 years.',
  first: 'It is new enough to need no MOT until then.',
  unknown: 'The date is on its latest MOT certificate.',
  expired: 'Without an MOT you may drive it only to a repair or a booked test.',
};

const motAdvice = ({ basis, dueDate, daysLeft }, today) =>
  MOT_ADVICE[daysLeft < 0 ? 'expired' : basis] ?? retestAdvice(dueDate, today);

const DeadlinePanel = ({ deadline, children }) => (
  <Panel tone={LEVEL_LOOKS[deadline.level]?.tone}>
    <Countdown deadline={deadline} />
    {children}
  </Panel>
);

function MotPanel({ vehicle, deadline, today }) {
  const navigation = useNavigation();
  const { change } = useVehicleEdits(vehicle);
  const isTyped =
    deadline.basis === 'unknown' || vehicle.typedFacts.includes('motExpiry');
  return (
    <DeadlinePanel deadline={deadline}>
      <Words kind="detail">{motAdvice(deadline, today)}</Words>
      {isTyped && (
        <DateField
          label="MOT expiry"
          value={vehicle.motExpiry}
          onChange={motExpiry => change({ motExpiry })}
        />
      )}
      <Column gap="xs">
        <ActionButton
          label="Book MOT"
          icon="calendar-check"
          look={isPressing(deadline) ? 'main' : 'onCard'}
          scale="small"
          onPress={() =>
            navigation.navigate('BookMot', { vehicleId: vehicle.id })
          }
        />
        {isPressing(deadline) && (
          <MotRefresh
            vehicleId={vehicle.id}
            label="Check for a new pass"
            look="plain"
          />
        )}
      </Column>
    </DeadlinePanel>
  );
}

function InsurancePanel({ vehicle, deadline, today }) {
  const { change } = useVehicleEdits(vehicle);
  const setExpiry = insuranceExpiry => change({ insuranceExpiry });
  const renewal = yearRenewal(deadline, today);
  return (
    <DeadlinePanel deadline={deadline}>
      <DateField
        label="Insurance expiry"
        value={vehicle.insuranceExpiry}
        onChange={setExpiry}
      />
      {renewal && (
        <ActionButton
          label={`I've renewed to ${formatDate(renewal)}`}
          icon="check"
          scale="small"
          onPress={() => setExpiry(renewal)}
        />
      )}
    </DeadlinePanel>
  );
}

export default function DeadlinePanels({ vehicle }) {
  const today = useToday();
  const [
    {
      deadlines: [mot, insurance],
      nearest,
    },
  ] = byUrgency([vehicle], today);
  // Settled on arrival, so that a renewal does not move them under the finger.
  const [isInsuranceFirst] = useState(
    nearest === insurance && isPressing(insurance),
  );
  const panels = [
    <MotPanel key="mot" deadline={mot} {...{ vehicle, today }} />,
    <InsurancePanel
      key="insurance"
      deadline={insurance}
      {...{ vehicle, today }}
    />,
  ];
  return <Column>{isInsuranceFirst ? panels.reverse() : panels}</Column>;
}
