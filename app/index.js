// uuid needs this before anything else loads.
import 'react-native-get-random-values';
import { API_URL } from '@env';
import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { name } from './app.json';
import { phoneDevice } from './device/phoneDevice';
import { startRuntime } from './src/startRuntime';
import ZoneAhead from './src/ZoneAhead';
// Metro loads other imports on first use, but these handlers must exist even
// when Android runs the app with no screen.
import './device/notifications';
import './device/foregroundService';

let runtime;

const PhoneRoot = () => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <ZoneAhead runtime={runtime} />
  </SafeAreaProvider>
);

// Android also runs this file to deliver a reminder, when a drive could not
// resume. So the runtime starts with the first screen, and then outlives it.
AppRegistry.registerComponent(name, () => {
  runtime ??= startRuntime({
    device: phoneDevice,
    settings: { apiUrl: API_URL },
    clock: { now: () => Date.now() },
  });
  return PhoneRoot;
});
