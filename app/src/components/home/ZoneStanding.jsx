import { useNavigation } from '@react-navigation/native';
import { dottedUnbroken } from '@zoneahead/core/format/words';
import { vehicleName } from '@zoneahead/core/vehicles/kinds';
import { wordTally } from '@zoneahead/core/vehicles/zonesAffecting';
import { radius, size, space } from '../../config/tokens';
import { useDrive } from '../../hooks/useDrive';
import { themedSheet, usePalette } from '../../hooks/usePalette';
import { useZonesAffecting } from '../../hooks/useZonesAffecting';
import Glyph from '../common/Glyph';
import Tappable from '../common/Tappable';
import Words from '../common/Words';
import ZoneRoundel from '../common/ZoneRoundel';
import VehiclePicker from '../garage/VehiclePicker';
import Column from '../layout/Column';
import Row from '../layout/Row';

function Standing({ name, detail, types = [], icon, onPress }) {
  const styles = useSheet();
  const { onHero, onHeroMuted } = usePalette();
  return (
    <Tappable style={styles.panel} onPress={onPress}>
      <Row wrap spread gap={null}>
        <Words kind="caption" color={onHeroMuted}>
          Zone warnings for
        </Words>
        <Row gap={null}>
          {types.map(type => (
            <Column key={type} style={styles.roundel}>
              <ZoneRoundel type={type} size={22} />
            </Column>
          ))}
        </Row>
      </Row>
      <Row gap="xs">
        <Words
          kind="title"
          color={onHero}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </Words>
        <Glyph name={icon} size={20} color={onHero} />
      </Row>
      {detail ? (
        <Words kind="caption" color={onHeroMuted}>
          {detail}
        </Words>
      ) : null}
    </Tappable>
  );
}

function OwnStanding({ vehicle, onChange }) {
  const tally = useZonesAffecting(vehicle);
  return (
    <VehiclePicker value={vehicle.id} onChange={onChange}>
      {open => (
        <Standing
          name={vehicleName(vehicle)}
          detail={dottedUnbroken(...wordTally(tally).map(({ label }) => label))}
          types={tally.types}
          icon="chevron-down"
          onPress={open}
        />
      )}
    </VehiclePicker>
  );
}

/** The vehicle that a drive would be priced for, and how zones treat it. */
export default function ZoneStanding() {
  const navigation = useNavigation();
  const { vehicle, chooseVehicle } = useDrive();
  return vehicle ? (
    <OwnStanding vehicle={vehicle} onChange={chooseVehicle} />
  ) : (
    <Standing
      name="An older car"
      detail="Add yours to see its own prices"
      icon="chevron-right"
      onPress={() => navigation.navigate('AddVehicle')}
    />
  );
}

const useSheet = themedSheet(palette => ({
  panel: {
    minHeight: size.driveTouch,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    backgroundColor: palette.heroPanel,
  },
  roundel: { marginRight: -space.xs, marginBottom: -space.xs },
  name: { flexShrink: 1 },
}));
