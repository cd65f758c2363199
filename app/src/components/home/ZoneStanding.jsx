import { useState } from 'react';
import { vehicleName } from '@zoneahead/core/vehicles/kinds';
import { radius, space } from '../../config/tokens';
import { useDrive } from '../../hooks/useDrive';
import { useGarage } from '../../hooks/useGarage';
import { themedSheet, usePalette } from '../../hooks/usePalette';
import Glyph from '../common/Glyph';
import RoundButton from '../common/RoundButton';
import Words from '../common/Words';
import { CATEGORY_ICONS } from '../garage/vehicleLooks';
import VehiclePicker from '../garage/VehiclePicker';
import Column from '../layout/Column';
import Row from '../layout/Row';
import LiableZones from './LiableZones';

/** The vehicle that a drive would be priced for, and how zones treat it. */
export default function ZoneStanding() {
  const styles = useSheet();
  const { onHero, onHeroMuted } = usePalette();
  const { vehicles } = useGarage();
  const { vehicle, chooseVehicle } = useDrive();
  const [isPicking, setIsPicking] = useState(false);
  if (!vehicle) return null;
  return (
    <Column gap="sm" style={styles.panel}>
      <Row>
        <Glyph
          name={CATEGORY_ICONS[vehicle.category]}
          size={32}
          color={onHero}
        />
        <Column accessible fill gap={null}>
          <Words kind="caption" color={onHeroMuted}>
            Zone warnings for
          </Words>
          <Words kind="title" color={onHero} numberOfLines={1}>
            {vehicleName(vehicle)}
          </Words>
        </Column>
        {vehicles.length > 1 && (
          <RoundButton
            icon="swap-horizontal"
            label="Drive another vehicle"
            color={onHero}
            style={styles.swap}
            onPress={() => setIsPicking(true)}
          />
        )}
      </Row>
      <LiableZones vehicle={vehicle} />
      {isPicking && (
        <VehiclePicker
          value={vehicle.id}
          onChange={chooseVehicle}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Column>
  );
}

const useSheet = themedSheet(palette => ({
  panel: {
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.lg,
    borderColor: palette.heroLine,
    backgroundColor: palette.heroPanel,
  },
  swap: { backgroundColor: palette.heroPanel },
}));
