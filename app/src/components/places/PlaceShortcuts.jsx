import { useRecentPlaces } from '../../hooks/usePlaceSearch';
import ActionButton from '../common/ActionButton';
import MenuRow from '../common/MenuRow';
import RowGroup from '../common/RowGroup';
import Section from '../layout/Section';
import PlaceRow from './PlaceRow';

/** What can be picked without typing. */
export default function PlaceShortcuts({
  near,
  onPick,
  onPickHere,
  onOpenMap,
}) {
  const { recents, clear } = useRecentPlaces();
  return (
    <>
      <RowGroup>
        {onPickHere && (
          <MenuRow
            icon="crosshairs-gps"
            title="Current location"
            onPress={() => onPickHere()}
          />
        )}
        <MenuRow
          icon="map-marker-radius-outline"
          title="Choose on the map"
          onPress={onOpenMap}
        />
      </RowGroup>
      {recents.length > 0 && (
        <Section
          title="Recent"
          trailing={
            <ActionButton
              label="Clear"
              aria-label="Clear recent places"
              look="plain"
              scale="small"
              onPress={clear}
            />
          }
        >
          <RowGroup>
            {recents.map(place => (
              <PlaceRow
                key={`${place.lat},${place.lng}`}
                icon="history"
                place={place}
                near={near}
                onPick={onPick}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
