// Feeds the drive machine, and turns each of its steps into state and alerts.
import { shallowEqual } from 'react-redux';
import {
  createDriveMachine,
  isForgotten,
  lastActiveAt,
} from '@zoneahead/core/drive/driveMachine';
import { dueFor } from '@zoneahead/core/dues/dues';
import { assessZone } from '@zoneahead/core/zones/assessZone';
import { driveEnded } from '../lifecycle';
import {
  driveProgressed,
  driveRepriced,
  selectCurrentDrive,
  selectDriveVehicle,
  selectLatestDrive,
} from '../slices/drive';
import { positionChanged, selectMetresTo } from '../slices/position';
import { selectProfile } from '../slices/profile';
import { selectZoneIndex, selectZones } from '../slices/zoneTable';
import { announceAlerts, announceNews } from './announcements';

// A drive is stored often, and has no use for the MOT history.
const withoutHistory = vehicle =>
  vehicle?.tests?.length ? { ...vehicle, tests: [] } : vehicle;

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
    const endedAt = wasForgotten ? lastActiveAt(progress()) : at;
    apply({ ...machine.finish(endedAt), alerts: [], news: null });
    const { passages, stays, warned } = progress();
    const { tripId, vehicleId, pricedFor } = read(selectCurrentDrive);
    dispatch(
      driveEnded({
        at,
        tripId,
        hasMoved: movedAt !== null,
        summary: {
          startedAt,
          endedAt,
          wasForgotten,
          passages,
          standingIn: Object.keys(stays),
          warnedOf: Object.keys(warned),
          vehicleId,
          pricedFor,
        },
      }),
    );
    if (wasForgotten) dispatch(announceNews('forgotten'));
  }

  /** Prices the drive, running or just ended, for its vehicle as it now is. */
  function reprice() {
    const drive = read(selectLatestDrive);
    if (!drive) return;
    const at = clock.now();
    const record = drive.progress ?? drive;
    const vehicle = withoutHistory(read(selectDriveVehicle));
    const dues = duesFor(record.passages);
    dispatch(driveRepriced({ record, vehicle, dues, at }));
    if (!machine) return;
    const nowApplying = read(selectZones)
      .filter(zone => assessZone(zone, vehicle, at).applies)
      .filter(zone => !assessZone(zone, drive.pricedFor, at).applies)
      .map(({ id }) => id);
    apply(machine.retell(nowApplying, at));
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
    reprice,
    end: whileDriving(() => end()),
  };
}
