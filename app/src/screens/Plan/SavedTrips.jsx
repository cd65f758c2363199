import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import Choices from '../../components/common/Choices';
import FaultState from '../../components/common/FaultState';
import GhostCards from '../../components/common/GhostCards';
import StateMessage from '../../components/common/StateMessage';
import Page from '../../components/layout/Page';
import TripCard from '../../components/trips/TripCard';
import { NO_UPCOMING_TRIPS } from '../../components/trips/UpcomingTrips';
import { space } from '../../config/tokens';
import { useFootRoom } from '../../hooks/useFootRoom';
import { useTripList } from '../../hooks/useSavedTrips';

const LISTS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

const EMPTY = {
  upcoming: NO_UPCOMING_TRIPS,
  past: {
    icon: 'history',
    title: 'No past trips',
    message: 'Trips that you complete or cancel are kept here.',
  },
};

const drawTrip = ({ item }) => (
  <View style={styles.item}>
    <TripCard trip={item} />
  </View>
);

export default function SavedTrips({ navigation }) {
  const [list, setList] = useState('upcoming');
  const { trips, isLoaded, fault, retry, isLoadingMore, loadMore } =
    useTripList(list);
  const footRoom = useFootRoom();

  function drawEmpty() {
    if (isLoaded) {
      const onPress = () => navigation.popTo('Tabs', { screen: 'Plan' });
      return (
        <StateMessage
          {...EMPTY[list]}
          action={{ label: 'Plan a trip', onPress }}
        />
      );
    }
    return fault ? (
      <FaultState
        fault={fault}
        offlineHint="Your trips will load when you reconnect."
        onRetry={retry}
      />
    ) : (
      <GhostCards label="Loading trips" />
    );
  }

  return (
    <Page fixed title="Saved trips">
      <View style={styles.lists}>
        <Choices
          joined
          label="Trips"
          options={LISTS}
          value={list}
          onChange={setList}
        />
      </View>
      <FlashList
        key={list}
        data={trips}
        keyExtractor={trip => trip.id}
        renderItem={drawTrip}
        // A list hidden behind a trip has no height, so it is always at its end.
        onEndReached={() => navigation.isFocused() && loadMore()}
        onEndReachedThreshold={1}
        ListEmptyComponent={drawEmpty()}
        ListFooterComponent={isLoadingMore ? <GhostCards count={1} /> : null}
        contentContainerStyle={{
          paddingHorizontal: space.lg,
          paddingBottom: footRoom,
        }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  lists: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
  item: { paddingBottom: space.md },
});
