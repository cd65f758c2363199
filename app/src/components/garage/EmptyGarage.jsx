import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { space } from '../../config/tokens';
import { useGarageLoad } from '../../hooks/useGarageLoad';
import ActionButton from '../common/ActionButton';
import FaultState from '../common/FaultState';
import GhostCards from '../common/GhostCards';
import Panel from '../common/Panel';
import Words from '../common/Words';
import Column from '../layout/Column';
import CarDrawing from './CarDrawing';

/** Stands where vehicles would: loading, failed, or an invitation to add one. */
export default function EmptyGarage({ title, children }) {
  const navigation = useNavigation();
  const { isLoaded, fault, retry } = useGarageLoad();
  if (fault) {
    return (
      <FaultState
        fault={fault}
        offlineHint="Connect once to fetch your garage. After that it works offline."
        onRetry={retry}
      />
    );
  }
  if (!isLoaded) return <GhostCards count={2} label="Loading your garage" />;
  return (
    <Column>
      <Panel style={styles.invitation}>
        <CarDrawing />
        <Words centred kind="heading" role="heading" aria-level={2}>
          {title}
        </Words>
        <Words centred muted>
          Type a registration to see what it pays in each zone and when its MOT
          is due.
        </Words>
        <ActionButton
          label="Add a vehicle"
          icon="plus"
          style={styles.button}
          onPress={() => navigation.navigate('AddVehicle')}
        />
      </Panel>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  invitation: { alignItems: 'center', gap: space.sm, paddingTop: space.xs },
  button: { alignSelf: 'stretch', marginTop: space.sm },
});
