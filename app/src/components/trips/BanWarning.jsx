import { formatPence } from '@zoneahead/core/format/amounts';
import { assessZone } from '@zoneahead/core/zones/assessZone';
import { useIsCramped } from '../../hooks/useIsCramped';
import { usePalette } from '../../hooks/usePalette';
import Glyph from '../common/Glyph';
import Panel from '../common/Panel';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';
import { OUTCOME_LOOKS } from '../zones/outcomeLooks';

export default function BanWarning({
  hit: { zone, enterAt, isUnconfirmed },
  vehicle,
}) {
  const { solid, onSolid } = usePalette().danger;
  const { penaltyPence } = assessZone(zone, vehicle, enterAt);
  const penalty = penaltyPence ? `, ${formatPence(penaltyPence)} penalty` : '';
  const Line = useIsCramped() ? Column : Row;
  return (
    <Panel role="alert" style={{ backgroundColor: solid }}>
      <Line>
        <Glyph name={OUTCOME_LOOKS.ban.icon} size={40} color={onSolid} />
        <Column fill={Line === Row} gap={null}>
          <Words kind="largeTitle" color={onSolid}>
            Do not enter{penalty}
          </Words>
          <Words color={onSolid}>
            The {zone.name} {isUnconfirmed ? 'may ban' : 'bans'} this vehicle.
            You cannot pay to go in.
          </Words>
        </Column>
      </Line>
    </Panel>
  );
}
