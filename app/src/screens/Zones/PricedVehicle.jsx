import { vehicleName } from '@zoneahead/core/vehicles/kinds';
import Glyph from '../../components/common/Glyph';
import NumberPlate from '../../components/common/NumberPlate';
import Panel from '../../components/common/Panel';
import Words from '../../components/common/Words';
import { CATEGORY_ICONS } from '../../components/garage/vehicleLooks';
import VehiclePicker from '../../components/garage/VehiclePicker';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import { useGarage } from '../../hooks/useGarage';
import { useIsCramped } from '../../hooks/useIsCramped';
import { usePalette } from '../../hooks/usePalette';

/** The vehicle that the directory is for. A tap chooses another. */
export default function PricedVehicle({ onAdd }) {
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
              name={CATEGORY_ICONS[chosen?.category ?? 'car']}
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
