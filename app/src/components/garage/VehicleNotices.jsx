import { hasFailedLatestMot } from '@zoneahead/core/vehicles/motTests';
import ActionButton from '../common/ActionButton';
import LinkButton from '../common/LinkButton';
import Notice from '../common/Notice';
import { MISSING_RECORD } from './vehicleLooks';

const RECALL_CHECKER = 'https://www.gov.uk/check-vehicle-recall';

/** Whatever about a vehicle's record needs the driver's attention first. */
export default function VehicleNotices({ vehicle, onEdit }) {
  const { lookupStatus, hasRecall } = vehicle;
  return (
    <>
      {lookupStatus === 'pending' && (
        <Notice
          icon="timer-sand"
          title={MISSING_RECORD.pending}
          message="We'll fill in its details and MOT history as soon as we can reach DVSA."
        />
      )}
      {lookupStatus === 'notFound' && (
        <Notice
          tone="caution"
          title={MISSING_RECORD.notFound}
          message="DVSA has no record of this plate. If it is mistyped, delete the vehicle and add it again."
        >
          <ActionButton
            label="Enter its details"
            scale="small"
            onPress={onEdit}
          />
        </Notice>
      )}
      {hasFailedLatestMot(vehicle) && (
        <Notice
          tone="danger"
          title="It failed its latest MOT"
          message="Even with an earlier pass still in date, it must be roadworthy to be driven. The faults are listed below."
        />
      )}
      {hasRecall && (
        <Notice
          tone="danger"
          icon="car-wrench"
          title="Outstanding safety recall"
          message="The maker has recalled this vehicle, and no repair is on record. Ask a dealer; the work is usually free."
        >
          <LinkButton
            label="Check the recall"
            look="danger"
            url={RECALL_CHECKER}
          />
        </Notice>
      )}
    </>
  );
}
