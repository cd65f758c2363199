import { wordTally } from '@zoneahead/core/vehicles/zonesAffecting';
import Pill from '../common/Pill';
import Row from '../layout/Row';
import { OUTCOME_LOOKS } from '../zones/outcomeLooks';

export default function ZoneTally({ tally }) {
  const lines = wordTally(tally);
  if (!lines.length) return null;
  return (
    <Row wrap gap="sm">
      {lines.map(({ outcome, label }) => (
        <Pill key={outcome} {...OUTCOME_LOOKS[outcome]} label={label} />
      ))}
    </Row>
  );
}
