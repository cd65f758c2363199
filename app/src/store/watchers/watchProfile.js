import { syncDue } from '../lifecycle';
import { refreshProfile, registerPushToken } from '../slices/profile';

export function watchProfile({ listen, store }) {
  listen({
    actionCreator: syncDue,
    effect: () =>
      store
        .dispatch(refreshProfile())
        .then(() => store.dispatch(registerPushToken()))
        // The saved profile serves until the next sync.
        .catch(() => {}),
  });
}
