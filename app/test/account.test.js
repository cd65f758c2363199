import { OLD_DIESEL } from '../../dev/samples/vehicles';
import { damageDismissed, selectHasDamage } from '../src/store/slices/damage';
import { addToGarage, selectGarage } from '../src/store/slices/garage';
import {
  askInOnboarding,
  selectOnboardingStep,
} from '../src/store/slices/onboarding';
import {
  changeProfile,
  confirmEmail,
  selectProfile,
} from '../src/store/slices/profile';
import {
  deleteAccount,
  openStoredData,
  selectSession,
  signOut,
} from '../src/store/slices/session';
import { launchApp, settle } from './testRuntime';

const DELETED = { status: 401, data: { code: 'account-deleted' } };

let app;
let answers;
afterEach(() => app.kill());

/** Signs in to a server that gives `answers['method /url']`, or no answer. */
async function signIn(options) {
  answers = {};
  app = await launchApp({
    serve: request => answers[`${request.method} ${request.url}`]?.(request),
    ...options,
  });
  await app.signIn('first');
}

const profile = () => selectProfile(app.getState());

async function resume() {
  app.phone.setActive(true);
  await settle();
}

describe('the profile', () => {
  beforeEach(() => signIn());

  test('shows an unsent change over what the server says', async () => {
    const renamed = { ...profile(), name: 'Renamed Elsewhere' };
    await app.dispatch(changeProfile({ alertDistanceM: 900 }));
    answers['get /me'] = () => ({ data: renamed });
    await resume();
    expect(profile()).toEqual({ ...renamed, alertDistanceM: 900 });
  });

  test('drops a change that the server refuses', async () => {
    answers['patch /me'] = () => ({ status: 400, data: { code: 'invalid' } });
    await expect(
      app.dispatch(changeProfile({ alertDistanceM: 1 })),
    ).rejects.toMatchObject({ kind: 'refused' });
    expect(profile().alertDistanceM).toBe(500);
  });

  test('is not set back by a slow refresh', async () => {
    const before = profile();
    let answerRefresh;
    answers['get /me'] = () =>
      new Promise(resolve => (answerRefresh = resolve));
    answers['post /me/email/confirm'] = () => ({
      data: { ...before, email: 'new@example.com' },
    });
    await resume();
    await app.dispatch(confirmEmail({ token: 'from-the-link' }));
    answerRefresh({ data: before });
    await settle();
    expect(profile().email).toBe('new@example.com');
  });

  test("gains the Notifier's push token, once", async () => {
    let stored = profile();
    answers['get /me'] = () => ({ data: stored });
    answers['patch /me'] = jest.fn(({ data }) => {
      stored = { ...stored, ...data };
      return { data };
    });
    await resume();
    app.device.notifier.registerToken = async () => 'this-phone';
    await resume();
    await resume();
    expect(profile().pushToken).toBe('this-phone');
    expect(answers['patch /me']).toHaveBeenCalledTimes(1);
  });
});

describe('a deleted account', () => {
  const diskText = () => JSON.stringify([...app.disk]);

  beforeEach(async () => {
    await signIn();
    await app.dispatch(signOut());
    await app.signIn('leaver');
    await app.dispatch(
      addToGarage({ ...OLD_DIESEL, insuranceExpiry: '2027-06-01' }),
    );
    await settle();
    expect(app.phone.state().scheduled).not.toEqual([]);
  });

  async function expectErased() {
    await settle();
    expect(selectSession(app.getState()).status).toBe('signed-out');
    expect(app.phone.state().scheduled).toEqual([]);
    expect(diskText()).not.toMatch(/leaver|LD12DSL|2027-06-01/);
    expect(diskText()).toContain('first@example.com');
  }

  test("leaves the phone, and takes no other driver's data", async () => {
    answers['post /me/delete'] = () => ({ status: 204 });
    await app.dispatch(deleteAccount({}));
    await expectErased();
  });

  test.each([
    ['storage', 'removeMany'],
    ['keychain', 'clear'],
    ['notifier', 'cancel'],
  ])('leaves the phone though the app dies at %s.%s', async (part, call) => {
    answers['post /me/delete'] = () => ({ status: 204 });
    const spy = jest.spyOn(app.device[part], call);
    spy.mockReturnValue(new Promise(() => {}));
    app.dispatch(deleteAccount({}));
    await settle();
    app.kill();
    const { scheduled } = app.phone.state();
    app = await launchApp({
      disk: app.disk,
      serve: () => DELETED,
      prepare: ({ notifier }) => scheduled.forEach(notifier.schedule),
    });
    await expectErased();
  });

  test('leaves the phone at its next sync, if the reply was lost', async () => {
    await expect(app.dispatch(deleteAccount({}))).rejects.toMatchObject({
      kind: 'offline',
    });
    expect(diskText()).toContain('LD12DSL');
    answers['get /me'] = answers['post /auth/refresh'] = () => DELETED;
    await resume();
    await expectErased();
  });
});

