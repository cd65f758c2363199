import {
  bookingDomain,
  detailsAskedBy,
} from '@zoneahead/core/bookings/bookingLink';
import { formatDate } from '@zoneahead/core/format/dates';
import { formatRegistration } from '@zoneahead/core/format/registration';
import ActionButton from '../common/ActionButton';
import Fact from '../common/Fact';
import Words from '../common/Words';
import RowGroup from '../common/RowGroup';
import Sheet from '../layout/Sheet';

const DETAILS = {
  registration: {
    label: 'Registration',
    icon: 'car-outline',
    format: formatRegistration,
  },
  name: { label: 'Name', icon: 'account-outline' },
  email: { label: 'Email', icon: 'email-outline' },
  postcode: { label: 'Postcode', icon: 'map-marker-outline' },
  motExpiry: {
    label: 'MOT expiry',
    icon: 'calendar-outline',
    format: formatDate,
  },
};

/** Shows exactly what a garage will be given, before its page opens. */
export default function SharingSheet({
  partner,
  details,
  onContinue,
  onClose,
}) {
  const template = partner.bookingUrlTemplate;
  const shared = detailsAskedBy(template).filter(name => details[name]);
  return (
    <Sheet title={partner.name} onClose={onClose}>
      <Words kind="lead">
        We'll share these with{' '}
        <Words kind="title">{bookingDomain(template)}</Words> to fill in your
        booking.
      </Words>
      <RowGroup>
        {shared.map(name => {
          const { format = String, ...fact } = DETAILS[name];
          return <Fact key={name} {...fact} value={format(details[name])} />;
        })}
      </RowGroup>
      <ActionButton label="Share and continue" onPress={onContinue} />
      <Words centred muted kind="caption">
        You choose a time on the garage's own page. ZoneAhead takes no payment.
      </Words>
    </Sheet>
  );
}
