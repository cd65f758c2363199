import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { createSimulatedCar } from '../../phone/simulatedCar.js';
import { createSimulatedPhone } from '../../phone/simulatedPhone.js';
import { createShiftableClock } from '../../shiftableClock.js';
import { setTextScale } from '../largeText';
import BrowserMap from '../map/BrowserMap';
import BrowserDatePicker from './BrowserDatePicker';
import BrowserWebPage from './BrowserWebPage';

// A reload stands for the app being killed, which the phone's own state outlives.
const KEPT_KEY = 'simulated-phone';

const IN_CAMDEN_TOWN = {
  position: { lat: 51.539, lng: -0.1426 },
  hasGps: true,
};

/** The simulated phone, on the browser's storage and the backend's clock. */
export async function createBrowserPhone() {
  const { data } = await axios.get('/control/clock');
  const clock = createShiftableClock(data.now);
  const phone = createSimulatedPhone({
    clock,
    storage: createAsyncStorage('zoneahead'),
    transport: axios.getAdapter('xhr'),
    initial: JSON.parse(localStorage.getItem(KEPT_KEY)) ?? IN_CAMDEN_TOWN,
  });
  phone.subscribe(({ permissions, answers, position, isOnline, hasGps }) =>
    localStorage.setItem(
      KEPT_KEY,
      JSON.stringify({ permissions, answers, position, isOnline, hasGps }),
    ),
  );
  setInterval(phone.tick, 1000);
  addEventListener('online', () => phone.setOnline(true));
  addEventListener('offline', () => phone.setOnline(false));

  Object.assign(phone.device, {
    DatePicker: BrowserDatePicker,
    MapCanvas: BrowserMap,
    WebPage: BrowserWebPage,
  });
  return {
    ...phone,
    setTextScale,
    car: createSimulatedCar(phone),
    /** Sets the phone's clock and the backend's together. */
    async setClock(now) {
      await axios.put('/control/clock', { now });
      clock.set(now);
      phone.tick();
    },
  };
}
