import { listOf } from '@zoneahead/core/format/words';
import { unavoidedZones } from '@zoneahead/core/trips/ranking';
import { useZones } from '../../hooks/useZones';
import ActionButton from '../common/ActionButton';
import Notice from '../common/Notice';
import Row from '../layout/Row';

/** Says why the best route found still meets a ban or a charge. */
export default function UnavoidedZones({ trip, isChecked, isBusy, onRetry }) {
  const { zoneById } = useZones();
  const { atStart, atEnd, between } = unavoidedZones(trip);
  const named = ids => listOf(ids.map(id => `the ${zoneById(id).spokenName}`));
  const inside = (verb, ids) =>
    ids.length > 0 &&
    `You ${verb} inside ${named(ids)}, so ${ids.length > 1 ? 'they' : 'it'} cannot be avoided.`;
  const failure = isChecked
    ? 'We found no way round'
    : "We couldn't look for a way round";
  const sentences = [
    inside('start', atStart),
    inside('finish', atEnd),
    between.length > 0 && `${failure} ${named(between)}.`,
  ].filter(Boolean);

  return sentences.length ? (
    <Notice message={sentences.join(' ')}>
      {!isChecked && (
        <Row>
          <ActionButton
            label="Find a way round"
            scale="small"
            isBusy={isBusy}
            onPress={onRetry}
          />
        </Row>
      )}
    </Notice>
  ) : null;
}
