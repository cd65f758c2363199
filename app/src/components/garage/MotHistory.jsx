import { useState } from 'react';
import { View } from 'react-native';
import { formatMoment } from '@zoneahead/core/format/dates';
import { mileageReadings } from '@zoneahead/core/vehicles/mileage';
import { useMinute } from '../../hooks/useMinute';
import { useMotRefresh } from '../../hooks/useVehicleTasks';
import { toastDone, toastProblem } from '../../utils/toasts';
import ActionButton from '../common/ActionButton';
import FieldNote from '../common/FieldNote';
import Panel from '../common/Panel';
import Words from '../common/Words';
import Section from '../layout/Section';
import MileageChart from './MileageChart';
import MotTestStep from './MotTestStep';
import ShowMore from './ShowMore';

const TESTS_AT_FIRST = 3;

const SETBACKS = {
  stale: 'DVSA sent an older record, so we kept the one you have.',
  notFound: 'DVSA has no record of this registration.',
};

const tellOutcome = outcome =>
  outcome in SETBACKS
    ? toastProblem(SETBACKS[outcome])
    : toastDone('MOT history is up to date');

export default function MotHistory({ vehicle }) {
  const { id, tests, lastRefreshedAt } = vehicle;
  const now = useMinute();
  const refresh = useMotRefresh(id, tellOutcome);
  const [isWhole, setIsWhole] = useState(false);
  const shown = isWhole ? tests : tests.slice(0, TESTS_AT_FIRST);
  const readings = mileageReadings(tests);
  return (
    <Section
      title="MOT history"
      trailing={
        refresh.canRun && (
          <ActionButton
            label="Refresh"
            icon="refresh"
            look="tonal"
            scale="small"
            isBusy={refresh.isBusy}
            onPress={() => refresh.run(id)}
          />
        )
      }
    >
      <Words muted kind="detail">
        {lastRefreshedAt
          ? `Last updated ${formatMoment(Date.parse(lastRefreshedAt), now)}, from DVSA.${tests.length ? '' : ' No tests are on record.'}`
          : 'Nothing from DVSA yet. We keep checking.'}
      </Words>
      {refresh.fault?.kind === 'refused' && (
        <FieldNote error={refresh.fault.message} />
      )}
      {readings.length > 1 && <MileageChart readings={readings} />}
      {tests.length > 0 && (
        <Panel>
          <View role="list" aria-label="MOT tests">
            {shown.map((test, n) => (
              <MotTestStep
                key={test.id}
                test={test}
                isLast={n === shown.length - 1}
              />
            ))}
          </View>
          {shown.length < tests.length && (
            <ShowMore
              label={`Show all ${tests.length} tests`}
              onPress={() => setIsWhole(true)}
            />
          )}
        </Panel>
      )}
    </Section>
  );
}
