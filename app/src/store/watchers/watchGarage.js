import { isAnyOf } from '@reduxjs/toolkit';
import { SECOND_MS } from '@zoneahead/core/time/units';
import { syncDue } from '../lifecycle';
import {
  refreshGarage,
  selectAwaitsLookup,
  VEHICLE_ADDED,
} from '../slices/garage';
import { wasApplied } from '../slices/outbox';

// The server looks a pending vehicle up within seconds, unless DVSA is down.
const PENDING_PAUSES_S = [2, 3, 5, 20, 45, 120, 300];

export function watchGarage({ listen }) {
  listen({
    matcher: isAnyOf(syncDue, wasApplied(VEHICLE_ADDED)),
    async effect(action, { cancelActiveListeners, delay, dispatch, getState }) {
      cancelActiveListeners();
      // The saved garage stays on screen, and the next sync tries again.
      const refresh = () => dispatch(refreshGarage()).catch(() => {});
      if (syncDue.match(action)) await refresh();
      for (const pauseS of PENDING_PAUSES_S) {
        if (!selectAwaitsLookup(getState())) return;
        await delay(pauseS * SECOND_MS);
        await refresh();
      }
    },
  });
}
