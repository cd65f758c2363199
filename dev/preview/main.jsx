import { createRoot } from 'react-dom/client';
import { startRuntime } from '../../app/src/startRuntime';
import ZoneAhead from '../../app/src/ZoneAhead';
import { prepareBrowser } from './browserSupport';
import { createBrowserPhone } from './device/browserPhone';
import Studio from './studio/Studio';

const [phone] = await Promise.all([createBrowserPhone(), prepareBrowser()]);
const runtime = startRuntime({
  device: phone.device,
  clock: phone.clock,
  settings: { apiUrl: '/api' },
});

// Browser tests steer the phone through this.
window.phone = phone;

createRoot(document.getElementById('root')).render(
  <Studio phone={phone} store={runtime.store}>
    <ZoneAhead runtime={runtime} />
  </Studio>,
);
