import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { countOf } from '@zoneahead/core/format/amounts';
import StateMessage from '../../components/common/StateMessage';
import Words from '../../components/common/Words';
import DueCard from '../../components/dues/DueCard';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import { space } from '../../config/tokens';
import { useDues } from '../../hooks/useDues';
import { useFootRoom } from '../../hooks/useFootRoom';

const drawDue = ({ item }) => (
  <View style={styles.spaced}>
    <DueCard due={item} />
  </View>
);

export default function ToPay() {
  const { dues, payable, overdue, settled, total } = useDues();
  const paddingBottom = useFootRoom();
  if (!dues.length) {
    return (
      <Page title="To pay">
        <StateMessage
          icon="check-circle"
          tone="good"
          title="Nothing to pay"
          message="When drive mode sees you enter a charging zone, the charge and its deadline appear here."
        />
      </Page>
    );
  }
  const nothingPayable = overdue.length
    ? `${countOf(overdue.length, 'charge')} overdue`
    : 'All settled';
  return (
    <Page fixed title="To pay">
      <FlashList
        data={[...payable, ...overdue, ...settled]}
        keyExtractor={({ id }) => id}
        renderItem={drawDue}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom }}
        ListHeaderComponent={
          <Column gap="xs" style={styles.spaced}>
            <Words kind="display">
              {payable.length ? `${total} to pay` : nothingPayable}
            </Words>
            <Words muted>
              ZoneAhead never takes payment. Pay on the official site, then mark
              it as paid. This list stays on your phone.
            </Words>
          </Column>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: space.md } });
