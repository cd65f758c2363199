import { isAnyOf } from '@reduxjs/toolkit';
import { appResumed, phoneOpened, syncDue } from '../lifecycle';
import { connectionChanged, selectIsOnline } from '../slices/connection';
import { checkPermissions } from '../slices/permissions';
import { selectIsSignedIn } from '../slices/session';

const selectCanSync = state => selectIsSignedIn(state) && selectIsOnline(state);

export function watchDevice({ listen, store, device, courier }) {
  listen({
    predicate: (action, state, before) =>
      selectCanSync(state) &&
      (appResumed.match(action) || !selectCanSync(before)),
    effect() {
      courier.deliver();
      store.dispatch(syncDue());
    },
  });
  listen({
    matcher: isAnyOf(phoneOpened, appResumed),
    effect: () => store.dispatch(checkPermissions()),
  });

  const stops = [
    device.network.subscribe(isOnline =>
      store.dispatch(connectionChanged(isOnline)),
    ),
    device.appState.subscribe(isActive => {
      if (isActive) store.dispatch(appResumed());
    }),
  ];
  return () => stops.forEach(stop => stop());
}
