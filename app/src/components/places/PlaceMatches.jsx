import ActionButton from '../common/ActionButton';
import FaultState from '../common/FaultState';
import GhostCards from '../common/GhostCards';
import RowGroup from '../common/RowGroup';
import StateMessage from '../common/StateMessage';
import Words from '../common/Words';
import Column from '../layout/Column';
import PlaceRow from './PlaceRow';

export default function PlaceMatches({ search, onPick, onOpenMap }) {
  const { matches, near, fault, isLoading, retry } = search;
  const toMap = {
    label: 'Choose on the map',
    icon: 'map-marker-radius-outline',
    look: 'tonal',
    onPress: onOpenMap,
  };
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
    const areGuesses = matches.every(place => place.isGuess);
    return (
      <Column>
        {areGuesses && (
          <Words muted kind="strong" role="status">
            No exact match. Is it one of these?
          </Words>
        )}
        <RowGroup
          role="group"
          aria-label="Matching places"
          aria-busy={isLoading}
        >
          {matches.map(place => (
            <PlaceRow
              key={place.id}
              place={place}
              near={near}
              onPick={onPick}
            />
          ))}
        </RowGroup>
        {areGuesses && <ActionButton {...toMap} />}
      </Column>
    );
  }
  return isLoading ? (
    <GhostCards count={2} label="Searching" />
  ) : (
    <StateMessage
      icon="map-search-outline"
      title="No UK place matches"
      message="Check the spelling, try the nearest town, or find the spot on the map."
      action={toMap}
    />
  );
}
