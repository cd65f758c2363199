import { listOf } from '@zoneahead/core/format/words';
import { unavoidedZones } from '@zoneahead/core/trips/ranking';
import { useTripParking } from '../../hooks/useTripParking';
import { useZones } from '../../hooks/useZones';
import ActionButton from '../common/ActionButton';
import Notice from '../common/Notice';
import Row from '../layout/Row';

function explain({ atStart, atEnd, between }, isChecked, zoneById) {
  const named = ids => listOf(ids.map(id => `the ${zoneById(id).spokenName}`));
  const ends = Object.entries({ start: atStart, finish: atEnd })
    .filter(([, ids]) => ids.length)
    .map(([verb, ids]) => `${verb} inside ${named(ids)}`);
  const pronoun = atStart.length + atEnd.length > 1 ? 'they' : 'it';
  const failure = isChecked
    ? 'We found no way round'
    : "We couldn't look for a way round";
  return [
    ends.length && `You ${listOf(ends)}, so ${pronoun} cannot be avoided.`,
    between.length && `${failure} ${named(between)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Says why the best route found still meets a ban or a charge. */
export default function UnavoidedZones({ trip, isChecked, isBusy, onRetry }) {
  const findParking = useTripParking(trip);
  const unavoided = unavoidedZones(trip);
  const message = explain(unavoided, isChecked, useZones().zoneById);
  const actions = [
    !isChecked &&
      unavoided.between.length > 0 && {
        label: 'Find a way round',
        isBusy,
        onPress: () => onRetry(),
      },
    unavoided.atEnd.some(id => trip.prohibited.includes(id)) && {
      label: 'Find parking outside',
      icon: 'parking',
      onPress: findParking,
    },
  ].filter(Boolean);

  return message ? (
    <Notice message={message}>
      {actions.map(action => (
        <Row key={action.label}>
          <ActionButton scale="small" {...action} />
        </Row>
      ))}
    </Notice>
  ) : null;
}
