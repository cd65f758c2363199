import { DAY_MS } from '@zoneahead/core/time/units';
import { newVehicle } from '@zoneahead/core/vehicles/garage';
import { CLEAN_PETROL, OLD_DIESEL } from '../../dev/samples/vehicles';
import { selectDeadlineNotices } from '../src/store/notices/deadlineNotices';
import {
  addToGarage,
  changeVehicle,
  discardVehicle,
  garageReceived,
  refreshGarage,
  refreshMotRecord,
  selectChosenVehicle,
  selectGarage,
  selectVehicle,
} from '../src/store/slices/garage';
import { selectRefusedWrites } from '../src/store/slices/outbox';
import { changeProfile } from '../src/store/slices/profile';
import { launchApp, settle } from './testRuntime';

let app, answer;
beforeEach(async () => {
  answer = () => undefined;
  app = await launchApp({ serve: request => answer(request) });
  await app.signIn();
});
afterEach(() => app.kill());

async function act(thunk) {
  const result = await app.dispatch(thunk);
  await settle();
  return result;
}

async function add(details) {
  const id = await act(addToGarage(details));
  return selectVehicle(app.getState(), id);
}

const titles = list => app.phone.state()[list].map(notice => notice.title);

test('offline adds, edits and deletes show at once and after a restart', async () => {
  const diesel = await add(OLD_DIESEL);
  const petrol = await add(CLEAN_PETROL);
  await expect(add(OLD_DIESEL)).rejects.toThrow('Already in your garage');
  await act(changeVehicle(petrol, { nickname: 'Fi' }));
  await act(discardVehicle(diesel));
  await add(OLD_DIESEL);

  app.kill();
  app = await launchApp({ disk: app.disk });
  expect(selectGarage(app.getState())).toMatchObject([
    CLEAN_PETROL,
    OLD_DIESEL,
  ]);
  expect(selectChosenVehicle(app.getState()).nickname).toBe('Fi');
});

test('a sync replaces only the vehicles that have changed', async () => {
  const sync = async nickname => {
    const sent = [
      { ...OLD_DIESEL, id: 'diesel' },
      { ...CLEAN_PETROL, id: 'petrol', nickname },
    ];
    await act(garageReceived(sent.map(details => newVehicle(details))));
    return selectGarage(app.getState());
  };
  const before = await sync('Fi');
  expect(await sync('Fi')).toBe(before);
  const [diesel, petrol] = await sync('Fifi');
  expect(diesel).toBe(before[0]);
  expect(petrol.nickname).toBe('Fifi');
});

test('a slow sync does not undo a refresh from DVSA', async () => {
  const checked = (lastRefreshedAt, motExpiry) =>
    newVehicle({ ...OLD_DIESEL, id: 'diesel', lastRefreshedAt, motExpiry });
  const lapsed = checked('2027-01-06T10:00:00.000Z', '2027-01-10');
  const renewed = checked('2027-01-12T10:00:00.000Z', '2028-01-10');
  await act(garageReceived([lapsed]));
  let answerSync;
  answer = ({ method }) =>
    method === 'post'
      ? { data: { outcome: 'updated', vehicle: renewed } }
      : new Promise(resolve => (answerSync = resolve));
  const syncing = app.dispatch(refreshGarage());
  await act(refreshMotRecord('diesel'));
  answerSync({ data: { vehicles: [lapsed] } });
  await syncing;
  expect(selectGarage(app.getState())).toEqual([renewed]);
});

test('a queued vehicle that the server refuses leaves with its reminders', async () => {
  await add({ ...OLD_DIESEL, insuranceExpiry: '2027-06-01' });
  expect(titles('scheduled')).toHaveLength(4);
  const data = { code: 'duplicate-vehicle', message: 'Already in your garage' };
  answer = ({ method }) => method === 'post' && { status: 409, data };
  await act(() => app.courier.deliver());

  expect(selectRefusedWrites(app.getState())).toMatchObject([
    { label: 'Add LD12 DSL', reason: data.message },
  ]);
  expect(selectGarage(app.getState())).toEqual([]);
  expect(titles('scheduled')).toEqual([]);
});

test('an expired date is told once, through edits and restarts', async () => {
  const vehicle = await add({ ...OLD_DIESEL, insuranceExpiry: '2027-01-02' });
  await act(changeVehicle(vehicle, { nickname: 'Lapsed' }));
  expect(titles('shown')).toEqual(['Insurance expired, as last checked']);

  app.kill();
  app.clock.advance(DAY_MS);
  app = await launchApp({ disk: app.disk, clock: app.clock });
  expect(titles('shown')).toEqual([]);
});

test('switching reminders off and on does not tell an expiry again', async () => {
  const show = jest.spyOn(app.device.notifier, 'show');
  const vehicle = await add({ ...OLD_DIESEL, insuranceExpiry: '2027-01-02' });
  await act(changeVehicle(vehicle, { insuranceReminders: false }));
  await act(changeVehicle(vehicle, { insuranceReminders: true }));
  expect(show).toHaveBeenCalledTimes(1);
});

test('new lead days replan the notices, and other settings leave them be', async () => {
  await add({ ...OLD_DIESEL, motExpiry: '2027-06-01' });
  const before = selectDeadlineNotices(app.getState());
  await act(changeProfile({ voiceAlerts: false }));
  expect(selectDeadlineNotices(app.getState())).toBe(before);

  await act(changeProfile({ motLeadDays: [14, 0] }));
  expect(titles('scheduled').sort()).toEqual([
    'MOT due in 14 days',
    'MOT due today',
    'MOT expired, as last checked',
  ]);
});

test('a large garage schedules only the soonest 49', async () => {
  const fleet = Array.from({ length: 60 }, (_, id) =>
    newVehicle({
      ...OLD_DIESEL,
      id,
      createdAt: '2027-01-01',
      motExpiry: '2027-06-01',
    }),
  );
  await act(garageReceived(fleet));
  expect(titles('scheduled')).toEqual(Array(49).fill('MOT due in 30 days'));
});
