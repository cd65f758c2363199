import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { space } from '../../src/config/tokens';
import { usePalette } from '../../src/hooks/usePalette';
import { cornersAround, toCoordinate } from './coordinates';
import { DAY_STYLE, NIGHT_STYLE } from './mapStyles';
import { Car, createCarFeed, Pin } from './pins';
import { Area, Line } from './shapes';

const edges = dp => ({ top: dp, right: dp, bottom: dp, left: dp });

const toCamera = ({ zoom, ...point }) => ({
  center: toCoordinate(point),
  heading: 0,
  pitch: 0,
  zoom,
});

/** Google's map, always north up. Its props are in docs/architecture.md. */
export default function MapCanvas({
  ref,
  label,
  style,
  padding,
  initialCamera,
  fitTo,
  areas = [],
  lines = [],
  markers = [],
  isStill,
  onPress,
  onMarkerPress,
  onPan,
  onCameraChange,
}) {
  const palette = usePalette();
  const map = useRef(null);
  const [carFeed] = useState(createCarFeed);
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  // Until both, the map drops a camera move, and Android throws on framing.
  const isReady = hasLoaded && hasSize;
  const earlyMove = useRef(null);
  const hasFramed = useRef(false);
  // A move cuts short the one before, so each repeats the last zoom asked for.
  const askedZoom = useRef(undefined);

  useEffect(() => {
    if (!isReady || !fitTo?.length) return;
    map.current.fitToCoordinates(cornersAround(fitTo), {
      edgePadding: edges(space.huge),
      animated: hasFramed.current,
    });
    hasFramed.current = true;
    askedZoom.current = undefined;
  }, [isReady, fitTo]);

  const canMove = useRef(false);
  useEffect(() => {
    canMove.current = isReady;
    if (!isReady || !earlyMove.current) return;
    map.current.setCamera(toCamera(earlyMove.current));
    earlyMove.current = null;
  }, [isReady]);

  useImperativeHandle(
    ref,
    () => ({
      showCar: carFeed.show,
      moveTo({ lat, lng, zoom = askedZoom.current }) {
        askedZoom.current = zoom;
        if (!canMove.current) earlyMove.current = { lat, lng, zoom };
        else map.current?.animateCamera(toCamera({ lat, lng, zoom }));
      },
    }),
    [carFeed],
  );

  function reportPan(region, { isGesture }) {
    if (!isGesture) return;
    askedZoom.current = undefined;
    onPan?.();
  }

  async function reportCamera() {
    // The map may be gone by the time that it is asked.
    const camera = await map.current?.getCamera().catch(() => null);
    if (!camera) return;
    const { latitude: lat, longitude: lng } = camera.center;
    onCameraChange({ lat, lng, zoom: camera.zoom });
  }

  function reportPress({ nativeEvent: { action, coordinate } }) {
    if (action === 'marker-press') return;
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  function reportMarker({ nativeEvent: { id, coordinate } }) {
    const marker = markers.find(each => String(each.id) === id);
    if (marker) onMarkerPress?.(marker.id);
    else reportPress({ nativeEvent: { coordinate } });
  }

  return (
    <View
      style={[
        { backgroundColor: palette.card },
        style,
        isStill && styles.still,
      ]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && layout.height > 0 && setHasSize(true)
      }
    >
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        initialCamera={initialCamera && toCamera(initialCamera)}
        mapPadding={{ ...edges(0), ...padding }}
        // Android reads this only once, so night comes from the style alone.
        userInterfaceStyle="light"
        customMapStyle={palette.isNight ? NIGHT_STYLE : DAY_STYLE}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        showsIndoors={false}
        moveOnMarkerPress={false}
        onMapReady={() => setHasLoaded(true)}
        onPress={reportPress}
        onPoiClick={reportPress}
        onMarkerPress={reportMarker}
        onRegionChangeStart={reportPan}
        onRegionChangeComplete={onCameraChange && reportCamera}
      >
        {areas.map((area, order) => (
          <Area key={area.id} {...area} zIndex={order} />
        ))}
        {lines.map((line, order) => (
          <Line key={line.id} {...line} zIndex={areas.length + order} />
        ))}
        {markers.map(marker => (
          <Pin key={marker.id} {...marker} />
        ))}
        <Car feed={carFeed} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ still: { pointerEvents: 'none' } });
