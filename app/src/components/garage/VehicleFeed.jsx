import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/tokens';
import { useFootRoom } from '../../hooks/useFootRoom';
import { useGarageRefresh } from '../../hooks/useGarageLoad';

// A card that becomes urgent moves up, and must not drag the page with it.
const STAY_PUT = { disabled: true };

/** A list with a card for each vehicle, which refreshes when pulled. */
export default function VehicleFeed({ renderCard, empty, ...list }) {
  const refresh = useGarageRefresh();
  return (
    <FlashList
      renderItem={({ item }) => (
        <View style={styles.slot}>{renderCard(item)}</View>
      )}
      ListEmptyComponent={<View style={styles.slot}>{empty}</View>}
      contentContainerStyle={{ paddingBottom: useFootRoom() }}
      maintainVisibleContentPosition={STAY_PUT}
      refreshing={refresh.isBusy}
      onRefresh={refresh.run}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  slot: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
