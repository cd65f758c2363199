import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../../app/src/hooks/usePalette';
import MapCredit from './MapCredit';
import { openMap } from './openMap';
import { Car, Pin } from './pins';
import { DAY_INKS, NIGHT_INKS } from './style/inks';
import { mapStyle } from './style/mapStyle';

const NONE = [];

/** The preview's MapCanvas. Its props are in docs/architecture.md. */
export default function BrowserMap({ ref, ...props }) {
  const { label, style, padding, fitTo, isStill, onMarkerPress } = props;
  const { areas = NONE, lines = NONE, markers = NONE } = props;
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding ?? {};
  const inks = usePalette().isNight ? NIGHT_INKS : DAY_INKS;
  const box = useRef(null);
  const car = useRef(null);
  const camera = useRef(null);
  const [map, setMap] = useState(null);

  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });
  useEffect(() => {
    const opened = openMap(box.current, () => latest.current);
    camera.current = opened.camera;
    opened.map.once('style.load', () => setMap(opened.map));
    return () => {
      camera.current = null;
      opened.map.remove();
    };
  }, []);

  useEffect(() => {
    map?.setStyle(mapStyle({ inks, areas, lines }));
  }, [map, inks, areas, lines]);
  useEffect(() => {
    map?.getCanvas().setAttribute('aria-label', label);
    map?.getCanvas().setAttribute('tabindex', isStill ? -1 : 0);
  }, [map, label, isStill]);
  useEffect(() => {
    camera.current.pad({ top, right, bottom, left });
  }, [top, right, bottom, left]);
  useEffect(() => {
    if (fitTo?.length) camera.current.frame(fitTo);
  }, [fitTo]);

  useImperativeHandle(
    ref,
    () => ({
      moveTo: target => camera.current?.moveTo(target),
      showCar: fix => car.current?.show(fix),
    }),
    [],
  );

  return (
    <View
      style={[{ backgroundColor: inks.town }, style, isStill && styles.still]}
    >
      <div ref={box} className="sample-map" />
      {markers.map(({ id, ...marker }) => (
        <Pin
          key={id}
          {...marker}
          map={map}
          onPress={onMarkerPress && !isStill ? () => onMarkerPress(id) : null}
        />
      ))}
      <Car ref={car} map={map} />
      <MapCredit inks={inks} bottom={bottom} />
    </View>
  );
}

const styles = StyleSheet.create({ still: { pointerEvents: 'none' } });
