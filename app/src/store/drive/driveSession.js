// Feeds the drive machine, and turns each of its steps into state and alerts.
import { shallowEqual } from 'react-redux';
import {
  createDriveMachine,
  isForgotten,
} from '@zoneahead/core/drive/driveMachine';
import { dueFor } from '@zoneahead/core/dues/dues';
import { driveEnded } from '../lifecycle';
import {
  driveProgressed,
  selectCurrentDrive,
  selectDriveVehicle,
} from '../slices/drive';
import { driveRepriced } from '../slices/dues';
import { positionChanged, selectMetresTo } from '../slices/position';
import { selectProfile } from '../slices/profile';
import { selectZoneIndex, selectZones } from '../slices/zoneTable';
import { announceAlerts, announceNews } from './announcements';

export function createDriveSession({ store: { dispatch, getState }, clock }) {
  const read = select => select(getState());
  const progress = () => read(selectCurrentDrive).progress;
  let machine = null;

  const duesFor = passages =>
    passages.flatMap(passage => {
      const zone = read(selectZones).find(({ id }) => id === passage.zoneId);
      return (zone && dueFor(passage, zone, read(selectDriveVehicle))) ?? [];
    });

  function apply({ state, alerts, passages, news, approaching }) {
    const metresTo = Object.fromEntries(
      approaching.map(({ zoneId, distanceM }) => [
        zoneId,
        Math.round(distanceM / 10) * 10,
      ]),
    );
    if (!shallowEqual(metresTo, read(selectMetresTo))) {
      dispatch(positionChanged({ metresTo }));
    }
    // One action, so that an entry and its due are stored together.
    if (state !== progress()) {
      dispatch(driveProgressed({ progress: state, dues: duesFor(passages) }));
    }
    if (news) dispatch(announceNews(news));
    if (alerts.length) dispatch(announceAlerts(alerts));
  }

  function end({ wasForgotten = false } = {}) {
    const at = clock.now();
    const { startedAt, movedAt } = progress();
    const endedAt = wasForgotten ? (movedAt ?? startedAt) : at;
    apply({ ...machine.finish(endedAt), alerts: [], news: null });
    const { passages, stays } = progress();
    if (wasForgotten) dispatch(announceNews('forgotten'));
    dispatch(
      driveEnded({
        at,
        tripId: read(selectCurrentDrive).tripId,
        hasMoved: movedAt !== null,
        summary: {
          startedAt,
          endedAt,
          wasForgotten,
          passages,
          standingIn: Object.keys(stays),
          vehicleId: read(selectDriveVehicle)?.id ?? null,
        },
      }),
    );
  }

  const whileDriving =
    action =>
    (...args) => {
      if (!machine) return;
      if (isForgotten(progress(), clock.now())) end({ wasForgotten: true });
      else action(...args);
    };

  return {
    /** Takes up the stored drive, if there is one, on the current zone table. */
    load() {
      const table = { zones: read(selectZones), index: read(selectZoneIndex) };
      machine =
        read(selectCurrentDrive) &&
        createDriveMachine(table, progress(), clock.now());
    },
    onFix: whileDriving(fix => {
      const { alertDistanceM } = read(selectProfile);
      apply(machine.onFix(fix, { alertDistanceM, now: clock.now() }));
    }),
    onTick: whileDriving(() => apply(machine.onTick(clock.now()))),
    clearBanner: whileDriving(() => apply(machine.clearBanner(clock.now()))),
    reprice: whileDriving(() =>
      dispatch(
        driveRepriced({
          progress: progress(),
          vehicleId: read(selectDriveVehicle)?.id ?? null,
          dues: duesFor(progress().passages),
        }),
      ),
    ),
    end: whileDriving(() => end()),
  };
}
