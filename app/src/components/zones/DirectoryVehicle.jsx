import { categoryOf, vehicleName } from '@zoneahead/core/vehicles/kinds';
import { useGarage } from '../../hooks/useGarage';
import { useIsCramped } from '../../hooks/useIsCramped';
import { usePalette } from '../../hooks/usePalette';
import Glyph from '../common/Glyph';
import NumberPlate from '../common/NumberPlate';
import Panel from '../common/Panel';
import Words from '../common/Words';
import { CATEGORY_ICONS } from '../garage/vehicleLooks';
import VehiclePicker from '../garage/VehiclePicker';
import Column from '../layout/Column';
import Row from '../layout/Row';

/** The vehicle that the directory is for. A tap chooses another. */
export default function DirectoryVehicle({ onAdd }) {
  const { hero, onHero, onHeroMuted, good } = usePalette();
  const { chosen, choose } = useGarage();
  const Line = useIsCramped() ? Column : Row;
  return (
    <VehiclePicker value={chosen?.id} onChange={choose}>
      {open => (
        <Panel
          style={{ backgroundColor: hero }}
          onPress={chosen ? open : onAdd}
        >
          <Line>
            <Glyph
              name={CATEGORY_ICONS[categoryOf(chosen)]}
              size={36}
              color={onHero}
            />
            <Column fill gap="xs">
              <Words kind="title" color={onHero} numberOfLines={2}>
                {chosen ? vehicleName(chosen) : 'No vehicle yet'}
              </Words>
              {chosen ? (
                <NumberPlate registration={chosen.registration} size={13} />
              ) : (
                <Words kind="detail" color={onHeroMuted}>
                  These prices are for an older car.
                </Words>
              )}
            </Column>
            <Words kind="strong" color={good.solid}>
              {chosen ? 'Change' : 'Add yours'}
            </Words>
          </Line>
        </Panel>
      )}
    </VehiclePicker>
  );
}
