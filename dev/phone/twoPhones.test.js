// The app's real runtime against the real server, with two phones on one account.
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { addDays } from '@zoneahead/core/time/calendar';
import {
  addToGarage,
  changeVehicle,
  discardVehicle,
  refreshGarage,
  selectGarage,
} from '../../app/src/store/slices/garage.js';
import { selectPendingWrites } from '../../app/src/store/slices/outbox.js';
import { changeProfile } from '../../app/src/store/slices/profile.js';
import { signInWithPassword } from '../../app/src/store/slices/session.js';
import { launchApp, settle } from '../../app/test/testRuntime.js';
import { useTestServer } from '../../server/test/testServer.js';
import { OLD_DIESEL } from '../samples/vehicles.js';

jest.mock('react-native-toast-message', () => ({ show() {}, hide() {} }));

const server = useTestServer();
const inFlight = new Set();
let api, phones;

async function relay({ method, url, params, headers, data }) {
  const caller = server.anonymous();
  const request = caller[method](url).query(params ?? {});
  const sending = Promise.resolve(request.set(headers.toJSON()).send(data));
  inFlight.add(sending);
  const { status, body } = await sending;
  inFlight.delete(sending);
  return { status, data: body };
}

async function untilQuiet() {
  do {
    await Promise.all(inFlight);
    await settle();
  } while (inFlight.size);
}

/** `signal` is good, none, or one-way, which loses every reply. */
async function signInOnPhone(form) {
  const phone = { signal: 'good' };
  const app = await launchApp({
    async serve(request) {
      const { signal } = phone;
      const answer = signal !== 'none' && (await relay(request));
      return signal === 'good' && answer;
    },
  });
  await app.dispatch(signInWithPassword(form));
  await untilQuiet();
  return Object.assign(phone, app, {
    garage: () => selectGarage(app.getState()),
  });
}

beforeEach(async () => {
  const driver = await server.signUp();
  const form = { email: driver.user.email, password: driver.password };
  ({ api } = driver);
  phones = [await signInOnPhone(form), await signInOnPhone(form)];
});
afterEach(() => {
  phones.forEach(phone => phone.kill());
  return untilQuiet();
});

test("a repeated write's old reply does not bring back an old date", async () => {
  const [mine, other] = phones;
  await mine.dispatch(
    addToGarage({ ...OLD_DIESEL, insuranceExpiry: '2027-01-02' }),
  );
  const [vehicle] = mine.garage();
  mine.signal = 'one-way';
  await mine.dispatch(changeVehicle(vehicle, { nickname: 'Older' }));
  const later = { nickname: 'Newer', insuranceExpiry: '2028-01-02' };
  await other.dispatch(changeVehicle(vehicle, later));

  mine.signal = 'good';
  await mine.dispatch(refreshGarage());
  const seen = new Set();
  mine.subscribe(() => seen.add(mine.garage()[0].insuranceExpiry));
  await mine.courier.deliver();
  await untilQuiet();
  expect(seen).not.toContain('2027-01-02');
  expect(mine.garage()).toMatchObject([later]);
});

test('a repeated add does not leave a vehicle that was deleted since', async () => {
  const [mine, other] = phones;
  mine.signal = 'one-way';
  await mine.dispatch(addToGarage(OLD_DIESEL));
  await other.dispatch(discardVehicle(mine.garage()[0]));
  mine.signal = 'good';
  await mine.courier.deliver();
  await untilQuiet();
  expect(mine.garage()).toEqual([]);
});

test('"Already in your garage" brings the vehicle that the other phone added', async () => {
  const [mine, other] = phones;
  const id = await other.dispatch(addToGarage(OLD_DIESEL));
  await expect(mine.dispatch(addToGarage(OLD_DIESEL))).rejects.toThrow(
    'Already in your garage',
  );
  await untilQuiet();
  expect(mine.garage()).toMatchObject([{ id }]);
});

test.each([1, 2, 3, 4])(
  "after edits on patchy signal, both phones hold the server's vehicles and reminders (seed %i)",
  async seed => {
    const dice = xoroshiro128plus(seed);
    const roll = sides => unsafeUniformIntDistribution(0, sides - 1, dice);
    const oneOf = list => list[roll(list.length)];
    await phones[0].dispatch(
      addToGarage({ ...OLD_DIESEL, insuranceExpiry: '2028-02-29' }),
    );
    for (let step = 0; step < 60; step += 1) {
      const phone = oneOf(phones);
      phone.signal = oneOf(['good', 'none', 'none', 'one-way']);
      const registration = `CAR${roll(4)}`;
      const insuranceExpiry = addDays('2027-01-01', roll(450));
      const held = phone.garage().find(v => v.registration === registration);
      const write = held
        ? oneOf([
            changeVehicle(held, { insuranceExpiry }),
            changeProfile({ insuranceLeadDays: [oneOf([30, 14, 7])] }),
            discardVehicle(held),
          ])
        : addToGarage({ ...OLD_DIESEL, registration, insuranceExpiry });
      await phone.dispatch(write).catch(fault => {
        if (fault.kind !== 'refused') throw fault;
      });
      await untilQuiet();
    }
    for (const phone of [...phones, phones[0]]) {
      phone.signal = 'good';
      phone.phone.setActive(true);
      await untilQuiet();
    }

    const { vehicles } = (await api.get('/vehicles')).body;
    const times = [];
    for (const { id } of vehicles) {
      const { reminders } = (await api.get(`/vehicles/${id}/reminders`)).body;
      const ahead = reminders.filter(({ state }) => state === 'scheduled');
      times.push(...ahead.map(({ fireAt }) => Date.parse(fireAt)));
    }
    expect(times).not.toEqual([]);
    for (const { garage, getState, phone } of phones) {
      expect(selectPendingWrites(getState())).toEqual([]);
      expect(garage()).toEqual(vehicles);
      const scheduled = phone.state().scheduled.map(({ fireAt }) => fireAt);
      expect(scheduled.sort()).toEqual(times.sort());
    }
  },
);
