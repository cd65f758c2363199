import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual, useSelector } from 'react-redux';
import { zonesAround } from '@zoneahead/core/zones/zonesAround';
import { selectCurrentDrive } from '../store/slices/drive';
import { selectFix } from '../store/slices/position';
import { selectZoneIndex, selectZones } from '../store/slices/zoneTable';

function selectStays(state) {
  const progress = selectCurrentDrive(state)?.progress;
  return progress?.signal === 'good' ? progress.stays : null;
}

const roughly = metres => {
  const step = metres < 1000 ? 50 : 100;
  return Math.max(step, Math.round(metres / step) * step);
};

const selectZonesHere = createSelector(
  [selectZones, selectZoneIndex, selectFix, selectStays],
  (zones, index, fix, stays) =>
    fix &&
    zonesAround({ zones, index }, fix).map(({ zone, isInside, distanceM }) => ({
      zone,
      // A drive has weighed many fixes, and knows better than the last alone.
      isInside: stays ? stays[zone.id]?.isPossible === false : isInside,
      distanceM: roughly(distanceM),
    })),
);

const sameRows = (a, b) =>
  a?.length === b?.length &&
  (a ?? []).every((row, position) => shallowEqual(row, b[position]));

/** `{ zone, isInside, distanceM }` around the driver; null until located. */
export const useZonesHere = () => useSelector(selectZonesHere, sameRows);
