import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';
import CrashShield from './components/layout/CrashShield';
import ToastHost from './components/layout/ToastHost';
import { dayTheme, nightTheme } from './config/paperTheme';
import { RuntimeContext } from './hooks/useDevice';
import Entrance from './navigation/Entrance';

/** The whole interface. The entry point supplies the safe area around it. */
export default function ZoneAhead({ runtime }) {
  const isNight = useColorScheme() === 'dark';
  const theme = isNight ? nightTheme : dayTheme;
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <GestureHandlerRootView
          style={{ flex: 1, backgroundColor: theme.palette.page }}
        >
          <PaperProvider theme={theme}>
            <StatusBar barStyle={isNight ? 'light-content' : 'dark-content'} />
            <CrashShield>
              <Entrance />
            </CrashShield>
            <ToastHost />
          </PaperProvider>
        </GestureHandlerRootView>
      </Provider>
    </RuntimeContext>
  );
}
