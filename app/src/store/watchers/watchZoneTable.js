import { isAnyOf } from '@reduxjs/toolkit';
import { MINUTE_MS, SECOND_MS } from '@zoneahead/core/time/units';
import { driveStarted, syncDue } from '../lifecycle';
import { selectIsOnline } from '../slices/connection';
import { refreshZoneTable } from '../slices/zoneTable';

const FIRST_RETRY_MS = 5 * SECOND_MS;
const LONGEST_RETRY_MS = 5 * MINUTE_MS;

/** Keeps the cached zones current, trying again for as long as it is online. */
export function watchZoneTable({ listen, store }) {
  let retry;
  let isStopped = false;

  async function refresh(retryMs) {
    if (!selectIsOnline(store.getState())) return;
    const hasFailed = await store.dispatch(refreshZoneTable()).then(
      () => false,
      () => true,
    );
    clearTimeout(retry);
    if (hasFailed && !isStopped) {
      const nextRetryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
      retry = setTimeout(() => refresh(nextRetryMs), retryMs);
    }
  }

  listen({
    matcher: isAnyOf(syncDue, driveStarted),
    effect: () => refresh(FIRST_RETRY_MS),
  });
  return () => {
    isStopped = true;
    clearTimeout(retry);
  };
}
