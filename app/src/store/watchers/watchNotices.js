// Keeps the Notifier's schedule equal to what the features ask for. A notice is
// `{ id, title, body, fireAt, link, showIfMissed, isMuted }`. A muted one is
// listed only so that it is still remembered as told.
import { oneAtATime } from '../../utils/oneAtATime';
import { appResumed } from '../lifecycle';
import { selectDeadlineNotices } from '../notices/deadlineNotices';
import { selectDueNotices } from '../notices/dueNotices';
import { selectTripNotices } from '../notices/tripNotices';
import { noticesArranged } from '../slices/notices';
import { selectPermissions } from '../slices/permissions';
import { selectAccountId, selectSession } from '../slices/session';
import { onChange } from './onChange';

// Android holds 50 and iOS 64, and a drive needs one for its life sign. The
// rest are added as these are delivered.
const PHONE_CAP = 49;

const SOURCES = [selectDeadlineNotices, selectDueNotices, selectTripNotices];

export function watchNotices({ listen, store, device: { notifier }, clock }) {
  // Empty at each launch, because a force-stop clears Android's alarms.
  const handedOver = new Map();

  async function handOver(notice) {
    const wording = JSON.stringify(notice);
    if (handedOver.get(notice.id) === wording) return;
    await notifier.schedule(notice);
    handedOver.set(notice.id, wording);
  }

  async function withdraw(id) {
    handedOver.delete(id);
    await notifier.cancel(id);
  }

  const arrange = oneAtATime(async () => {
    const state = store.getState();
    if (['starting', 'unreadable'].includes(state.session.status)) return;
    const now = clock.now();
    const isAllowed = selectPermissions(state).notifications === 'granted';
    const wanted = selectAccountId(state)
      ? SOURCES.flatMap(select => select(state))
      : [];

    const canTell = ({ isMuted }) => isAllowed && !isMuted;
    const upcoming = wanted
      .filter(notice => canTell(notice) && notice.fireAt > now)
      .sort((a, b) => a.fireAt - b.fireAt)
      .slice(0, PHONE_CAP);
    const past = wanted.filter(({ fireAt }) => fireAt <= now);
    const toldBefore = new Set(state.toldNotices);
    const wasTold = ({ id }) =>
      toldBefore.has(id) || state.scheduledNotices[id] <= now;
    const missed = past.filter(
      n => canTell(n) && n.showIfMissed && !wasTold(n),
    );
    const told = [...past.filter(wasTold), ...missed];

    // Delivered notices stay listed, to be cleared away once they are outdated.
    const scheduled = Object.fromEntries(
      [...told, ...upcoming].map(({ id, fireAt }) => [id, fireAt]),
    );
    const outdated = Object.keys(state.scheduledNotices).filter(
      id => !(id in scheduled),
    );
    // The outdated are listed until they are gone, in case the app is killed.
    store.dispatch(
      noticesArranged({
        scheduled: { ...state.scheduledNotices, ...scheduled },
        told: told.map(n => n.id),
      }),
    );
    await Promise.allSettled(outdated.map(withdraw));
    if (outdated.length) store.dispatch(noticesArranged({ scheduled }));

    await Promise.allSettled([
      ...upcoming.map(handOver),
      ...missed.map(async notice => notifier.show(notice)),
    ]);
  });

  const hasChanged = onChange(selectSession, selectPermissions, ...SOURCES);
  listen({
    predicate: (action, state, before) =>
      selectPermissions(state).notifications !== null &&
      (appResumed.match(action) || hasChanged(action, state, before)),
    effect: arrange,
  });
}
