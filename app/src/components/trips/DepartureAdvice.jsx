import { useMemo } from 'react';
import {
  adviseOnDeparture,
  MARGIN_MINUTES,
} from '@zoneahead/core/trips/departureAdvice';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useMinute } from '../../hooks/useMinute';
import { usePalette } from '../../hooks/usePalette';
import { useZones } from '../../hooks/useZones';
import Glyph from '../common/Glyph';
import IconTile from '../common/IconTile';
import Notice from '../common/Notice';
import Panel from '../common/Panel';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';
import { clockOnTrip, describeEffect, describeGain } from './tripWording';

function describeCloseCall(other, trip) {
  const way = other.departAt > trip.departAt ? 'late' : 'early';
  return `Our times leave out traffic. Up to ${MARGIN_MINUTES} minutes ${way}, and ${describeEffect(other, trip)}.`;
}

export default function DepartureAdvice({ trip, vehicle, isBusy, onChoose }) {
  const { zones } = useZones();
  const { onSoft, ink } = usePalette().good;
  const isCramped = useIsCramped();
  const now = useMinute();
  const { closeCall, cheaper } = useMemo(
    () => adviseOnDeparture(trip, { zones, vehicle, now }),
    [trip, zones, vehicle, now],
  );
  return (
    <>
      {cheaper && (
        <Panel
          tone="good"
          disabled={isBusy}
          onPress={() => onChoose(cheaper.departAt)}
        >
          <Row>
            {!isCramped && <IconTile icon="clock-check-outline" tone="good" />}
            <Column fill gap={null}>
              <Words kind="title" color={onSoft}>
                Leave at {clockOnTrip(cheaper.departAt, trip)} and{' '}
                {describeGain(cheaper, trip)}
              </Words>
              <Words kind="detail" color={onSoft}>
                Same route, with {MARGIN_MINUTES} minutes to spare
              </Words>
            </Column>
            <Glyph name="chevron-right" color={ink} />
          </Row>
        </Panel>
      )}
      {closeCall && (
        <Notice
          tone="caution"
          icon="clock-alert-outline"
          title="Timing could change the price"
          message={describeCloseCall(closeCall, trip)}
        />
      )}
    </>
  );
}
