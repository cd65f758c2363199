import { useState } from 'react';
import { Portal } from 'react-native-paper';
import { usePlaceSearch, useRecentPlaces } from '../../hooks/usePlaceSearch';
import Cover from '../layout/Cover';
import PlaceMatches from './PlaceMatches';
import PlaceShortcuts from './PlaceShortcuts';
import PointPicker from './PointPicker';
import SearchPage from './SearchPage';

/**
 * Covers the screen until the driver picks a `{ lat, lng, label }`. Given
 * `onPickHere`, it also offers the current location. Its map shows zones as they
 * are for `vehicle` at `time`, or now. Render it only while open.
 */
export default function PlaceSearch(props) {
  // State lives inside the Portal, which would hand typed text on a frame late.
  return (
    <Portal>
      <SearchCover {...props} />
    </Portal>
  );
}

function SearchCover({
  title,
  around,
  vehicle,
  time,
  onPick,
  onPickHere,
  onClose,
}) {
  const [text, setText] = useState('');
  const [isOnMap, setIsOnMap] = useState(false);
  const search = usePlaceSearch(text, around);
  const { remember } = useRecentPlaces();
  const openMap = () => setIsOnMap(true);
  const goBack = isOnMap ? () => setIsOnMap(false) : onClose;

  function pick(place) {
    remember(place);
    onPick({ lat: place.lat, lng: place.lng, label: place.label });
  }

  function pickIfCertain() {
    const { matches, isSearching, isLoading } = search;
    const isCertain = matches.length === 1 && !matches[0].isGuess;
    if (isSearching && !isLoading && isCertain) pick(matches[0]);
  }

  return (
    <Cover title={title} onBack={goBack}>
      {isOnMap ? (
        <PointPicker
          near={(search.isSearching && search.matches[0]) || search.near}
          {...{ vehicle, time, onPick }}
        />
      ) : (
        <SearchPage text={text} onChangeText={setText} onSubmit={pickIfCertain}>
          {search.isSearching ? (
            <PlaceMatches search={search} onPick={pick} onOpenMap={openMap} />
          ) : (
            <PlaceShortcuts
              near={search.near}
              onPick={pick}
              onPickHere={onPickHere}
              onOpenMap={openMap}
            />
          )}
        </SearchPage>
      )}
    </Cover>
  );
}
