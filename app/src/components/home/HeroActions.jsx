import { StyleSheet } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import DriveShortcut from '../drive/DriveShortcut';
import Column from '../layout/Column';
import Row from '../layout/Row';
import HeroShortcut from './HeroShortcut';
import ZoneStanding from './ZoneStanding';

const ZONES = {
  route: 'ZoneDirectory',
  label: 'Zones',
  icon: 'map-marker-radius',
};
const PARKING = { route: 'Parking', label: 'Parking', icon: 'parking' };
const FUEL = { route: 'Fuel', label: 'Fuel', icon: 'gas-station' };

const Shelf = ({ shortcuts, children }) => (
  <Row gap="sm" style={styles.shelf}>
    {children && <Column fill>{children}</Column>}
    {shortcuts.map(shortcut => (
      <HeroShortcut
        key={shortcut.route}
        style={!children && styles.fill}
        {...shortcut}
      />
    ))}
  </Row>
);

/** The way into a drive, with the shortcuts beside it where they fit. */
export default function HeroActions() {
  return useIsCramped() ? (
    <Column gap="sm">
      <ZoneStanding />
      <DriveShortcut />
      <Shelf shortcuts={[ZONES, PARKING, FUEL]} />
    </Column>
  ) : (
    <Column gap="sm">
      <Shelf shortcuts={[ZONES]}>
        <ZoneStanding />
      </Shelf>
      <Shelf shortcuts={[PARKING, FUEL]}>
        <DriveShortcut />
      </Shelf>
    </Column>
  );
}

const styles = StyleSheet.create({
  shelf: { alignItems: 'stretch' },
  fill: { flex: 1 },
});
