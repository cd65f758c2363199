import { formatDate } from '@zoneahead/core/format/dates';
import { FUEL_NAMES } from '@zoneahead/core/vehicles/kinds';
import { space } from '../../config/tokens';
import { themedSheet, usePalette } from '../../hooks/usePalette';
import Glyph from '../common/Glyph';
import NumberPlate from '../common/NumberPlate';
import Words from '../common/Words';
import Column from '../layout/Column';
import NavyHero from '../layout/NavyHero';
import Row from '../layout/Row';
import { CATEGORY_ICONS } from './vehicleLooks';

const factsOf = ({ nickname, make, model, fuelType, firstUsedDate, colour }) =>
  [
    ['Model', nickname && `${make} ${model}`.trim()],
    ['Fuel', fuelType !== 'other' && FUEL_NAMES[fuelType]],
    ['First used', firstUsedDate && formatDate(firstUsedDate)],
    ['Colour', !nickname && colour],
  ].filter(([, value]) => value);

/** The navy card at the head of a vehicle's page. */
export default function VehicleBadge({ vehicle }) {
  const styles = useSheet();
  const { onHero, onHeroMuted } = usePalette();
  const facts = factsOf(vehicle);
  return (
    <NavyHero isCard>
      <Row spread>
        <NumberPlate registration={vehicle.registration} size={24} />
        <Glyph
          name={CATEGORY_ICONS[vehicle.category]}
          size={44}
          color={onHero}
        />
      </Row>
      {facts.length > 0 && (
        <Row wrap style={styles.facts}>
          {facts.map(([label, value]) => (
            <Column key={label} accessible gap={null} style={styles.fact}>
              <Words kind="caption" color={onHeroMuted}>
                {label}
              </Words>
              <Words kind="strong" color={onHero}>
                {value}
              </Words>
            </Column>
          ))}
        </Row>
      )}
    </NavyHero>
  );
}

const useSheet = themedSheet(palette => ({
  facts: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.heroLine,
  },
  fact: { flexGrow: 1, flexShrink: 1 },
}));
