import { useDeviceAccess } from '../../hooks/useDeviceAccess';
import { useZoneDownload } from '../../hooks/useZones';
import ActionButton from '../common/ActionButton';
import MenuRow from '../common/MenuRow';
import Pill from '../common/Pill';
import RowGroup from '../common/RowGroup';
import Column from '../layout/Column';
import Sheet from '../layout/Sheet';

const CHECKS = {
  location: {
    icon: 'crosshairs-gps',
    title: 'Precise location',
    risk: "Without it, we can't tell which side of a boundary you are on.",
  },
  notifications: {
    icon: 'bell-ring',
    title: 'Notifications',
    risk: 'Without them, no warning shows over your satnav or lock screen.',
  },
  zones: {
    icon: 'map-marker-radius',
    title: 'Zone map',
    risk: 'It downloads once, and then works with no signal.',
  },
};

export default function ReadinessSheet({ readiness, onStart, onClose }) {
  const access = useDeviceAccess();
  const download = useZoneDownload();

  function fixFor(name) {
    if (name === 'zones') {
      return {
        label: 'Download',
        isBusy: download.isBusy,
        onPress: download.run,
      };
    }
    return {
      label: access[name] === 'blocked' ? 'Settings' : 'Allow',
      onPress: () => access.obtain(name),
    };
  }

  return (
    <Sheet title="Before you set off" onClose={onClose}>
      <RowGroup>
        {Object.entries(CHECKS).map(([name, { icon, title, risk }]) => (
          <MenuRow
            key={name}
            role="group"
            aria-label={title}
            icon={icon}
            tone={readiness[name] ? 'good' : 'caution'}
            title={title}
            detail={!readiness[name] && risk}
            trailing={
              <Column>
                {readiness[name] ? (
                  <Pill label="Ready" icon="check" tone="good" />
                ) : (
                  <ActionButton scale="small" {...fixFor(name)} />
                )}
              </Column>
            }
          />
        ))}
      </RowGroup>
      <ActionButton
        label={
          readiness.notifications
            ? 'Start drive'
            : 'Start without notifications'
        }
        look={readiness.notifications ? 'main' : 'tonal'}
        scale="drive"
        disabled={!readiness.location || !readiness.zones}
        onPress={onStart}
      />
    </Sheet>
  );
}
