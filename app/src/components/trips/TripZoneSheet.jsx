import { formatPence } from '@zoneahead/core/format/amounts';
import { formatMoment } from '@zoneahead/core/format/dates';
import { assessZone } from '@zoneahead/core/zones/assessZone';
import { useMinute } from '../../hooks/useMinute';
import Notice from '../common/Notice';
import { OUTCOME_LOOKS } from '../zones/outcomeLooks';
import ZoneSheet from '../zones/ZoneSheet';

/** A zone's details speak of now, so this says where the trip differs. */
export default function TripZoneSheet({ hit, vehicle, onClose }) {
  const { zone, outcome, chargePence, enterAt } = hit;
  const now = useMinute();
  const verdicts = {
    ban: 'do not enter',
    charge: `${formatPence(chargePence)} estimate`,
    free: 'nothing to pay',
  };
  return (
    <ZoneSheet zone={zone} vehicle={vehicle} onClose={onClose}>
      {assessZone(zone, vehicle, now).outcome !== outcome && (
        <Notice
          {...OUTCOME_LOOKS[outcome]}
          title={`On this trip: ${verdicts[outcome]}`}
          message={`The route meets this zone ${formatMoment(enterAt, now)}.`}
        />
      )}
    </ZoneSheet>
  );
}
