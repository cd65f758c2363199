import { capitalise } from '@zoneahead/core/format/words';
import { outcomeOf } from '@zoneahead/core/zones/assessZone';
import {
  describeFreeDays,
  describeStatus,
  hoursLines,
} from '@zoneahead/core/zones/hoursWording';
import { usePalette } from '../../hooks/usePalette';
import IconTile from '../common/IconTile';
import Panel from '../common/Panel';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';
import { OUTCOME_LOOKS } from './outcomeLooks';
import WeekChart from './WeekChart';

export default function HoursCard({ zone, verdict, now }) {
  const { tone } = OUTCOME_LOOKS[outcomeOf(zone, verdict.applies)];
  const freeDays = describeFreeDays(zone, now);
  return (
    <Panel>
      <Row>
        <IconTile
          size={36}
          icon={verdict.isOperating ? 'clock' : 'clock-remove-outline'}
        />
        <Column fill>
          <Words kind="title" role="heading" aria-level={2}>
            {describeStatus(zone, now)}
          </Words>
        </Column>
      </Row>
      <WeekChart zone={zone} now={now} color={usePalette()[tone].solid} />
      <Column gap="xs">
        <Words kind="detail">
          {hoursLines(zone).map(capitalise).join('\n')}
        </Words>
        {freeDays && (
          <Words muted kind="detail">
            {freeDays}
          </Words>
        )}
      </Column>
    </Panel>
  );
}
