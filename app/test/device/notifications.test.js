import { DeviceEventEmitter, Linking } from 'react-native';
import { isAndroid, pass, setAppState, shade } from './native/modules';
import { links } from '../../device/links';
import { notifier } from '../../device/notifier';

const NOTICE = {
  id: 'notice',
  title: 'Congestion Charge in 500 m',
  body: '£18 today',
  link: 'zoneahead://map',
};

async function show(changes) {
  await notifier.show({ ...NOTICE, ...changes });
  const shown = shade.showing.get(NOTICE.id);
  return {
    ...shown,
    manner: shown.ios ?? shade.channels[shown.android.channelId],
  };
}

afterEach(async () => {
  await notifier.cancel(NOTICE.id);
  setAppState('active');
  await pass(60);
});

describe('the notifier', () => {
  test('an urgent notice interrupts, with a sound, every time', async () => {
    const { manner, android } = await show({ isUrgent: true });
    expect(manner).toMatchObject({
      sound: 'default',
      ...(isAndroid
        ? { importance: 4 }
        : { interruptionLevel: 'timeSensitive' }),
    });
    expect(android?.onlyAlertOnce).toBeFalsy();
  });

  test('a silent notice is only listed', async () => {
    const { manner } = await show({ isSilent: true, link: undefined });
    expect(manner.sound).toBeUndefined();
    expect(manner).toMatchObject(
      isAndroid ? { importance: 2 } : { interruptionLevel: 'passive' },
    );
  });

  test("a nickname stays text in Android's HTML", async () => {
    const { title } = await show({ title: '<Mum & Dad>' });
    expect(title).toBe(isAndroid ? '&lt;Mum &amp; Dad&gt;' : '<Mum & Dad>');
  });

  test('a reminder waits for its time, or shows at once if that has just gone', async () => {
    const fireAt = Date.now() + 60_000;
    await notifier.schedule({ ...NOTICE, fireAt });
    expect(shade.waiting.get(NOTICE.id).trigger.timestamp).toBe(fireAt);
    expect(shade.showing.size).toBe(0);
    await notifier.schedule({ ...NOTICE, fireAt: Date.now() });
    expect(shade.showing.size).toBe(1);
  });

  test('a cancel never overtakes what it cancels', async () => {
    await Promise.all([
      notifier.schedule({ ...NOTICE, fireAt: Date.now() + 60_000 }),
      notifier.show(NOTICE),
      notifier.cancel(NOTICE.id),
    ]);
    expect([shade.waiting.size, shade.showing.size]).toEqual([0, 0]);
  });
});

describe('links', () => {
  test.each(['active', 'background'])(
    'a tap arrives once while %s',
    async state => {
      const heard = jest.fn();
      const stop = links.subscribe(heard);
      await show();
      setAppState(state);
      shade.tap(NOTICE.id);
      await pass(10);
      stop();
      expect(heard.mock.calls).toEqual([[NOTICE.link]]);
      expect(await links.initial()).toBeNull();
    },
  );

  test('the tap that launches the app arrives once, though reported twice', async () => {
    await show();
    shade.tap(NOTICE.id);
    expect(await links.initial()).toBe(NOTICE.link);
    const heard = jest.fn();
    const stop = links.subscribe(heard);
    shade.tap(NOTICE.id);
    stop();
    expect(heard).not.toHaveBeenCalled();
  });

  test('an address arrives at launch and later', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('zoneahead://garage');
    expect(await links.initial()).toBe('zoneahead://garage');
    const heard = jest.fn();
    const stop = links.subscribe(heard);
    DeviceEventEmitter.emit('url', { url: 'zoneahead://plan' });
    stop();
    DeviceEventEmitter.emit('url', { url: 'zoneahead://map' });
    expect(heard.mock.calls).toEqual([['zoneahead://plan']]);
  });

  test('only https opens', async () => {
    await links.open('https://pay.example');
    await expect(links.open('http://pay.example')).rejects.toThrow('https');
    expect(Linking.openURL.mock.calls).toEqual([['https://pay.example']]);
  });
});
