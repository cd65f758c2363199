import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/tokens';
import { useDevice } from '../../hooks/useDevice';
import { useFootRoom } from '../../hooks/useFootRoom';
import { useZoneAreas } from '../../hooks/useZoneAreas';
import CarPuck from '../map/CarPuck';
import PlacePin from '../places/PlacePin';

// Each pin is a native view, so only the head of the list gets one.
const MOST_PINS = 40;
const FRAMED_PINS = 10;
const FIRST_ZOOM = 13;
const PADDING = { top: 56, right: 44, bottom: 32, left: 44 };

/** The places as pins, with the chosen one's card beneath the map. */
export default function FinderMap({
  subject,
  search,
  entries,
  vehicle,
  now,
  renderCard,
}) {
  const { MapCanvas } = useDevice();
  const [zoom, setZoom] = useState(FIRST_ZOOM);
  const [chosenId, setChosenId] = useState(null);
  const areas = useZoneAreas({ vehicle, time: now, zoom });
  const chosen = entries.find(entry => entry.id === chosenId) ?? entries[0];
  const { place: searched, result } = search;
  const { centre } = result;

  // Each search opens a new map, so it is framed once and then left alone.
  const [fitTo] = useState(() => [
    centre,
    ...entries.slice(0, FRAMED_PINS).map(entry => entry.place),
  ]);
  const markers = useMemo(
    () => [
      {
        ...centre,
        id: 'search-centre',
        label: searched?.label ?? 'Current location',
        anchor: searched ? 'bottom' : 'centre',
        view: searched ? <PlacePin /> : <CarPuck />,
        zIndex: MOST_PINS + 1,
      },
      ...entries.slice(0, MOST_PINS).map(({ id, place, where }, rank) => ({
        id,
        lat: place.lat,
        lng: place.lng,
        label: `${subject.nameOf(place)}, ${where}`,
        anchor: 'bottom',
        view: <subject.Pin place={place} isChosen={id === chosen.id} />,
        zIndex: id === chosen.id ? MOST_PINS + 2 : MOST_PINS - rank,
      })),
    ],
    [centre, searched, entries, subject, chosen.id],
  );

  return (
    <>
      <MapCanvas
        label={`Map of ${subject.noun}s`}
        style={styles.map}
        padding={PADDING}
        initialCamera={{ ...centre, zoom: FIRST_ZOOM }}
        fitTo={fitTo}
        areas={areas}
        markers={markers}
        onMarkerPress={setChosenId}
        onCameraChange={camera => setZoom(camera.zoom)}
      />
      <View style={[styles.dock, { paddingBottom: useFootRoom() }]}>
        {renderCard(chosen)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  dock: { padding: space.lg, paddingTop: space.md },
});
