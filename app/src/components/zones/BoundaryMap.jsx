import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../config/tokens';
import { useDevice } from '../../hooks/useDevice';
import { themedSheet } from '../../hooks/usePalette';
import { useZoneAreas } from '../../hooks/useZoneAreas';

const FIRST_ZOOM = 12;

const cornersOf = ({ coordinates }) =>
  coordinates.flatMap(([outer]) => outer.map(([lng, lat]) => ({ lat, lng })));

/** A still map of one whole zone. */
export default function BoundaryMap({ zone, vehicle, now }) {
  const { MapCanvas } = useDevice();
  const styles = useSheet();
  const [zoom, setZoom] = useState(FIRST_ZOOM);
  const areas = useZoneAreas({ vehicle, time: now, zoom, zoneIds: [zone.id] });
  const corners = useMemo(() => cornersOf(zone.polygon), [zone.polygon]);
  return (
    <View style={styles.frame}>
      <MapCanvas
        isStill
        label={`Boundary of ${zone.name}`}
        style={StyleSheet.absoluteFill}
        initialCamera={{ ...zone.centre, zoom: FIRST_ZOOM }}
        fitTo={corners}
        areas={areas}
        onCameraChange={camera => setZoom(camera.zoom)}
      />
    </View>
  );
}

const useSheet = themedSheet(palette => ({
  frame: {
    height: 220,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: palette.card,
  },
}));
