import { memo, useEffect, useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import CarPuck from '../../src/components/map/CarPuck';
import { toCoordinate } from './coordinates';

const ANCHORS = { centre: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };
const DRAWING_MS = 500;
const ABOVE_ALL = 1000;

const ARROW = <CarPuck hasHeading />;
const DOT = <CarPuck />;

export const Pin = memo(function Pin(props) {
  const { id, label, view, anchor = 'centre', zIndex, rotation } = props;
  // The map photographs a tracked view on every frame, so only a new one is.
  const [drawnView, setDrawnView] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnView(view), DRAWING_MS);
    return () => clearTimeout(timer);
  }, [view]);

  return (
    <Marker
      identifier={String(id)}
      accessibilityLabel={label}
      coordinate={toCoordinate(props)}
      anchor={ANCHORS[anchor]}
      zIndex={zIndex}
      rotation={rotation}
      tracksViewChanges={drawnView !== view}
    >
      <View collapsable={false}>{view}</View>
    </Marker>
  );
});

/** Holds the car's fix outside the map's props, so that only `Car` redraws. */
export function createCarFeed() {
  let fix = null;
  let onChange = null;
  return {
    read: () => fix,
    show(next) {
      fix = next;
      onChange?.();
    },
    subscribe(listener) {
      onChange = listener;
      return () => (onChange = null);
    },
  };
}

export function Car({ feed }) {
  const fix = useSyncExternalStore(feed.subscribe, feed.read);
  return fix ? (
    <Pin
      id="own-car"
      label="Your position"
      lat={fix.lat}
      lng={fix.lng}
      view={fix.headingDeg == null ? DOT : ARROW}
      rotation={fix.headingDeg ?? 0}
      zIndex={ABOVE_ALL}
    />
  ) : null;
}
