import { useImperativeHandle, useLayoutEffect, useMemo, useState } from 'react';
import { Marker } from 'maplibre-gl';
import { createPortal } from 'react-dom';
import CarPuck from '../../../app/src/components/map/CarPuck';

const ANCHORS = { centre: 'center', bottom: 'bottom' };
const ABOVE_ALL = 1000;

/** A button where a press does something, and otherwise a labelled image. */
export function Pin({ map, lat, lng, label, view, onPress, ...placing }) {
  const { anchor = 'centre', zIndex = 0, rotation = 0 } = placing;
  const marker = useMemo(
    () =>
      new Marker({
        element: document.createElement('div'),
        anchor: ANCHORS[anchor],
      }),
    [anchor],
  );
  useLayoutEffect(() => {
    marker.setLngLat([lng, lat]).setRotation(rotation);
    marker.getElement().style.zIndex = zIndex;
  }, [marker, lat, lng, rotation, zIndex]);
  useLayoutEffect(() => {
    if (map) marker.addTo(map);
    return () => marker.remove();
  }, [marker, map]);

  const shared = { className: 'sample-map-pin', 'aria-label': label };
  return createPortal(
    onPress ? (
      <button type="button" onClick={onPress} {...shared}>
        {view}
      </button>
    ) : (
      <div role="img" {...shared}>
        {view}
      </div>
    ),
    marker.getElement(),
  );
}

/** Holds its own fix, so that a new one redraws nothing else. */
export function Car({ ref, map }) {
  const [fix, setFix] = useState(null);
  useImperativeHandle(ref, () => ({ show: setFix }), []);
  return fix ? (
    <Pin
      map={map}
      label="Your position"
      lat={fix.lat}
      lng={fix.lng}
      view={<CarPuck hasHeading={fix.headingDeg != null} />}
      rotation={fix.headingDeg ?? 0}
      zIndex={ABOVE_ALL}
    />
  ) : null;
}
