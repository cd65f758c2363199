import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { metresBetween } from '@zoneahead/core/geometry/distance';
import { spacedOut } from '@zoneahead/core/nearby/pinSpacing';
import { shadow, space } from '../../config/tokens';
import { useDevice } from '../../hooks/useDevice';
import { useFootRoom } from '../../hooks/useFootRoom';
import { usePointLabel } from '../../hooks/usePlaceSearch';
import { useZoneAreas } from '../../hooks/useZoneAreas';
import ActionButton from '../common/ActionButton';
import CarPuck from '../map/CarPuck';
import PlacePin from '../map/PlacePin';

const FRAMED_PINS = 10;
const FIRST_ZOOM = 13;
const PADDING = { top: 44, right: 36, bottom: 16, left: 36 };

/** The places as pins, with the chosen one's card beneath the map. */
export default function FinderMap({
  subject,
  search,
  entries,
  vehicle,
  time,
  renderCard,
}) {
  const { MapCanvas } = useDevice();
  const { place: searched, result } = search;
  const { centre } = result;
  const initialCamera = { ...centre, zoom: FIRST_ZOOM };
  const [camera, setCamera] = useState(initialCamera);
  const [chosenId, setChosenId] = useState(null);
  const areas = useZoneAreas({ vehicle, time, zoom: camera.zoom });
  const chosen = entries.find(entry => entry.id === chosenId) ?? entries[0];
  const [hasPanned, setHasPanned] = useState(false);
  const isElsewhere =
    hasPanned && metresBetween(camera, centre) > search.radiusM / 2;
  const moving = usePointLabel(search.setPlace);

  // Each search opens a new map, so it is framed once and then left alone.
  const [fitTo] = useState(() => [
    centre,
    ...entries.slice(0, FRAMED_PINS).map(entry => entry.place),
  ]);
  const markers = useMemo(() => {
    const cheapest = entries.filter(entry => entry.place.isCheapest);
    const pins = [...new Set([chosen, ...cheapest, ...entries])].map(
      ({ id, place, where }) => ({
        id,
        lat: place.lat,
        lng: place.lng,
        label: `${subject.nameOf(place)}, ${where}`,
        anchor: 'bottom',
        view: <subject.Pin place={place} isChosen={id === chosen.id} />,
        zIndex: id === chosen.id ? 3 : 2,
      }),
    );
    const centrePin = {
      ...centre,
      id: 'search-centre',
      label: searched?.label ?? 'Current location',
      anchor: searched ? 'bottom' : 'centre',
      view: searched ? <PlacePin /> : <CarPuck />,
      zIndex: 1,
    };
    return [centrePin, ...spacedOut(pins, camera)];
  }, [centre, searched, entries, subject, chosen, camera]);

  return (
    <>
      <View style={styles.map}>
        <MapCanvas
          label={`Map of ${subject.noun}s`}
          style={styles.map}
          padding={PADDING}
          initialCamera={initialCamera}
          fitTo={fitTo}
          areas={areas}
          markers={markers}
          onMarkerPress={setChosenId}
          onPan={() => setHasPanned(true)}
          onCameraChange={setCamera}
        />
        {isElsewhere && (
          <ActionButton
            label="Search this area"
            icon="magnify"
            scale="small"
            isBusy={moving.isBusy}
            style={styles.searchHere}
            onPress={() => moving.run(camera)}
          />
        )}
      </View>
      <ScrollView
        style={styles.dock}
        contentContainerStyle={[styles.card, { paddingBottom: useFootRoom() }]}
      >
        {renderCard(chosen)}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  searchHere: {
    position: 'absolute',
    top: space.md,
    alignSelf: 'center',
    ...shadow.raised,
  },
  dock: { flexGrow: 0, maxHeight: '50%' },
  card: { padding: space.lg, paddingTop: space.md },
});
