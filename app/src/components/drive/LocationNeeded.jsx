import { useNavigation } from '@react-navigation/native';
import { useDeviceAccess } from '../../hooks/useDeviceAccess';
import { useDrive } from '../../hooks/useDrive';
import ActionButton from '../common/ActionButton';
import StateMessage from '../common/StateMessage';
import Page from '../layout/Page';

export default function LocationNeeded() {
  const navigation = useNavigation();
  const { location, ask, openSettings } = useDeviceAccess();
  const { isDriving, end } = useDrive();
  const canAsk = location === 'undecided';
  return (
    <Page title="Map">
      <StateMessage
        icon="map-marker-off"
        tone={isDriving ? 'danger' : 'caution'}
        title={
          isDriving ? 'Warnings have stopped' : 'Warnings need your location'
        }
        message="ZoneAhead compares your position with the zones on this phone, so it needs location permission. Where you drive never leaves the phone."
        action={
          canAsk && {
            label: 'Allow location',
            icon: 'crosshairs-gps',
            onPress: () => ask('location'),
          }
        }
      >
        <ActionButton
          label="Open Settings"
          icon="cog"
          look={canAsk ? 'tonal' : 'main'}
          onPress={openSettings}
        />
        {isDriving ? (
          <ActionButton label="End drive" look="plain" onPress={end} />
        ) : (
          <ActionButton
            label="Plan a trip without it"
            look="plain"
            onPress={() => navigation.navigate('Plan')}
          />
        )}
      </StateMessage>
    </Page>
  );
}
