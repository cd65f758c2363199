import { Platform } from 'react-native';
import Tts from 'react-native-tts';
import { SECOND_MS } from '@zoneahead/core/time/units';
import { createTurns, happensWithin } from './waiting';

// A car's Bluetooth loses the first moment of sound as it wakes. Silence does
// not wake it, so words that can be spared go first.
const LEAD_IN = 'Heads up.';
const STAYS_AWAKE_MS = SECOND_MS;
const LONGEST_SPEECH_MS = 25 * SECOND_MS;

// iOS has no error event, and complains of a listener for one.
const END_EVENTS = ['tts-finish', 'tts-cancel'].concat(
  Platform.OS === 'android' ? 'tts-error' : [],
);

// One at a time, because the library stops ducking as each utterance ends.
const inTurn = createTurns();
let stopCount = 0;
let quietSince = -Infinity;

function onSpeechEnd(listener) {
  const heard = END_EVENTS.map(name => Tts.addEventListener(name, listener));
  return () => heard.forEach(subscription => subscription.remove());
}

async function prepareVoice() {
  await Tts.getInitStatus();
  // A phone with no British voice should still speak, in its own.
  await Promise.allSettled([
    Tts.setDefaultLanguage('en-GB'),
    Tts.setDucking(true),
    Tts.setIgnoreSilentSwitch('ignore'),
  ]);
}

async function speak(text, onBegun) {
  const isAwake = Date.now() - quietSince < STAYS_AWAKE_MS;
  const hasEnded = happensWithin(LONGEST_SPEECH_MS, onSpeechEnd);
  await Tts.speak(isAwake ? text : `${LEAD_IN} ${text}`);
  onBegun();
  if (await hasEnded) quietSince = Date.now();
  // Speech cut off by a phone call may never end, and would block the rest.
  else await Tts.stop(false);
}

export const speech = {
  /** Resolves as the words begin, or when `stop` has dropped them. */
  say(text) {
    const stopsBefore = stopCount;
    return new Promise((resolve, reject) => {
      inTurn(async () => {
        await prepareVoice();
        if (stopCount === stopsBefore) await speak(text, resolve);
      }).then(resolve, reject);
    });
  },
  async stop() {
    stopCount += 1;
    // Android refuses when its engine is not ready, and so is silent anyway.
    await Tts.stop(false).catch(() => {});
  },
};
