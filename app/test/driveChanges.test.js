// The vehicle, the zones or the phone change under a drive and its charges.
import { DAY_MS, MINUTE_MS } from '@zoneahead/core/time/units';
import { roadInto } from '../../dev/phone/straightRoad';
import { CLEAN_PETROL, OLD_DIESEL } from '../../dev/samples/vehicles';
import { sampleZoneTable } from '../../dev/samples/zoneTable';
import {
  driveVehicleChosen,
  endRequested,
  startDrive,
} from '../src/store/slices/drive';
import { garageReceived, selectGarage } from '../src/store/slices/garage';
import { refreshZoneTable } from '../src/store/slices/zoneTable';
import { centre, enterCentre, startDriving } from './driveRig';
import { settle } from './testRuntime';

const birmingham = roadInto('birmingham-caz');
const DIESEL = OLD_DIESEL.registration;
const PETROL = CLEAN_PETROL.registration;

const bills = app =>
  app.dues().map(due => `${due.registration} ${due.bill.pence}`);

const changeVehicle = (app, changes) =>
  app.act(garageReceived([{ ...selectGarage(app.getState())[0], ...changes }]));

describe('the vehicle', () => {
  test('deleted in mid-drive, its charges do not pass to another', async () => {
    const app = await enterCentre({ vehicles: [OLD_DIESEL, CLEAN_PETROL] });
    await app.act(garageReceived(selectGarage(app.getState()).slice(1)));
    expect(bills(app)).toEqual([`${DIESEL} 1800`, `${DIESEL} 1250`]);
  });

  test('proved compliant and then deleted, it keeps only what it owed', async () => {
    const app = await enterCentre({ vehicles: [OLD_DIESEL] });
    await app.act(endRequested());
    await changeVehicle(app, { zoneCompliant: true });
    expect(bills(app)).toEqual([`${DIESEL} 1800`]);
    await app.act(garageReceived([]));
    expect(bills(app)).toEqual([`${DIESEL} 1800`]);
  });

  test('exempted by mistake, its charge comes back', async () => {
    const app = await enterCentre({ vehicles: [CLEAN_PETROL] });
    await changeVehicle(app, { exemptZoneIds: ['london-ccz'] });
    expect(bills(app)).toEqual([]);
    await changeVehicle(app, { exemptZoneIds: [] });
    expect(bills(app)).toEqual([`${PETROL} 1800`]);
  });

  test('added after a drive without one, it takes over the charges', async () => {
    const app = await enterCentre({ vehicles: [] });
    await app.act(endRequested());
    await app.act(startDrive());
    await app.act(garageReceived([{ id: PETROL, ...CLEAN_PETROL }]));
    await app.travel(centre.drive(-300, -600));
    expect(bills(app)).toEqual([`${PETROL} 1800`]);
  });

  test('corrected in the summary, the drive is priced again', async () => {
    const app = await enterCentre({ vehicles: [CLEAN_PETROL, OLD_DIESEL] });
    await app.act(endRequested());
    await app.act(driveVehicleChosen(DIESEL));
    expect(bills(app)).toEqual([`${DIESEL} 1800`, `${DIESEL} 1250`]);
    expect(app.dues()[0].remindAt).toBe(app.clock.now() + 10 * MINUTE_MS);
  });

  test("changed, it leaves an earlier drive's possible charge alone", async () => {
    const app = await startDriving({ vehicles: [CLEAN_PETROL, OLD_DIESEL] });
    const rough = fix => ({ ...fix, accuracyM: 25 });
    await app.travel(centre.drive(300, -40).map(rough));
    await app.act(endRequested());
    await app.travel(centre.stand(300, 1));
    await app.act(startDrive());
    await app.travel(centre.drive(300, -300));
    await app.act(driveVehicleChosen(DIESEL));
    expect(bills(app)).toContain(`${PETROL} 1800`);
  });

  test.each([
    [400, /^Birmingham Clean Air Zone in 400 metres.*eight pounds/i],
    [-300, /^You are in the Birmingham.*eight pounds/i],
  ])('changed to one that pays at %i m, it is warned', async (at, said) => {
    const app = await startDriving({ vehicles: [CLEAN_PETROL, OLD_DIESEL] });
    await app.travel(birmingham.drive(900, at));
    await app.act(driveVehicleChosen(DIESEL));
    await app.travel(birmingham.drive(at - 10, at - 100));
    expect(app.spoken()).toEqual([expect.stringMatching(said)]);
  });
});

