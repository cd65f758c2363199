import { useNavigation } from '@react-navigation/native';
import { countOf, formatPence } from '@zoneahead/core/format/amounts';
import { useDues } from '../../hooks/useDues';
import MenuRow from '../common/MenuRow';
import RowGroup from '../common/RowGroup';
import Words from '../common/Words';
import Section from '../layout/Section';
import DueCard from './DueCard';

const SHOWN_ON_HOME = 3;

export default function DuesSection() {
  const navigation = useNavigation();
  const { dues, unpaid, totalPence } = useDues();
  if (!dues.length) return null;

  const shown = unpaid.slice(0, SHOWN_ON_HOME);
  const hiddenCount = unpaid.length - shown.length;
  const others = dues.length > shown.length && (
    <RowGroup>
      <MenuRow
        icon={hiddenCount ? 'clock-alert' : 'check-circle'}
        tone={hiddenCount ? 'caution' : 'good'}
        title={hiddenCount ? `${hiddenCount} more to pay` : 'Recent charges'}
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
        unpaid.length > 1 && (
          <Words kind="title">{formatPence(totalPence)} in all</Words>
        )
      }
    >
      {shown.map(due => (
        <DueCard key={due.id} due={due} />
      ))}
      {others}
    </Section>
  );
}
