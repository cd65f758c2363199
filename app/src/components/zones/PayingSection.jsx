import { formatPence } from '@zoneahead/core/format/amounts';
import {
  describePayBy,
  describePayPeriod,
  paymentTerms,
} from '@zoneahead/core/zones/payment';
import LinkButton from '../common/LinkButton';
import MenuRow from '../common/MenuRow';
import RowGroup from '../common/RowGroup';
import Section from '../layout/Section';

function describeDeadline(zone, terms, { isOperating }, now) {
  if (terms.isAutoPaid) return { title: describePayBy(terms, now) };
  const period = describePayPeriod(zone);
  if (!period) {
    return {
      title: 'Pay on the day to be safe',
      detail: 'We have no deadline on record for this zone.',
    };
  }
  if (isOperating) {
    return {
      title: describePayBy(terms, now),
      detail: 'If you drive in it now.',
    };
  }
  return {
    title: period,
    detail:
      terms.rise &&
      `It rises to ${formatPence(terms.rise.pence)} after the day of travel.`,
  };
}

/** The deadline, penalty and official site of a zone that applies. */
export default function PayingSection({ zone, vehicle, verdict, now }) {
  const terms = paymentTerms(zone, vehicle, now);
  if (zone.prohibits && !terms.penaltyPence) return null;
  return (
    <Section title={zone.prohibits ? 'If you go in' : 'Paying'}>
      <RowGroup>
        {!zone.prohibits && (
          <MenuRow
            icon={terms.isAutoPaid ? 'autorenew' : 'calendar-clock'}
            {...describeDeadline(zone, terms, verdict, now)}
          />
        )}
        {terms.penaltyPence > 0 && (
          <MenuRow
            icon="alert-octagon"
            tone="danger"
            title={`${formatPence(terms.penaltyPence)} penalty${zone.prohibits ? ' the first time' : ' if unpaid'}`}
            detail={zone.penaltyNote}
          />
        )}
      </RowGroup>
      {terms.url && (
        <LinkButton
          look={terms.isAutoPaid ? 'tonal' : 'main'}
          scale="regular"
          label={terms.isAutoPaid ? 'See charges' : 'Pay'}
          url={terms.url}
        />
      )}
    </Section>
  );
}