test.each([
  ['set up after the drive does not cover it', false, 0, false],
  ['ticked by mistake leaves the charge to pay', true, 1, false],
  ['cancelled next week does not make it overdue', true, 7, true],
])('Auto Pay %s', async (_, autoPay, daysLater, isAutoPaid) => {
  const app = await enterCentre({ vehicles: [{ ...CLEAN_PETROL, autoPay }] });
  await app.act(endRequested());
  app.clock.advance(daysLater * DAY_MS);
  await changeVehicle(app, { autoPay: !autoPay });
  expect(app.dues()).toMatchObject([{ bill: { isAutoPaid } }]);
});

test('a zone removed in mid-drive keeps its charge, and the rest still warn', async () => {
  let table = sampleZoneTable();
  const serve = ({ url }) => url === '/zones' && { data: table };
  const app = await startDriving({ serve });
  await app.travel(centre.drive(1500, 900));
  const zones = table.zones.filter(({ id }) => id !== 'london-ulez');
  table = { ...table, version: table.version + 1, zones };
  await app.act(refreshZoneTable());
  await app.travel(centre.drive(890, -300));
  expect(app.spoken()).toHaveLength(3);
  expect(bills(app)).toEqual([`${DIESEL} 1800`, `${DIESEL} 1250`]);
});

describe('the phone', () => {
  const titles = (app, list) => app.phone.state()[list].map(n => n.title);

  test('with a full disk still warns and reminds', async () => {
    const app = await startDriving({ vehicles: [CLEAN_PETROL] });
    app.device.storage.setMany = () => Promise.reject(new Error('Full'));
    await app.travel(centre.drive(900, -300));
    expect(app.spoken()).toHaveLength(2);
    expect(titles(app, 'scheduled').join()).toContain('Remember to pay');
  });

  test('says so when it has stopped the app in mid-drive', async () => {
    const app = await startDriving({ vehicles: [CLEAN_PETROL] });
    await app.travel(centre.stand(3000, 10 * 60));
    expect(titles(app, 'shown')).toEqual([]);
    app.clock.advance(3 * MINUTE_MS);
    app.device.notifier.fireDue();
    expect(titles(app, 'shown')).toEqual(['Zone warnings have stopped']);
  });

  test('does not claim to be watching with location withdrawn', async () => {
    const app = await startDriving({ vehicles: [CLEAN_PETROL] });
    app.phone.setPermission('location', 'blocked');
    await app.travel(centre.drive(3000, 2000));
    expect(app.phone.state().ongoing).toMatch(/^No GPS signal/);
    app.phone.setPermission('location', 'granted');
    await settle();
    await app.travel(centre.drive(1990, 400));
    expect(app.phone.state().ongoing).toMatch(/^Watching/);
    expect(app.spoken().at(-1)).toMatch(/^Congestion Charge zone in/);
  });

  test("keeps none of a drive's warnings once it has ended", async () => {
    const app = await startDriving({ vehicles: [CLEAN_PETROL] });
    app.phone.setActive(false);
    await app.travel(centre.drive(900, 300));
    const cancel = jest.spyOn(app.device.notifier, 'cancel');
    const { shown } = app.phone.state();
    await app.act(app.phone.pressStop);
    expect(cancel.mock.calls.flat()).toEqual(
      expect.arrayContaining(shown.map(({ id }) => id)),
    );
    expect(titles(app, 'scheduled')).toEqual([]);
  });
});
