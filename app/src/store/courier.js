import { v4 as uuid } from 'uuid';
import { MINUTE_MS, SECOND_MS } from '@zoneahead/core/time/units';
import { oneAtATime } from '../utils/oneAtATime';
import { toastProblem, withdrawRetry } from '../utils/toasts';
import { syncDue } from './lifecycle';
import { deliveryStalled } from './slices/connection';
import {
  selectPendingWrites,
  writeApplied,
  writeQueued,
  writeRefused,
  writeWithdrawn,
} from './slices/outbox';
import { selectIsSignedIn } from './slices/session';

// A write that crashes the server every time must not hold up the rest for ever.
const CRASHES_BEFORE_SETTING_ASIDE = 8;

// A 500 without our code is a proxy's, and says nothing about the write.
const isCrash = ({ status, code }) => status === 500 && Boolean(code);

// On one bar of signal a request hangs. The write is safe, so its form moves on.
const FORM_PATIENCE_MS = 4 * SECOND_MS;

/** Takes the outbox to the server in order. Its ids make a repeat harmless. */
export function createCourier({ store, http, persistence }) {
  const outcomes = new Map();
  let appliedCount = 0;
  let setbacks = [];
  let mayBeBehind = false;
  let retryTimer;
  let isStopped = false;

  const nextWrite = () =>
    !isStopped &&
    selectIsSignedIn(store.getState()) &&
    selectPendingWrites(store.getState())[0];

  async function send({ id, method, url, data }) {
    try {
      await persistence.flush();
      if (nextWrite()?.id !== id) return {};
      const headers = { 'Idempotency-Key': id };
      const response = await http.asDriver({ method, url, data, headers });
      return { isSent: true, reply: response.data };
    } catch (fault) {
      return { fault };
    }
  }

  function isFinal({ kind, status }) {
    if (kind === 'refused') return status !== 429 && status !== 401;
    const crashes = setbacks.filter(isCrash);
    return crashes.length >= CRASHES_BEFORE_SETTING_ASIDE;
  }

  function settle(write, outcome) {
    const { reply, fault } = outcome;
    const isAwaited = outcomes.has(write.id);
    if (isAwaited) outcomes.set(write.id, outcome);
    setbacks = [];
    if (!fault) {
      appliedCount += 1;
      store.dispatch(writeApplied({ write, reply }));
    } else if (isAwaited) {
      store.dispatch(writeWithdrawn({ write }));
    } else {
      store.dispatch(writeRefused({ write, reason: fault.message }));
      toastProblem(`${write.label}: ${fault.message}`);
    }
    // A refusal or a late reply can mean that another phone changed things.
    if (fault || !isAwaited) mayBeBehind = true;
    if (!nextWrite()) finishRound();
  }

  function finishRound() {
    withdrawRetry(retryNow);
    if (mayBeBehind) store.dispatch(syncDue());
    mayBeBehind = false;
  }

  function retryLater(fault) {
    setbacks = [...setbacks, fault].slice(-CRASHES_BEFORE_SETTING_ASIDE);
    const pauseMs = Math.min(MINUTE_MS, 2 ** setbacks.length * SECOND_MS);
    retryTimer = setTimeout(deliver, pauseMs);
    store.dispatch(deliveryStalled());
  }

  const deliver = oneAtATime(async () => {
    clearTimeout(retryTimer);
    for (let write = nextWrite(); write; write = nextWrite()) {
      const outcome = await send(write);
      if (nextWrite() !== write) continue;
      if (outcome.fault && !isFinal(outcome.fault)) {
        return retryLater(outcome.fault);
      }
      if (outcome.fault || outcome.isSent) settle(write, outcome);
    }
  });

  function tellStillWaiting() {
    if (!selectPendingWrites(store.getState()).length) return;
    toastProblem("Saved on this phone. We'll send it when we can.", retryNow);
  }

  const retryNow = () => deliver().then(tellStillWaiting);

  function deliverBriefly() {
    let timer;
    const patience = new Promise(resolve => {
      timer = setTimeout(resolve, FORM_PATIENCE_MS);
    });
    return Promise.race([deliver(), patience]).finally(() =>
      clearTimeout(timer),
    );
  }

  async function submit(description) {
    const id = uuid();
    outcomes.set(id, { isSent: false });
    store.dispatch(writeQueued({ ...description, id }));
    await deliverBriefly();
    const outcome = outcomes.get(id);
    outcomes.delete(id);
    if (outcome.fault) throw outcome.fault;
    await persistence.flush();
    if (!outcome.isSent) tellStillWaiting();
    return outcome;
  }

  return {
    submit,
    deliver,
    retryNow,
    appliedCount: () => appliedCount,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
