import { formatCount } from '@zoneahead/core/format/amounts';
import { formatDate } from '@zoneahead/core/format/dates';
import { dotted } from '@zoneahead/core/format/words';
import { londonDate } from '@zoneahead/core/time/london';
import { plainDefect } from '@zoneahead/core/vehicles/motTests';
import { usePalette } from '../../hooks/usePalette';
import IconTile from '../common/IconTile';
import TimelineStep from '../common/TimelineStep';
import Words from '../common/Words';
import Column from '../layout/Column';

const RESULTS = {
  PASSED: { label: 'Passed', icon: 'check-bold', tone: 'good' },
  FAILED: { label: 'Failed', icon: 'close-thick', tone: 'danger' },
};

const DEFECTS = {
  DANGEROUS: ['Dangerous', 'danger'],
  MAJOR: ['Major', 'danger'],
  FAIL: ['Fail', 'danger'],
  MINOR: ['Minor', 'caution'],
  ADVISORY: ['Advisory', 'caution'],
  PRS: ['Fixed at the test', 'info'],
};
const OTHER_DEFECT = ['Note', 'neutral'];

function Defect({ type, text }) {
  const [label, tone] = DEFECTS[type] ?? OTHER_DEFECT;
  return (
    <Words kind="detail">
      <Words kind="label" color={usePalette()[tone].ink}>
        {label}:
      </Words>{' '}
      {plainDefect(text)}
    </Words>
  );
}

const describe = ({ completedDate, odometerValue, odometerUnit }) =>
  dotted(
    completedDate
      ? formatDate(londonDate(Date.parse(completedDate)))
      : 'Undated',
    odometerValue === null
      ? 'no mileage recorded'
      : `${formatCount(odometerValue)} ${odometerUnit === 'KM' ? 'km' : 'miles'}`,
  );

export default function MotTestStep({ test, isLast }) {
  const { label, ...look } = RESULTS[test.result];
  return (
    <TimelineStep
      role="listitem"
      isLast={isLast}
      marker={<IconTile round size={40} {...look} />}
    >
      <Column gap={null}>
        <Words kind="rowTitle">{label}</Words>
        <Words muted kind="detail">
          {describe(test)}
        </Words>
      </Column>
      {test.defects.map((defect, n) => (
        <Defect key={n} {...defect} />
      ))}
    </TimelineStep>
  );
}