describe('a permission step', () => {
  const step = () => selectOnboardingStep(app.getState());

  test('ends when a first refusal leaves the permission undecided', async () => {
    const undecided = { location: 'undecided', notifications: 'undecided' };
    await signIn({ permissions: undecided });
    app.phone.update({ answers: undecided });
    expect(step()).toBe('location');
    await app.dispatch(askInOnboarding('location'));
    expect(step()).toBe('notifications');
  });

  test('does not come back when "allow once" lapses', async () => {
    await signIn();
    app.phone.setPermission('location', 'undecided');
    await settle();
    expect(step()).toBeUndefined();
  });
});

test('data in a newer format is neither opened nor written over', async () => {
  await signIn();
  app.kill();
  const key = 'zoneahead/first/profile';
  const { format, data } = JSON.parse(app.disk.get(key));
  const newer = JSON.stringify({ format: format + 1, data });
  app = await launchApp({ disk: app.disk.set(key, newer) });
  expect(selectSession(app.getState())).toMatchObject({
    status: 'unreadable',
    problem: expect.stringContaining('Update the app'),
  });
  expect(app.disk.get(key)).toBe(newer);
});

test.each(['phone/scheduledNotices', 'first/profile'])(
  'damage to %s does not lock the driver out of the rest',
  async name => {
    await signIn();
    await app.dispatch(addToGarage(OLD_DIESEL));
    app.kill();
    app = await launchApp({ disk: app.disk.set(`zoneahead/${name}`, '{"fo') });
    expect(selectSession(app.getState()).status).not.toBe('unreadable');
    await app.signIn('first');
    expect(selectGarage(app.getState())).toMatchObject([OLD_DIESEL]);
  },
);

describe('a keychain that cannot be read', () => {
  const status = () => selectSession(app.getState()).status;
  let read;

  beforeEach(async () => {
    await signIn();
    await app.dispatch(addToGarage(OLD_DIESEL));
    app.kill();
    app = await launchApp({
      disk: app.disk,
      prepare({ keychain }) {
        read = jest.spyOn(keychain, 'read').mockRejectedValue(new Error('No'));
      },
    });
    expect(status()).toBe('unreadable');
  });

  test('opens at the next try, if the phone was only locked', async () => {
    read.mockRestore();
    await app.dispatch(openStoredData());
    expect(status()).toBe('signed-in');
  });

  test('leads to sign-in if it fails again, with nothing lost', async () => {
    await app.dispatch(openStoredData());
    expect(status()).toBe('signed-out');
    await app.signIn('first');
    expect(selectGarage(app.getState())).toMatchObject([OLD_DIESEL]);
  });
});

test('the driver is told of damaged charges until they dismiss it', async () => {
  async function reopen() {
    await settle();
    app.kill();
    app = await launchApp({ disk: app.disk });
    return selectHasDamage(app.getState());
  }
  await signIn();
  expect(await reopen()).toBe(false);
  app.disk.set('zoneahead/first/dues', '{"fo');
  expect(await reopen()).toBe(true);
  expect(await reopen()).toBe(true);
  app.dispatch(damageDismissed());
  expect(await reopen()).toBe(false);
});
