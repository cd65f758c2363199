import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/tokens';
import { useFootRoom } from '../../hooks/useFootRoom';
import { useGarageRefresh } from '../../hooks/useGarageLoad';

// A card that becomes urgent moves up, and must not drag the page with it.
const STAY_PUT = { disabled: true };
const AT_A_GLIMPSE = { minimumViewTime: 0 };

// A hidden list measures every card as no height, and would draw them all. So
// behind another screen it ends just past the furthest card that was seen.
function useCutWhileHidden(data) {
  const furthest = useRef(0);
  const [lastSeen, setLastSeen] = useState(Infinity);
  useFocusEffect(
    useCallback(() => {
      setLastSeen(Infinity);
      return () => setLastSeen(furthest.current);
    }, []),
  );
  // Coming back, the rest wait until those cards have been measured again.
  const last = Math.min(lastSeen, useDeferredValue(lastSeen));
  return {
    data: last < data.length ? data.slice(0, last + 2) : data,
    viewabilityConfig: AT_A_GLIMPSE,
    onViewableItemsChanged({ viewableItems }) {
      furthest.current = Math.max(
        furthest.current,
        ...viewableItems.map(({ index }) => index),
      );
    },
  };
}

/** A list with a card for each vehicle, which refreshes when pulled. */
export default function VehicleFeed({ data, renderCard, empty, ...list }) {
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
      {...useCutWhileHidden(data)}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  slot: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
