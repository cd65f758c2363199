import { capitalise } from '@zoneahead/core/format/words';
import { formatPumpPrice, priceSpread } from '@zoneahead/core/fuel/prices';
import { radius, space } from '../../config/tokens';
import { themedSheet, usePalette } from '../../hooks/usePalette';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';

/** What a litre costs around here, to judge any one price by. */
export default function PriceSpread({ places }) {
  const styles = useSheet();
  const { good } = usePalette();
  return (
    <Row wrap gap="sm">
      {Object.entries(priceSpread(places)).map(([name, price]) => {
        const color = name === 'lowest' ? good.onSoft : undefined;
        return (
          <Column
            accessible
            key={name}
            gap={null}
            style={[styles.figure, styles[name]]}
          >
            <Words centred muted kind="caption" color={color}>
              {capitalise(name)}
            </Words>
            <Words centred kind="largeTitle" color={color}>
              {formatPumpPrice(price)}
            </Words>
          </Column>
        );
      })}
    </Row>
  );
}

const useSheet = themedSheet(palette => ({
  figure: {
    flexGrow: 1,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: palette.card,
  },
  lowest: { backgroundColor: palette.good.soft },
}));
