import { useNavigation } from '@react-navigation/native';
import { countOf } from '@zoneahead/core/format/amounts';
import { useDues } from '../../hooks/useDues';
import MenuRow from '../common/MenuRow';
import RowGroup from '../common/RowGroup';
import Words from '../common/Words';
import Section from '../layout/Section';
import DueCard from './DueCard';

const SHOWN_ON_HOME = 3;

export default function DuesSection() {
  const navigation = useNavigation();
  const { dues, payable, overdue, total } = useDues();
  if (!dues.length) return null;

  const unpaid = [...payable, ...overdue];
  const shown = unpaid.slice(0, SHOWN_ON_HOME);
  const hiddenCount = unpaid.length - shown.length;
  const others = dues.length > shown.length && (
    <RowGroup>
      <MenuRow
        icon={hiddenCount ? 'clock-alert' : 'check-circle'}
        tone={hiddenCount ? 'caution' : 'good'}
        title={hiddenCount ? `${hiddenCount} more unpaid` : 'Recent charges'}
        detail={
          !hiddenCount &&
          `${countOf(dues.length - shown.length, 'charge')} settled`
        }
        onPress={() => navigation.navigate('ToPay')}
      />
    </RowGroup>
  );
  if (!unpaid.length) return others;

  return (
    <Section
      title="To pay"
      trailing={
        payable.length > 1 && <Words kind="title">{total} in all</Words>
      }
    >
      {shown.map(due => (
        <DueCard key={due.id} due={due} />
      ))}
      {others}
    </Section>
  );
}
