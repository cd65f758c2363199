import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { space } from '../../config/tokens';
import ActionButton from '../common/ActionButton';
import Row from '../layout/Row';

/** Start drive, with a lesser action `aside` it. */
export default function TripActions({ tripId, aside, beforeDrive, disabled }) {
  const navigation = useNavigation();
  function startDrive() {
    beforeDrive?.();
    navigation.popTo('Tabs', {
      screen: 'Map',
      params: { startTripId: tripId },
    });
  }
  return (
    <Row wrap gap="sm">
      <ActionButton
        look="tonal"
        disabled={disabled}
        style={styles.aside}
        {...aside}
      />
      <ActionButton
        label="Start drive"
        icon="navigation-variant"
        disabled={disabled}
        style={styles.main}
        onPress={startDrive}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  aside: { flexGrow: 1, paddingHorizontal: space.md },
  main: { flexGrow: 2, paddingHorizontal: space.md },
});
