import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../config/tokens';
import { useDrive } from '../../hooks/useDrive';
import ActionButton from '../common/ActionButton';
import DriveHealth from './DriveHealth';

/** A drive outlives an expired sign-in, so it is shown, and can be ended, there. */
export default function DriveStrip() {
  const { bottom } = useSafeAreaInsets();
  const { isDriving, end } = useDrive();
  return (
    isDriving && (
      <View>
        <DriveHealth />
        <View style={{ padding: space.sm, paddingBottom: bottom + space.sm }}>
          <ActionButton
            label="End drive"
            icon="stop"
            look="tonal"
            scale="drive"
            onPress={end}
          />
        </View>
      </View>
    )
  );
}
