import { useCallback, useRef, useState } from 'react';
import { WHOLE_UK } from '../config/wholeUk';
import { useLiveFix } from './useLiveFix';

const STREET_ZOOM = 14;
const ZOOMS = { least: 4, most: 19 };

/** A map camera that follows the car until the driver looks elsewhere. */
export function useFollowCamera() {
  const map = useRef(null);
  const live = useRef({ camera: WHOLE_UK, fix: null, isFollowing: true });
  const [isFollowing, setIsFollowing] = useState(true);
  const [zoom, setZoom] = useState(WHOLE_UK.zoom);

  const follow = useCallback(value => {
    live.current.isFollowing = value;
    setIsFollowing(value);
  }, []);

  const recentre = useCallback(() => {
    follow(true);
    const { fix } = live.current;
    if (fix)
      map.current?.moveTo({ lat: fix.lat, lng: fix.lng, zoom: STREET_ZOOM });
  }, [follow]);

  useLiveFix(
    useCallback(
      fix => {
        const isFirst = !live.current.fix;
        live.current.fix = fix;
        map.current?.showCar(fix);
        if (!live.current.isFollowing) return;
        if (isFirst) recentre();
        else map.current?.moveTo({ lat: fix.lat, lng: fix.lng });
      },
      [recentre],
    ),
  );

  return {
    map,
    zoom,
    isFollowing,
    recentre,
    release: useCallback(() => follow(false), [follow]),
    onCameraChange: useCallback(camera => {
      live.current.camera = camera;
      setZoom(Math.round(camera.zoom));
    }, []),
    zoomBy(steps, { lat, lng } = live.current.camera) {
      const wanted = live.current.camera.zoom + steps;
      const next = Math.min(ZOOMS.most, Math.max(ZOOMS.least, wanted));
      map.current.moveTo({ lat, lng, zoom: next });
    },
  };
}
