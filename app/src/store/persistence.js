import { oneAtATime } from '../utils/oneAtATime';
import { toastProblem } from '../utils/toasts';
import { ACCOUNT_SLICES, PHONE_SLICES } from './rootReducer';

const PHONE_SHELF = 'phone';
const PHONE_NAMES = Object.keys(PHONE_SLICES);
const ACCOUNT_NAMES = Object.keys(ACCOUNT_SLICES);

/** Saves each stored slice as it changes. `flush` resolves once all is saved. */
export function createPersistence(store, shelves) {
  const unsaved = new Map();
  let seen = store.getState();

  const flush = oneAtATime(async () => {
    const batch = [...unsaved];
    if (batch.length) await shelves.write(batch.map(([, entry]) => entry));
    for (const [key, entry] of batch) {
      if (unsaved.get(key) === entry) unsaved.delete(key);
    }
  });

  const flushOrWarn = () =>
    flush().catch(() =>
      toastProblem("Couldn't save to this phone. Is it full?", flushOrWarn),
    );

  function saveChanges(shelf, names, state) {
    const changed = names.filter(name => state[name] !== seen[name]);
    for (const name of changed) {
      unsaved.set(`${shelf}/${name}`, { shelf, name, data: state[name] });
    }
    if (changed.length) flushOrWarn();
  }

  store.subscribe(() => {
    const state = store.getState();
    const { accountId, isPhoneOpen } = seen.session;
    // What changes as a shelf opens or closes is not new, and is not saved.
    if (isPhoneOpen) saveChanges(PHONE_SHELF, PHONE_NAMES, state);
    if (accountId && accountId === state.session.accountId) {
      saveChanges(accountId, ACCOUNT_NAMES, state);
    }
    seen = state;
  });

  async function readAccount(id) {
    await flush();
    const { values, damaged } = await shelves.read(id, ACCOUNT_NAMES);
    if (!damaged.length) return values;
    await shelves.write([{ shelf: id, name: 'damage', data: true }]);
    await shelves.clear(id, damaged);
    return { ...values, damage: true };
  }

  return {
    flush,
    readPhone: async () =>
      (await shelves.read(PHONE_SHELF, PHONE_NAMES)).values,
    readAccount,
    eraseAccount: id => flush().then(() => shelves.clear(id, ACCOUNT_NAMES)),
  };
}
