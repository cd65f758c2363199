import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { vehicleName } from '@zoneahead/core/vehicles/kinds';
import { usePalette } from '../../hooks/usePalette';
import Glyph from '../common/Glyph';
import IconTile from '../common/IconTile';
import NumberPlate from '../common/NumberPlate';
import Panel from '../common/Panel';
import Pill from '../common/Pill';
import Words from '../common/Words';
import Countdown from '../garage/Countdown';
import {
  CATEGORY_ICONS,
  LEVEL_LOOKS,
  MISSING_RECORD,
} from '../garage/vehicleLooks';
import Column from '../layout/Column';
import Row from '../layout/Row';

/** A vehicle's deadlines, on the colour of the `nearest`. */
function DeadlineCard({ vehicle, deadlines, nearest }) {
  const navigation = useNavigation();
  const { muted } = usePalette();
  const look = LEVEL_LOOKS[nearest.level];
  const missing = MISSING_RECORD[vehicle.lookupStatus];
  return (
    <Panel
      tone={look?.tone}
      onPress={() =>
        navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })
      }
    >
      <Row>
        <IconTile
          icon={CATEGORY_ICONS[vehicle.category]}
          tone={look?.tone}
          size={50}
        />
        <Column fill gap="xs">
          <Words kind="title" numberOfLines={2}>
            {vehicleName(vehicle)}
          </Words>
          <Row wrap gap="sm">
            <NumberPlate registration={vehicle.registration} />
            {look && <Pill solid {...look} />}
            {missing && <Pill solid tone="neutral" label={missing} />}
          </Row>
        </Column>
        <Glyph name="chevron-right" color={muted} />
      </Row>
      <Row gap="lg" style={styles.deadlines}>
        {deadlines.map(deadline => (
          <Countdown
            key={deadline.kind}
            deadline={deadline}
            style={styles.half}
          />
        ))}
      </Row>
    </Panel>
  );
}

export default memo(DeadlineCard);

const styles = StyleSheet.create({
  deadlines: { alignItems: 'flex-start' },
  half: { flex: 1 },
});
