import { useNavigation } from '@react-navigation/native';
import { deadlinesOf } from '@zoneahead/core/vehicles/deadlines';
import { retestAdvice } from '@zoneahead/core/vehicles/reminderWording';
import { useToday } from '../../hooks/useToday';
import { useVehicleEdits } from '../../hooks/useVehicleTasks';
import ActionButton from '../common/ActionButton';
import DateField from '../common/DateField';
import Panel from '../common/Panel';
import Words from '../common/Words';
import Column from '../layout/Column';
import Countdown from './Countdown';
import { LEVEL_LOOKS } from './vehicleLooks';

const MOT_ADVICE = {
  historic:
    'It needs no MOT, unless it has been substantially changed in the last 30 years.',
  first: 'It is new enough to need no MOT until then.',
  unknown: 'The date is on its latest MOT certificate.',
  expired:
    'Without an MOT you may drive it only to a repair or a booked test. Renewed it? Refresh the history below.',
};

const motAdvice = ({ basis, dueDate, daysLeft }, today) =>
  MOT_ADVICE[daysLeft < 0 ? 'expired' : basis] ?? retestAdvice(dueDate, today);

const DeadlinePanel = ({ deadline, children }) => (
  <Panel tone={LEVEL_LOOKS[deadline.level]?.tone}>
    <Countdown deadline={deadline} />
    {children}
  </Panel>
);

export default function DeadlinePanels({ vehicle }) {
  const navigation = useNavigation();
  const today = useToday();
  const { change } = useVehicleEdits(vehicle);
  const [mot, insurance] = deadlinesOf(vehicle, today);
  const isMotTyped =
    mot.basis === 'unknown' || vehicle.typedFacts.includes('motExpiry');
  return (
    <Column>
      <DeadlinePanel deadline={mot}>
        <Words kind="detail">{motAdvice(mot, today)}</Words>
        {isMotTyped && (
          <DateField
            label="MOT expiry"
            value={vehicle.motExpiry}
            onChange={motExpiry => change({ motExpiry })}
          />
        )}
        <ActionButton
          label="Book MOT"
          icon="calendar-check"
          scale="small"
          onPress={() =>
            navigation.navigate('BookMot', { vehicleId: vehicle.id })
          }
        />
      </DeadlinePanel>
      <DeadlinePanel deadline={insurance}>
        <DateField
          label="Insurance expiry"
          value={vehicle.insuranceExpiry}
          onChange={insuranceExpiry => change({ insuranceExpiry })}
        />
      </DeadlinePanel>
    </Column>
  );
}
