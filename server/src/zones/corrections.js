// A zone's `editedFields` lists what the editor has corrected, and an import
// leaves those alone. Charges count by category, as in "charges.van".
import { isDeepStrictEqual } from 'node:util';
import { CATEGORIES } from '@zoneahead/core/vehicles/kinds';

const chargesField = category => `charges.${category}`;

function split({ charges, polygon, isSample, boundaryCredit, ...fields }) {
  fields.polygon = { polygon, isSample, boundaryCredit };
  for (const category of CATEGORIES) {
    fields[chargesField(category)] = charges.filter(
      charge => charge.vehicleCategory === category,
    );
  }
  return fields;
}

function differences(before, after) {
  const [old, fresh] = [before, after].map(split);
  return Object.keys(fresh).filter(
    field => !isDeepStrictEqual(old[field], fresh[field]),
  );
}

function restore(zone, stored, field) {
  const value = split(stored)[field];
  if (field === 'polygon') return { ...zone, ...value };
  if (field in zone) return { ...zone, [field]: value };
  const others = zone.charges.filter(
    charge => chargesField(charge.vehicleCategory) !== field,
  );
  return { ...zone, charges: [...value, ...others] };
}

export const isSameZone = (stored, zone) =>
  differences(stored, zone).length === 0;

/** A correction lapses once the catalogue says the same. */
export function applyImport(stored, imported) {
  if (!stored) return { ...imported, editedFields: [] };
  const isCatalogueNewer = imported.pricesAsOf > stored.pricesAsOf;
  const differing = differences(stored, imported).filter(
    field => field !== 'pricesAsOf' || !isCatalogueNewer,
  );
  const editedFields = stored.editedFields.filter(field =>
    differing.includes(field),
  );
  return editedFields.reduce((zone, field) => restore(zone, stored, field), {
    ...imported,
    editedFields,
  });
}

/** `stillHeld` is the editedFields sent back; dropping one releases it. */
export function applyEdit(stored, edited, { stillHeld, today }) {
  const zone = { ...edited };
  const isUntouched = field => isDeepStrictEqual(zone[field], stored[field]);
  const isRedrawn = !isUntouched('polygon');
  zone.isSample = stored.isSample && !isRedrawn;
  if (isRedrawn && isUntouched('boundaryCredit')) zone.boundaryCredit = null;
  const isRepriced = differences(stored, zone).some(field =>
    field.startsWith('charges.'),
  );
  if (isRepriced && isUntouched('pricesAsOf')) zone.pricesAsOf = today;

  const held = stored.editedFields.filter(
    field => stillHeld?.includes(field) ?? true,
  );
  const editedFields = [...new Set([...held, ...differences(stored, zone)])];
  return { ...zone, editedFields };
}
