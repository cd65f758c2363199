import { useNavigation } from '@react-navigation/native';
import { countOf } from '@zoneahead/core/format/amounts';
import { useDues } from '../../hooks/useDues';
import MenuRow from '../common/MenuRow';
import RowGroup from '../common/RowGroup';

export default function SettledDues() {
  const navigation = useNavigation();
  const { settled } = useDues();
  if (!settled.length) return null;
  return (
    <RowGroup>
      <MenuRow
        icon="check-circle"
        tone="good"
        title="Recent charges"
        detail={`${countOf(settled.length, 'charge')} settled`}
        onPress={() => navigation.navigate('ToPay')}
      />
    </RowGroup>
  );
}
