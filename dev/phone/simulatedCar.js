import { SECOND_MS } from '@zoneahead/core/time/units';
import { playTrack } from './tracks.js';

/** Sends the phone a fix for each second, parked or following a track. */
export function createSimulatedCar(phone) {
  let fixes = null;
  let pace = 1;
  let timer;

  function park() {
    fixes = null;
    phone.update({ journey: null });
  }

  function beat() {
    const { hasGps, position, journey } = phone.state();
    const fix = fixes?.next().value;
    if (fix) {
      // The clock keeps up with a hurried drive, so that speeds stay true.
      phone.clock.advance(Math.round(SECOND_MS - SECOND_MS / pace));
      phone.update({ journey: { ...journey, doneS: journey.doneS + 1 } });
    } else if (fixes) {
      park();
    }
    if (hasGps && position) phone.sendFix(fix ?? { ...position, speedMps: 0 });
    timer = setTimeout(beat, SECOND_MS / (fixes ? pace : 1));
  }
  beat();

  return {
    park,
    setPace: times => (pace = times),
    follow(name, track) {
      fixes = playTrack(track);
      phone.update({ journey: { name, doneS: 0, lengthS: track.at(-1).atS } });
      clearTimeout(timer);
      beat();
    },
    placeAt({ lat, lng }) {
      park();
      phone.sendFix({ lat, lng, speedMps: 0 });
    },
  };
}
