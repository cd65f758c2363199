import { formatPumpPrice, priceSpread } from '@zoneahead/core/fuel/prices';
import { capitalise } from '@zoneahead/core/format/words';
import { radius, space } from '../../config/tokens';
import { themedSheet, usePalette } from '../../hooks/usePalette';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';

/** What a litre costs around here, to judge any one price by. */
export default function PriceSpread({ places }) {
  const styles = useSheet();
  const { good, onHero, onHeroMuted } = usePalette();
  return (
    <Row wrap style={styles.panel}>
      {Object.entries(priceSpread(places)).map(([name, price]) => (
        <Column accessible key={name} gap={null}>
          <Words centred kind="caption" color={onHeroMuted}>
            {capitalise(name)}
          </Words>
          <Words
            centred
            kind="heading"
            color={name === 'lowest' ? good.solid : onHero}
          >
            {formatPumpPrice(price)}
          </Words>
        </Column>
      ))}
    </Row>
  );
}

const useSheet = themedSheet(palette => ({
  panel: {
    justifyContent: 'space-around',
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: palette.hero,
  },
}));
