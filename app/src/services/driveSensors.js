import { SECOND_MS } from '@zoneahead/core/time/units';
import { oneAtATime } from '../utils/oneAtATime';
import { watchFromNow } from './watchFromNow';

/**
 * Holds background location and the phone's keep-alive for as long as a drive
 * runs. `engage` may be repeated: it starts whatever is not yet running.
 */
export function createDriveSensors(device, { onFix, onTick, onStop, onKept }) {
  const { location, driveKeeper, permissions } = device;
  let text = null;
  let stopWatching = null;
  let isKept = false;
  let ownTimer = null;

  async function hold() {
    // The keeper's ticks take over once it runs.
    ownTimer ??= setInterval(() => isKept || onTick(), SECOND_MS);
    if (isKept) return driveKeeper.update(text);
    // Android refuses a location service to an app without the permission.
    if ((await permissions.check('location')) !== 'granted') return;
    stopWatching ??= watchFromNow(location, { inBackground: true }, onFix);
    await driveKeeper.start({ text, onTick, onStop });
    isKept = true;
  }

  async function letGo() {
    clearInterval(ownTimer);
    stopWatching?.();
    ownTimer = stopWatching = null;
    if (!isKept) return;
    isKept = false;
    await driveKeeper.stop();
  }

  const adjust = oneAtATime(async () => {
    await Promise.allSettled([text ? hold() : letGo()]);
    if (text) onKept(isKept);
  });

  return {
    engage(ongoingText) {
      text = ongoingText;
      return adjust();
    },
    release() {
      text = null;
      return adjust();
    },
  };
}
