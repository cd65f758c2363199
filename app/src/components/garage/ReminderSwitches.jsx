import { useNavigation } from '@react-navigation/native';
import { formatMoment } from '@zoneahead/core/format/dates';
import { planReminders } from '@zoneahead/core/vehicles/reminders';
import { DEADLINE_NAMES } from '@zoneahead/core/vehicles/reminderWording';
import { useMinute } from '../../hooks/useMinute';
import { useProfile } from '../../hooks/useProfile';
import { useVehicleEdits } from '../../hooks/useVehicleTasks';
import MenuRow from '../common/MenuRow';
import NotificationsOff from '../common/NotificationsOff';
import RowGroup from '../common/RowGroup';
import SwitchRow from '../common/SwitchRow';
import Section from '../layout/Section';

const ICONS = { mot: 'wrench-clock', insurance: 'shield-car' };

function describeNext(reminders, now) {
  if (!reminders.length) return 'No date to remind you of';
  if (reminders[0].isMuted) return 'Off for this vehicle';
  const next = reminders.find(({ fireAt }) => fireAt > now);
  return next
    ? `Next: ${formatMoment(next.fireAt, now)}`
    : 'None until it is renewed';
}

export default function ReminderSwitches({ vehicle }) {
  const navigation = useNavigation();
  const now = useMinute();
  const { change } = useVehicleEdits(vehicle);
  const plan = planReminders(vehicle, useProfile().profile);
  return (
    <Section title="Reminders">
      <NotificationsOff message="Reminders can't reach you until you allow them." />
      <RowGroup>
        {Object.entries(DEADLINE_NAMES).map(([kind, name]) => (
          <SwitchRow
            key={kind}
            icon={ICONS[kind]}
            title={`${name} reminders`}
            detail={describeNext(
              plan.filter(reminder => reminder.kind === kind),
              now,
            )}
            value={vehicle[`${kind}Reminders`]}
            onChange={isOn => change({ [`${kind}Reminders`]: isOn })}
          />
        ))}
        <MenuRow
          icon="calendar-clock"
          title="How far ahead"
          detail="Set once for all your vehicles"
          onPress={() => navigation.navigate('ReminderSettings')}
        />
      </RowGroup>
    </Section>
  );
}
