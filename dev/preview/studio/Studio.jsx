import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import DevPanel from './DevPanel';
import LockScreen from './LockScreen';
import './panel.css';
import './phone.css';
import StatusIsland from './StatusIsland';
import { StudioContext } from './studioHooks';

const ROOM_FOR_PANEL = 820;
const FRAMED = { top: 44, bottom: 16, left: 0, right: 0 };
const BARE = { top: 0, bottom: 0, left: 0, right: 0 };

/** The app in a phone frame beside the dev panel, or alone in a narrow window. */
export default function Studio({ phone, store, children }) {
  const isWide = useWindowDimensions().width >= ROOM_FOR_PANEL;
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  return (
    <StudioContext value={useMemo(() => ({ phone, store }), [phone, store])}>
      <div className={isWide ? 'studio wide' : 'studio'}>
        <main className="phone">
          <SafeAreaProvider>
            <SafeAreaInsetsContext value={isWide ? FRAMED : BARE}>
              {children}
            </SafeAreaInsetsContext>
          </SafeAreaProvider>
          <LockScreen />
          {isWide && <StatusIsland />}
        </main>
        {(isWide || isDrawerOpen) && <DevPanel />}
        {!isWide && import.meta.env.DEV && (
          <button
            className="drawer-tab"
            onClick={() => setIsDrawerOpen(!isDrawerOpen)}
          >
            {isDrawerOpen ? 'App' : 'Dev'}
          </button>
        )}
      </div>
    </StudioContext>
  );
}
