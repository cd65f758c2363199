import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { space } from '../../config/tokens';
import { useDues } from '../../hooks/useDues';
import { usePalette } from '../../hooks/usePalette';
import ActionButton from '../common/ActionButton';
import Panel from '../common/Panel';
import Words from '../common/Words';
import Row from '../layout/Row';
import DueRow from './DueRow';

const SHOWN_ON_HOME = 3;

/** The unpaid charges, kept slim so that the deadlines below stay in view. */
export default function DuesSection() {
  const navigation = useNavigation();
  const { caution } = usePalette();
  const { payable, overdue, total } = useDues();
  const unpaid = [...payable, ...overdue];
  if (!unpaid.length) return null;

  const hiddenCount = unpaid.length - SHOWN_ON_HOME;
  return (
    <Panel style={[styles.panel, { borderColor: caution.solid }]}>
      <Row wrap spread gap={null}>
        <Words kind="title" role="heading" aria-level={2}>
          To pay
        </Words>
        {payable.length > 0 && (
          <Words kind="strong" color={caution.ink}>
            Estimate: {total.toLowerCase()}
          </Words>
        )}
      </Row>
      {unpaid.slice(0, SHOWN_ON_HOME).map(due => (
        <DueRow key={due.id} due={due} />
      ))}
      {hiddenCount > 0 && (
        <ActionButton
          label={`${hiddenCount} more unpaid`}
          look="plain"
          scale="small"
          onPress={() => navigation.navigate('ToPay')}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 0,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    paddingHorizontal: space.md - 2,
    borderWidth: 2,
    backgroundColor: 'transparent',
  },
});
