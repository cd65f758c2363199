import { londonTime } from '@zoneahead/core/time/london';
import { SECOND_MS } from '@zoneahead/core/time/units';
import { roadInto } from '../../dev/phone/straightRoad';
import { CLEAN_PETROL, OLD_DIESEL } from '../../dev/samples/vehicles';
import { sampleZoneTable } from '../../dev/samples/zoneTable';
import { startDrive } from '../src/store/slices/drive';
import { selectDues } from '../src/store/slices/dues';
import { garageReceived } from '../src/store/slices/garage';
import { createTestClock, launchApp, settle } from './testRuntime';

export const TUESDAY = '2027-01-12';
export const WEDNESDAY = '2027-01-13';

const serveZones = ({ url }) =>
  url === '/zones' ? { data: sampleZoneTable() } : undefined;

const running = [];
afterEach(async () => {
  running.splice(0).forEach(app => app.kill());
  await settle();
});

async function open(options) {
  const app = await launchApp({ serve: serveZones, ...options });
  running.push(app);
  const rig = {
    ...app,
    async act(action) {
      await app.dispatch(action);
      await settle();
    },
    /** A second passes before each fix; null is a second with none. */
    async travel(fixes) {
      for (const fix of fixes) {
        app.clock.advance(SECOND_MS);
        if (fix) app.phone.sendFix(fix);
        app.phone.tick();
      }
      await settle();
    },
    wait: seconds => rig.travel(Array(seconds).fill(null)),
    spoken: () => app.phone.state().spoken.map(({ text }) => text),
    dues: () => selectDues(app.getState()),
    owed: () =>
      rig
        .dues()
        .map(due => `${due.zoneId} ${due.day}`)
        .sort(),
    async reopen({ afterMs = 0 } = {}) {
      app.kill();
      app.clock.advance(afterMs);
      return open({ ...options, disk: app.disk, clock: app.clock });
    },
  };
  return rig;
}

/** The app without its screens, in drive mode, with `vehicles[0]` chosen. */
export async function startDriving({
  time = '10:00',
  vehicles = [OLD_DIESEL],
  profile,
  ...options
} = {}) {
  const clock = createTestClock(londonTime(TUESDAY, time));
  const rig = await open({ clock, ...options });
  await rig.signIn('driver-1', profile);
  await rig.act(
    garageReceived(vehicles.map(each => ({ id: each.registration, ...each }))),
  );
  await rig.act(startDrive());
  return rig;
}

export const centre = roadInto('london-ccz');
export const london = roadInto('london-ulez');

/** A drive that has just crossed into the Congestion Charge zone. */
export async function enterCentre(options) {
  const app = await startDriving({ vehicles: [CLEAN_PETROL], ...options });
  await app.travel(centre.drive(300, -300));
  return app;
}
