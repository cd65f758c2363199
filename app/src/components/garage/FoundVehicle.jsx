import { formatDate } from '@zoneahead/core/format/dates';
import { deadlinesOf } from '@zoneahead/core/vehicles/deadlines';
import { FUEL_NAMES, vehicleName } from '@zoneahead/core/vehicles/kinds';
import { useToday } from '../../hooks/useToday';
import Fact from '../common/Fact';
import MenuRow from '../common/MenuRow';
import RowGroup from '../common/RowGroup';
import { LEVEL_LOOKS } from './vehicleLooks';

const UNRECORDED = 'Not recorded';

function describeMot({ basis, dueDate, daysLeft }) {
  if (basis === 'historic') return 'Exempt by age';
  if (!dueDate) return UNRECORDED;
  return `${daysLeft < 0 ? 'Expired ' : ''}${formatDate(dueDate)}`;
}

/** What DVSA holds for a registration, for the driver to confirm. */
export default function FoundVehicle({ record }) {
  const { colour, fuelType, firstUsedDate } = record;
  const [mot] = deadlinesOf(record, useToday());
  return (
    <RowGroup aria-live="polite">
      <MenuRow
        icon="check-decagram"
        tone="good"
        title={vehicleName(record)}
        detail="From DVSA's MOT record"
      />
      {colour ? (
        <Fact icon="palette-outline" label="Colour" value={colour} />
      ) : null}
      <Fact
        icon="gas-station-outline"
        label="Fuel"
        value={FUEL_NAMES[fuelType]}
      />
      <Fact
        icon="calendar-start"
        label="First used"
        value={firstUsedDate ? formatDate(firstUsedDate) : UNRECORDED}
      />
      <Fact
        icon="wrench-clock"
        label={mot.basis === 'first' ? 'First MOT due' : 'MOT expiry'}
        value={describeMot(mot)}
        tone={LEVEL_LOOKS[mot.level]?.tone}
      />
    </RowGroup>
  );
}
