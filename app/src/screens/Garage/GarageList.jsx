import { StyleSheet } from 'react-native';
import { REMINDER_CLOCK } from '@zoneahead/core/vehicles/reminders';
import ActionButton from '../../components/common/ActionButton';
import MenuRow from '../../components/common/MenuRow';
import RowGroup from '../../components/common/RowGroup';
import SyncNotices from '../../components/common/SyncNotices';
import ChosenVehicleField from '../../components/garage/ChosenVehicleField';
import EmptyGarage from '../../components/garage/EmptyGarage';
import GarageRow from '../../components/garage/GarageRow';
import VehicleFeed from '../../components/garage/VehicleFeed';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import { space } from '../../config/tokens';
import { useGarage } from '../../hooks/useGarage';

const FIRST_VISIT = (
  <EmptyGarage title="Add your first vehicle">
    <RowGroup>
      <MenuRow
        icon="map-marker-alert"
        title="Warnings with your price"
        detail="Charges depend on what you drive"
      />
      <MenuRow
        icon="bell-ring"
        title="MOT and insurance reminders"
        detail={`In good time, at ${REMINDER_CLOCK}`}
      />
      <MenuRow
        icon="clipboard-text-clock"
        title="Its whole MOT history"
        detail="Advisories, mileage and recalls"
      />
    </RowGroup>
  </EmptyGarage>
);

export default function GarageList({ navigation }) {
  const { vehicles } = useGarage();
  return (
    <Page
      fixed
      title="Garage"
      trailing={
        vehicles.length > 0 && (
          <ActionButton
            label="Add"
            aria-label="Add a vehicle"
            icon="plus"
            scale="small"
            onPress={() => navigation.navigate('AddVehicle')}
          />
        )
      }
    >
      <VehicleFeed
        data={vehicles}
        keyExtractor={vehicle => vehicle.id}
        renderCard={vehicle => <GarageRow vehicle={vehicle} />}
        empty={FIRST_VISIT}
        ListHeaderComponent={
          <Column style={styles.header}>
            <SyncNotices />
            <ChosenVehicleField />
          </Column>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
});
