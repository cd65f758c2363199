import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, NativeModules } from 'react-native';
import { isAndroid, pass } from './native/modules';
import DatePicker from '../../device/DatePicker';
import WebPage from '../../device/WebPage';
import { nativeViews, renderThemed, sendFrom } from './native/views';

const { RNCDatePicker, RNCTimePicker, RNCWebViewModule } = NativeModules;

describe('the date picker', () => {
  const DIALOGS = { date: RNCDatePicker, time: RNCTimePicker };

  test.each([
    ['date', '2027-01-12', new Date(2027, 6, 1, 0, 0), '2027-07-01'],
    ['time', '10:00', new Date(2025, 0, 15, 17, 5), '17:05'],
  ])(
    'gives the %s that the phone showed',
    async (mode, value, chosen, text) => {
      const [onPick, timestamp] = [jest.fn(), chosen.getTime()];
      DIALOGS[mode].open.mockResolvedValue({
        action: `${mode}SetAction`,
        timestamp,
      });
      renderThemed(<DatePicker {...{ mode, value, onPick }} title="Leave" />);
      await act(pass);
      if (!isAndroid) {
        await sendFrom(/DateTimePicker/, 'onChange', { timestamp });
        fireEvent.press(screen.getByText('Done'));
      }
      expect(onPick.mock.calls).toEqual([[text]]);
    },
  );

  test('keeps to its limits, and can be cancelled', async () => {
    const onCancel = jest.fn();
    RNCDatePicker.open.mockResolvedValue({ action: 'dismissedAction' });
    renderThemed(
      <DatePicker
        mode="date"
        value="2027-01-12"
        min="2027-01-12"
        max="2027-02-01"
        onCancel={onCancel}
      />,
    );
    await act(pass);
    const { minimumDate, maximumDate } = isAndroid
      ? RNCDatePicker.open.mock.lastCall[0]
      : nativeViews(/DateTimePicker/)[0].props;
    expect([minimumDate, maximumDate]).toEqual([
      new Date(2027, 0, 12).getTime(),
      new Date(2027, 1, 1, 23, 59).getTime(),
    ]);
    if (!isAndroid) fireEvent.press(screen.getByText('Cancel'));
    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('the web page', () => {
  const PAGE = /WebView$/;
  const BOOKING = 'https://garage.example/book';
  function open(url) {
    const heard = { onLoad: jest.fn(), onError: jest.fn() };
    renderThemed(<WebPage url={url} title="Booking" {...heard} />);
    return heard;
  }

  test('refuses to open without https', () => {
    const { onError } = open('http://garage.example/book');
    expect(nativeViews(PAGE)).toEqual([]);
    expect(onError).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['https://pay.example/card', true],
    ['http://garage.example/next', false],
    ['zoneahead://map', false],
  ])('going on to %s is allowed: %s', async (url, isAllowed) => {
    open(BOOKING);
    await sendFrom(PAGE, 'onShouldStartLoadWithRequest', {
      url,
      lockIdentifier: 1,
      isTopFrame: true,
    });
    expect(
      RNCWebViewModule.shouldStartLoadWithLockIdentifier,
    ).toHaveBeenLastCalledWith(isAllowed, 1);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  test('tells of loading and of a missing page', async () => {
    const { onLoad, onError } = open(BOOKING);
    await sendFrom(PAGE, 'onLoadingFinish', { url: BOOKING });
    expect(onLoad).toHaveBeenCalledTimes(1);
    await sendFrom(PAGE, 'onHttpError', { url: BOOKING, statusCode: 404 });
    await sendFrom(PAGE, 'onLoadingFinish', { url: BOOKING });
    expect(onError).toHaveBeenCalledTimes(1);
    expect(onLoad).toHaveBeenCalledTimes(1);
  });
});
