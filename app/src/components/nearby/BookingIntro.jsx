import { StyleSheet } from 'react-native';
import { formatDate } from '@zoneahead/core/format/dates';
import { londonDate } from '@zoneahead/core/time/london';
import { earliestRetest } from '@zoneahead/core/vehicles/deadlines';
import { vehicleName } from '@zoneahead/core/vehicles/kinds';
import { space } from '../../config/tokens';
import { useMinute } from '../../hooks/useMinute';
import LinkButton from '../common/LinkButton';
import Notice from '../common/Notice';
import NumberPlate from '../common/NumberPlate';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';

const DVA_GUIDE = 'https://www.nidirect.gov.uk/articles/how-mot-scheme-works';

function timingAdvice(motExpiry, today) {
  if (motExpiry < today) {
    return {
      tone: 'danger',
      title: `MOT expired on ${formatDate(motExpiry)}`,
      message: 'Drive it only to a booked test or repair.',
    };
  }
  const earliest = earliestRetest(motExpiry);
  return {
    icon: 'calendar-check',
    title: `MOT due by ${formatDate(motExpiry)}`,
    message:
      today < earliest
        ? `Test on or after ${formatDate(earliest)} to keep your renewal date.`
        : 'Test now and you keep your renewal date.',
  };
}

/** The vehicle being booked in, and when and where to have it tested. */
export default function BookingIntro({
  vehicle,
  motExpiry,
  isInNorthernIreland,
}) {
  const today = londonDate(useMinute());
  return (
    <Column style={styles.intro}>
      <Row>
        <NumberPlate registration={vehicle.registration} size={16} />
        <Words kind="title" numberOfLines={1} style={styles.name}>
          {vehicleName(vehicle)}
        </Words>
      </Row>
      {isInNorthernIreland ? (
        <Notice
          title="In Northern Ireland, book with the DVA"
          message="MOTs there are done only at Driver & Vehicle Agency test centres, not at garages."
        >
          <LinkButton look="main" label="How to book" url={DVA_GUIDE} />
        </Notice>
      ) : (
        motExpiry && <Notice {...timingAdvice(motExpiry, today)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { paddingBottom: space.xs },
  name: { flex: 1 },
});
