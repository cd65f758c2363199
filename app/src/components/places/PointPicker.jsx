import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { listOf } from '@zoneahead/core/format/words';
import { space } from '../../config/tokens';
import { WHOLE_UK } from '../../config/wholeUk';
import { useDevice } from '../../hooks/useDevice';
import { useFootRoom } from '../../hooks/useFootRoom';
import { useMinute } from '../../hooks/useMinute';
import { usePointLabel } from '../../hooks/usePlaceSearch';
import { useZoneAreas } from '../../hooks/useZoneAreas';
import { useZones } from '../../hooks/useZones';
import ActionButton from '../common/ActionButton';
import Words from '../common/Words';
import Column from '../layout/Column';
import PlacePin from '../map/PlacePin';

const TOWN_ZOOM = 13;

const pinAt = point => ({
  ...point,
  id: 'chosen',
  label: 'Chosen point',
  anchor: 'bottom',
  view: <PlacePin />,
});

function describePoint(point, { zonesAt }) {
  if (!point) return 'Tap the map to drop a pin.';
  const names = zonesAt(point).map(zone => zone.shortName);
  const inside = names.length ? `Zones here: ${listOf(names)}. ` : '';
  return `${inside}Tap again to move the pin.`;
}

export default function PointPicker({ near, vehicle, time, onPick }) {
  const { MapCanvas } = useDevice();
  const [point, setPoint] = useState(null);
  const markers = useMemo(() => (point ? [pinAt(point)] : []), [point]);
  const initialCamera = near
    ? { lat: near.lat, lng: near.lng, zoom: TOWN_ZOOM }
    : WHOLE_UK;
  const [zoom, setZoom] = useState(initialCamera.zoom);
  const now = useMinute();
  const areas = useZoneAreas({ vehicle, time: time ?? now, zoom });
  const labelling = usePointLabel(onPick);
  return (
    <>
      <MapCanvas
        label="Map for choosing a point"
        style={styles.map}
        initialCamera={initialCamera}
        areas={areas}
        markers={markers}
        onPress={setPoint}
        onCameraChange={camera => setZoom(camera.zoom)}
      />
      <Column style={[styles.footer, { paddingBottom: useFootRoom() }]}>
        <Words centred muted role="status">
          {describePoint(point, useZones())}
        </Words>
        <ActionButton
          label="Use this point"
          disabled={!point}
          isBusy={labelling.isBusy}
          onPress={() => labelling.run(point)}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  footer: { padding: space.lg, paddingTop: space.md },
});
