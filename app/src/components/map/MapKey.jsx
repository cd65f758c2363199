import { radius, shadow, space } from '../../config/tokens';
import { themedSheet, usePalette } from '../../hooks/usePalette';
import Glyph from '../common/Glyph';
import Words from '../common/Words';
import Row from '../layout/Row';
import { OUTCOME_LOOKS } from '../zones/outcomeLooks';

const MEANINGS = { ban: 'Banned', charge: 'Charged now', free: 'Free now' };

export default function MapKey() {
  const palette = usePalette();
  return (
    <Row wrap style={useSheet().key}>
      {Object.entries(MEANINGS).map(([outcome, meaning]) => (
        <Row key={outcome} gap="xs">
          <Glyph
            name="circle"
            size={14}
            color={palette[OUTCOME_LOOKS[outcome].tone].solid}
          />
          <Words kind="label">{meaning}</Words>
        </Row>
      ))}
    </Row>
  );
}

const useSheet = themedSheet(palette => ({
  key: {
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
    backgroundColor: palette.raised,
    ...shadow.raised,
  },
}));
