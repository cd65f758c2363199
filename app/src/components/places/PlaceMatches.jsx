import FaultState from '../common/FaultState';
import GhostCards from '../common/GhostCards';
import RowGroup from '../common/RowGroup';
import StateMessage from '../common/StateMessage';
import PlaceRow from './PlaceRow';

export default function PlaceMatches({ search, onPick, onOpenMap }) {
  const { matches, near, fault, isLoading, retry } = search;
  if (fault) {
    return (
      <FaultState
        fault={fault}
        offlineHint="Searching for a place needs a connection."
        onRetry={retry}
      />
    );
  }
  if (matches.length) {
    return (
      <RowGroup role="group" aria-label="Matching places" aria-busy={isLoading}>
        {matches.map(place => (
          <PlaceRow key={place.id} place={place} near={near} onPick={onPick} />
        ))}
      </RowGroup>
    );
  }
  return isLoading ? (
    <GhostCards count={2} label="Searching" />
  ) : (
    <StateMessage
      icon="map-search-outline"
      title="No UK place matches"
      message="Try the town or postcode, or find the spot on the map."
      action={{
        label: 'Choose on the map',
        icon: 'map-marker-radius-outline',
        look: 'tonal',
        onPress: onOpenMap,
      }}
    />
  );
}
