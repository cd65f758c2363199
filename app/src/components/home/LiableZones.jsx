import { wordTally } from '@zoneahead/core/vehicles/zonesAffecting';
import { space } from '../../config/tokens';
import { themedSheet } from '../../hooks/usePalette';
import { useZonesAffecting } from '../../hooks/useZonesAffecting';
import Words from '../common/Words';
import ZoneRoundel from '../common/ZoneRoundel';
import Column from '../layout/Column';
import Row from '../layout/Row';

/** On navy: the roundels that this vehicle's driver must look out for. */
export default function LiableZones({ vehicle }) {
  const styles = useSheet();
  const tally = useZonesAffecting(vehicle);
  if (!tally.types.length) return null;
  return (
    <Row gap="sm" style={styles.strip}>
      <Column accessible fill gap={null}>
        {wordTally(tally).map(({ label }) => (
          <Words key={label} kind="detail" style={styles.line}>
            {label}
          </Words>
        ))}
      </Column>
      <Row gap={null}>
        {tally.types.map(type => (
          <Column key={type} style={styles.roundel}>
            <ZoneRoundel type={type} size={32} />
          </Column>
        ))}
      </Row>
    </Row>
  );
}

const useSheet = themedSheet(palette => ({
  strip: {
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.heroLine,
  },
  line: { color: palette.onHero, fontWeight: '600' },
  roundel: { marginLeft: -space.xs },
}));
