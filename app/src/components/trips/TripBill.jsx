import { StyleSheet } from 'react-native';
import { formatPence } from '@zoneahead/core/format/amounts';
import { formatDay } from '@zoneahead/core/format/dates';
import { hasUnpricedFees, tollUrl } from '@zoneahead/core/trips/crossings';
import { paymentsFor } from '@zoneahead/core/trips/payments';
import { describePayBy } from '@zoneahead/core/zones/payment';
import { space } from '../../config/tokens';
import { useMinute } from '../../hooks/useMinute';
import LinkButton from '../common/LinkButton';
import RowGroup from '../common/RowGroup';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';
import Section from '../layout/Section';
import { nameFees } from './tripWording';

function BillLine({ title, amount, detail, url, kind = 'title' }) {
  return (
    <Column role="group" aria-label={title} gap="xs" style={styles.line}>
      <Row>
        <Words kind="rowTitle" style={styles.title}>
          {title}
        </Words>
        <Words kind={kind}>{amount}</Words>
      </Row>
      <Words muted kind="detail">
        {detail}
      </Words>
      {url ? <LinkButton label="Pay" url={url} style={styles.link} /> : null}
    </Column>
  );
}

const chargeLines = (hits, vehicle, now) =>
  hits.flatMap(hit =>
    paymentsFor(hit, hit.zone, vehicle).map((terms, _, all) => ({
      title:
        all.length > 1
          ? `${hit.zone.shortName}, ${formatDay(terms.day)}`
          : hit.zone.shortName,
      amount: formatPence(terms.pence),
      detail: `Covers all your driving there on ${formatDay(terms.day)}. ${describePayBy(terms, now)}.`,
      url: !terms.isAutoPaid && terms.url,
    })),
  );

function feeLines({ tolls, hasFerry }) {
  const unpriced = { amount: 'Not included', kind: 'strong' };
  const tollLines = tolls.map(title => ({
    ...unpriced,
    title,
    url: tollUrl(title),
    detail: tollUrl(title)
      ? 'A toll with no booths, so you pay online.'
      : 'This road has a toll. Check its price before you go.',
  }));
  const ferryLine = {
    ...unpriced,
    title: 'Ferry',
    detail: 'Check the sailings and fare before you go.',
  };
  return hasFerry ? [...tollLines, ferryLine] : tollLines;
}

export default function TripBill({ trip, hits, vehicle }) {
  const lines = [...chargeLines(hits, vehicle, useMinute()), ...feeLines(trip)];
  const leftOut = [
    trip.prohibited.length > 0 &&
      'A ban cannot be paid, so its penalty is not in the total.',
    hasUnpricedFees(trip) && `Allow extra for ${nameFees(trip)}.`,
    'Zone charges only, without tolls or airport fees.',
    lines.length > 0 && 'ZoneAhead never takes payment.',
  ];
  return (
    <Section title="What to pay">
      <RowGroup>
        {lines.map(line => (
          <BillLine key={line.title} {...line} />
        ))}
        <BillLine
          title="Total estimate"
          kind="statistic"
          amount={formatPence(trip.totalPence)}
          detail={leftOut.filter(Boolean).join(' ')}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.lg },
  title: { flex: 1 },
  link: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: space.xs },
});
