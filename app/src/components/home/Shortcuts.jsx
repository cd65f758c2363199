import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { space } from '../../config/tokens';
import IconTile from '../common/IconTile';
import Panel from '../common/Panel';
import Words from '../common/Words';
import Row from '../layout/Row';

const SHORTCUTS = [
  { route: 'ZoneDirectory', label: 'Zones', icon: 'map-marker-radius' },
  { route: 'Parking', label: 'Parking', icon: 'parking' },
  { route: 'Fuel', label: 'Fuel', icon: 'gas-station' },
];

export default function Shortcuts() {
  const navigation = useNavigation();
  return (
    <Row>
      {SHORTCUTS.map(({ route, label, icon }) => (
        <Panel
          key={route}
          style={styles.tile}
          onPress={() => navigation.navigate(route)}
        >
          <IconTile icon={icon} size={40} />
          <Words centred kind="strong" maxFontSizeMultiplier={1.4}>
            {label}
          </Words>
        </Panel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
});
