import { StyleSheet } from 'react-native';
import { formatDate } from '@zoneahead/core/format/dates';
import { earliestRetest } from '@zoneahead/core/vehicles/deadlines';
import { vehicleName } from '@zoneahead/core/vehicles/kinds';
import { space } from '../../config/tokens';
import { useToday } from '../../hooks/useToday';
import Notice from '../common/Notice';
import NumberPlate from '../common/NumberPlate';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';

function timingAdvice(motExpiry, today, isInNorthernIreland) {
  if (motExpiry < today) {
    return {
      tone: 'danger',
      title: `MOT expired on ${formatDate(motExpiry)}`,
      message: 'Drive it only to a booked test or repair.',
    };
  }
  const due = {
    icon: 'calendar-check',
    title: `MOT due by ${formatDate(motExpiry)}`,
  };
  // The month's grace below is Great Britain's rule.
  if (isInNorthernIreland) return due;
  const earliest = earliestRetest(motExpiry);
  return {
    ...due,
    message:
      today < earliest
        ? `Test on or after ${formatDate(earliest)} to keep your renewal date.`
        : 'Test now and you keep your renewal date.',
  };
}

/** The vehicle being booked in, and when to have it tested. */
export default function BookingIntro({
  vehicle,
  motExpiry,
  isInNorthernIreland,
}) {
  const today = useToday();
  return (
    <Column style={styles.intro}>
      <Row wrap>
        <NumberPlate registration={vehicle.registration} size={16} />
        <Words kind="title" numberOfLines={2} style={styles.name}>
          {vehicleName(vehicle)}
        </Words>
      </Row>
      {motExpiry && (
        <Notice {...timingAdvice(motExpiry, today, isInNorthernIreland)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { paddingBottom: space.xs },
  name: { flexShrink: 1 },
});
