import { useState } from 'react';
import { View } from 'react-native';
import { formatMoment } from '@zoneahead/core/format/dates';
import { mileageReadings } from '@zoneahead/core/vehicles/mileage';
import { useMinute } from '../../hooks/useMinute';
import Panel from '../common/Panel';
import Words from '../common/Words';
import Section from '../layout/Section';
import MileageChart from './MileageChart';
import MotRefresh from './MotRefresh';
import MotTestStep from './MotTestStep';
import ShowMore from './ShowMore';

const TESTS_AT_FIRST = 3;

export default function MotHistory({ vehicle }) {
  const { id, tests, lastRefreshedAt } = vehicle;
  const now = useMinute();
  const [isWhole, setIsWhole] = useState(false);
  const shown = isWhole ? tests : tests.slice(0, TESTS_AT_FIRST);
  const readings = mileageReadings(tests);
  return (
    <Section
      title="MOT history"
      trailing={<MotRefresh vehicleId={id} label="Refresh" look="tonal" />}
    >
      <Words muted kind="detail">
        {lastRefreshedAt
          ? `Last updated ${formatMoment(Date.parse(lastRefreshedAt), now)}, from DVSA.${tests.length ? '' : ' No tests are on record.'}`
          : 'Nothing from DVSA yet. We keep checking.'}
      </Words>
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
