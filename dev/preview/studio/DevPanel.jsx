import { useState, useSyncExternalStore } from 'react';
import { selectIsSignedIn } from '../../../app/src/store/slices/session';
import { toastProblem } from '../../../app/src/utils/toasts';
import ActivityLog from './ActivityLog';
import DriveControls from './DriveControls';
import Inbox from './Inbox';
import PhoneControls from './PhoneControls';
import ServiceControls from './ServiceControls';
import { signInAsTestDriver } from './shortcuts';
import { useStudio } from './studioHooks';

const TABS = {
  Drive: (
    <>
      <DriveControls />
      <PhoneControls />
    </>
  ),
  Inbox: <Inbox />,
  Services: <ServiceControls />,
};

export default function DevPanel() {
  const { store } = useStudio();
  const [tab, setTab] = useState('Drive');
  const isSignedIn = useSyncExternalStore(store.subscribe, () =>
    selectIsSignedIn(store.getState()),
  );
  const signIn = () =>
    signInAsTestDriver(store).catch(fault => toastProblem(fault.message));

  return (
    <aside className="panel" aria-label="Dev panel">
      <header>
        <h1>ZoneAhead preview</h1>
        {!isSignedIn && <button onClick={signIn}>Use the test login</button>}
        <div className="segments">
          {Object.keys(TABS).map(name => (
            <button
              key={name}
              aria-pressed={name === tab}
              onClick={() => setTab(name)}
            >
              {name}
            </button>
          ))}
        </div>
      </header>
      <div className="controls">{TABS[tab]}</div>
      <ActivityLog />
    </aside>
  );
}
