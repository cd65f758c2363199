import { StyleSheet } from 'react-native';
import { isOverdue, needsPaying, priceAt } from '@zoneahead/core/dues/dues';
import { formatPence } from '@zoneahead/core/format/amounts';
import { formatDay } from '@zoneahead/core/format/dates';
import { describePayBy } from '@zoneahead/core/zones/payment';
import { useDueMarker } from '../../hooks/useDues';
import { useMinute } from '../../hooks/useMinute';
import { usePalette } from '../../hooks/usePalette';
import ActionButton from '../common/ActionButton';
import Glyph from '../common/Glyph';
import LinkButton from '../common/LinkButton';
import NumberPlate from '../common/NumberPlate';
import Panel from '../common/Panel';
import Words from '../common/Words';
import ZoneRoundel from '../common/ZoneRoundel';
import Column from '../layout/Column';
import Row from '../layout/Row';

const SETTLED = {
  paid: { icon: 'check-circle', tone: 'good', text: 'Marked as paid' },
  denied: { icon: 'cancel', tone: 'neutral', text: "You didn't enter" },
};

const DOUBTS = {
  edge: "You may have entered: GPS couldn't tell for sure.",
  gap: 'You may owe this: the charging hours began or ended while we had no position.',
  pace: "We didn't see you reach driving speed. If you were on foot, nothing is owed.",
};

const caveatsOf = ({ doubt, bill, gainedAutoPay }) =>
  [
    DOUBTS[doubt],
    bill.isUnconfirmed &&
      'Your vehicle may meet the standard. The payment site will check.',
    gainedAutoPay &&
      'Auto Pay covers this only if it was set up before you drove.',
  ].filter(Boolean);

function Remark({ icon, tone, text, children }) {
  const { ink } = usePalette()[tone];
  return (
    <Row gap="sm">
      <Glyph name={icon} size={20} color={ink} />
      <Column fill>
        <Words kind="strong" color={ink}>
          {text}
        </Words>
      </Column>
      {children}
    </Row>
  );
}

export function OpenDue({ due, now, mark }) {
  const { bill } = due;
  const isLate = isOverdue(due, now);
  return (
    <>
      {caveatsOf(due).map(text => (
        <Remark key={text} icon="help-circle" tone="neutral" text={text} />
      ))}
      <Remark
        icon={bill.isAutoPaid ? 'autorenew' : 'clock-alert'}
        tone={isLate ? 'danger' : bill.isAutoPaid ? 'good' : 'caution'}
        text={
          describePayBy(bill, now) + (isLate ? '. A penalty may follow.' : '')
        }
      />
      {needsPaying(due) && (
        <Column gap="sm">
          {bill.url && <LinkButton label="Pay" look="main" url={bill.url} />}
          <Row wrap gap="sm">
            <ActionButton
              label="Paid"
              icon="check"
              look="tonal"
              scale="small"
              style={styles.answer}
              onPress={() => mark('paid')}
            />
            <ActionButton
              label="I didn't enter"
              look="tonal"
              scale="small"
              style={styles.answer}
              onPress={() => mark('denied')}
            />
          </Row>
        </Column>
      )}
    </>
  );
}

export default function DueCard({ due }) {
  const now = useMinute();
  const mark = useDueMarker(due.id);
  const isOpen = due.status === 'open';
  return (
    <Panel role="article" aria-label={`${due.zoneName}, ${formatDay(due.day)}`}>
      <Row>
        <ZoneRoundel type={due.zoneType} size={44} />
        <Column fill gap="xs">
          <Words kind="title">{due.zoneName}</Words>
          <Row wrap gap="sm">
            {due.registration && (
              <NumberPlate registration={due.registration} size={11} />
            )}
            <Words muted kind="detail">
              {formatDay(due.day)}
            </Words>
          </Row>
        </Column>
        <Column gap={null} style={styles.price}>
          <Words kind="statistic" muted={!isOpen}>
            {formatPence(isOpen ? priceAt(due.bill, now) : due.bill.pence)}
          </Words>
          <Words muted kind="caption">
            estimate
          </Words>
        </Column>
      </Row>
      {isOpen ? (
        <OpenDue due={due} now={now} mark={mark} />
      ) : (
        <Remark {...SETTLED[due.status]}>
          <ActionButton
            label="Undo"
            look="plain"
            scale="small"
            onPress={() => mark('open')}
          />
        </Remark>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'flex-end' },
  answer: { flexGrow: 1 },
});
