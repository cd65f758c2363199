// Keeps the app running through a drive. Android needs a service and a wake
// lock; on iOS the background location watch does it alone.
import { Platform } from 'react-native';
import BackgroundTimer from 'react-native-background-timer';
import { SECOND_MS } from '@zoneahead/core/time/units';
import { appState } from './appState';
import { foregroundService } from './foregroundService';
import { permissions } from './permissions';
import { createTurns, happensWithin } from './waiting';

// A drive that resumes at launch may get here just before the screen does.
const WAIT_FOR_SCREEN_MS = 5 * SECOND_MS;

const isAndroid = Platform.OS === 'android';
const inTurn = createTurns();
let kept = null;

const comesOnScreen = () =>
  happensWithin(WAIT_FOR_SCREEN_MS, listener =>
    appState.subscribe(isActive => isActive && listener()),
  );

// Without both, iOS gives no fixes and Android 14 ends the app.
async function requireScreenAndLocation() {
  const access = await permissions.check('location');
  if (!['granted', 'approximate'].includes(access)) {
    throw new Error('Drive mode needs location');
  }
  if (!appState.isActive() && !(await comesOnScreen())) {
    throw new Error('Drive mode starts only with the app on screen');
  }
}

function tick() {
  // The library drops its wake lock when the app is swiped out of Recents.
  if (isAndroid) BackgroundTimer.start();
  kept.onTick();
}

async function showText(text) {
  if (!kept || kept.text === text) return;
  if (isAndroid) await foregroundService.update(text);
  kept.text = text;
}

async function start({ text, onTick, onStop }) {
  if (kept) {
    Object.assign(kept, { onTick, onStop });
    return showText(text);
  }
  await requireScreenAndLocation();
  if (isAndroid) {
    await foregroundService.start(text);
    BackgroundTimer.start();
  }
  const timer = BackgroundTimer.setInterval(tick, SECOND_MS);
  kept = { text, onTick, onStop, timer };
}

async function stop() {
  if (!kept) return;
  BackgroundTimer.clearInterval(kept.timer);
  kept = null;
  if (isAndroid) {
    await foregroundService.stop().finally(() => BackgroundTimer.stop());
  }
}

foregroundService.onStopPressed(() => kept?.onStop());

// In turn, because an update that overtook a stop would restart the service.
export const driveKeeper = {
  start: drive => inTurn(() => start(drive)),
  update: text => inTurn(() => showText(text)),
  stop: () => inTurn(stop),
};
