// Writes on their way to the server. Other slices hold only what the server
// has confirmed, and their selectors lay pending writes over it, so a refused
// write needs no undoing.
import { createSlice, original } from '@reduxjs/toolkit';

const without = (writes, id) => writes.filter(write => write.id !== id);

// Writes leave in order, so the one that is settled is always the first.
const slice = createSlice({
  name: 'outbox',
  initialState: { pending: [], refused: [] },
  reducers: {
    writeQueued(state, { payload: write }) {
      state.pending.push(write);
      state.refused = without(state.refused, write.id);
    },
    writeApplied: state => dropFirst(state),
    writeWithdrawn: state => dropFirst(state),
    writeRefused(state, { payload: { write, reason } }) {
      dropFirst(state);
      state.refused.push({ ...write, reason });
    },
    refusalDismissed(state, { payload: id }) {
      state.refused = without(state.refused, id);
    },
  },
});

function dropFirst(state) {
  state.pending = original(state).pending.slice(1);
}

export const {
  writeQueued,
  writeApplied,
  writeWithdrawn,
  writeRefused,
  refusalDismissed,
} = slice.actions;

export const selectPendingWrites = state => state.outbox.pending;
export const selectRefusedWrites = state => state.outbox.refused;

/** Matches `writeApplied`, whose payload is `{ write, reply }`, by kind. */
export const wasApplied =
  (...kinds) =>
  action =>
    writeApplied.match(action) && kinds.includes(action.payload.write.kind);

/**
 * Queues `{ kind, label, method, url, data }` and tries it at once. Gives
 * `{ isSent: true, reply }` or `{ isSent: false }`, and throws a refusal.
 */
export const submitWrite =
  write =>
  (dispatch, getState, { courier }) =>
    courier.submit(write);

export const sendWaitingWrites =
  () =>
  (dispatch, getState, { courier }) =>
    courier.retryNow();

export const resendRefused =
  id =>
  (dispatch, getState, { courier }) => {
    const write = selectRefusedWrites(getState()).find(each => each.id === id);
    if (write) dispatch(writeQueued(write));
    return courier.deliver();
  };

/** Reads from the server, again if a write landed meanwhile and outdated it. */
export const readBetweenWrites =
  read =>
  async (dispatch, getState, { courier }) => {
    for (;;) {
      const before = courier.appliedCount();
      const answer = await read();
      if (courier.appliedCount() === before) return answer;
    }
  };

export default slice.reducer;
