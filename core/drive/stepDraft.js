import { withAlert } from './banner.js';

/** Gathers one step of a drive. `state` stays the same object until it changes. */
export function draftStep(state, now) {
  const step = {
    state,
    now,
    alerts: [],
    passages: [],
    set(name, value) {
      if (step.state[name] !== value) {
        step.state = { ...step.state, [name]: value };
      }
    },
    /** Changes a zone's entry in one of the state's tables; null removes it. */
    setForZone(name, zoneId, changes) {
      const { [zoneId]: entry, ...others } = step.state[name];
      if (changes) others[zoneId] = { ...entry, ...changes };
      if (changes || entry) step.set(name, others);
    },
    raise(details) {
      const alert = { time: now, ...details };
      step.alerts.push(alert);
      step.set('banner', withAlert(step.state.banner, alert));
    },
  };
  return step;
}
