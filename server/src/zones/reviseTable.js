import { isDeepStrictEqual } from 'node:util';
import { ValidationError } from 'yup';
import { listOf } from '@zoneahead/core/format/words';
import { boxAround, middleOf } from '@zoneahead/core/geometry/box';
import { uploadedZoneRules, zoneRules } from '@zoneahead/core/schemas/zone';
import { withZoneDefaults } from '@zoneahead/core/zones/zoneDefaults';
import { faultsIn } from '../http/input.js';
import { Refusal } from '../http/refusal.js';
import { cleanOutline } from './cleanOutline.js';
import { applyEdit, applyImport, isSameZone } from './corrections.js';
import { boundsHold, OutlineFault, polygonsIn } from './outlineChecks.js';

const NO_ZONE = withZoneDefaults({ charges: [], editedFields: [] });

const fieldFault = (field, message) =>
  new ValidationError(message, null, field);

const outdated = subject =>
  new Refusal(
    409,
    'outdated',
    `${subject} Fetch GET /admin/zones and make your change again.`,
  );

function placeZone({ polygon: given, centre }, stored) {
  const isKnownGood =
    given === null || isDeepStrictEqual(given, stored?.polygon);
  const polygon = isKnownGood ? given : cleanOutline(polygonsIn(given));
  if (!polygon && !centre) {
    throw fieldFault(
      'polygon',
      'Give a polygon, or a centre until you have one',
    );
  }
  const isCentred = centre && (!polygon || boundsHold(polygon, centre));
  return {
    polygon,
    centre: isCentred ? centre : middleOf(boxAround(polygon.coordinates)),
  };
}

/** A field that the upload leaves out keeps its stored value. */
function completeZone(given, stored) {
  const { version, updatedAt, editedFields, ...fields } = withZoneDefaults({
    ...stored,
    ...given,
  });
  // Where these merely repeat the name, they follow it when it changes.
  for (const alias of ['shortName', 'spokenName']) {
    if ([stored?.name, fields.name].includes(fields[alias]))
      delete fields[alias];
  }
  const zone = zoneRules.validateSync(fields, { abortEarly: false });
  return withZoneDefaults({ ...zone, ...placeZone(zone, stored) });
}

const categoriesPricedBy = (date, { charges }) =>
  charges
    .filter(({ validFrom }) => (validFrom ?? date) <= date)
    .map(charge => charge.vehicleCategory);

/** A list is replaced whole, so sending one new price would drop the others. */
function requireNoneMadeFree(stored, zone, today) {
  const kept = categoriesPricedBy(today, zone);
  const freed = [...new Set(categoriesPricedBy(today, stored))].filter(
    category => !kept.includes(category),
  );
  if (freed.length) {
    throw fieldFault(
      'charges',
      `This would make ${listOf(freed)} free today. List every charge, or send the whole zone if you mean it`,
    );
  }
}

function labelFaults(error, label) {
  if (error instanceof OutlineFault) {
    return [[`${label}.polygon`, error.message]];
  }
  if (!ValidationError.isError(error)) throw error;
  return faultsIn(error).map(({ path, message }) => [
    path ? `${label}.${path}` : label,
    message,
  ]);
}

/** The zones that an upload changes, or a Refusal. */
export function reviseTable(table, upload, today) {
  if (upload.version !== table.version) {
    throw outdated(
      `This was made from version ${upload.version}, but the table is at ${table.version}.`,
    );
  }
  const storedZones = new Map(table.zones.map(zone => [zone.id, zone]));
  const named = new Set();

  function revise(given) {
    const { id, version, editedFields } = uploadedZoneRules.validateSync(given);
    if (named.has(id))
      throw fieldFault('id', 'This zone is in the upload twice');
    named.add(id);
    const stored = storedZones.get(id);
    if (version != null && version < stored?.version) {
      throw outdated(`${id} has changed since its version ${version}.`);
    }
    const zone = completeZone(given, stored);
    const isPartial = stored && !(given.name && given.schedule);
    if (isPartial) requireNoneMadeFree(stored, zone, today);
    const revised = upload.isImport
      ? applyImport(stored, zone)
      : applyEdit(stored ?? NO_ZONE, zone, { stillHeld: editedFields, today });
    return stored && isSameZone(stored, revised) ? [] : [revised];
  }

  const faults = [];
  const changed = upload.zones.flatMap((given, place) => {
    try {
      return revise(given);
    } catch (error) {
      const isNamed = uploadedZoneRules.fields.id.isValidSync(given.id);
      faults.push(
        ...labelFaults(error, isNamed ? given.id : `zones[${place}]`),
      );
      return [];
    }
  });
  // A field's last fault is its most particular one.
  if (faults.length) throw Refusal.ofFaults([...new Map(faults)]);
  return changed;
}
