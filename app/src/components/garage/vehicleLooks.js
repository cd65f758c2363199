import { dotted } from '@zoneahead/core/format/words';
import { hasFailedLatestMot } from '@zoneahead/core/vehicles/motTests';
import {
  CATEGORY_NAMES,
  FUEL_NAMES,
  vehicleName,
} from '@zoneahead/core/vehicles/kinds';

export const CATEGORY_ICONS = {
  car: 'car-hatchback',
  van: 'van-utility',
  motorcycle: 'motorbike',
  taxi: 'taxi',
  minibus: 'van-passenger',
  hgv: 'truck',
  bus: 'bus',
};

export const LEVEL_LOOKS = {
  green: { tone: 'good', icon: 'check-circle', label: 'In date' },
  amber: { tone: 'caution', icon: 'clock-outline', label: 'Due soon' },
  red: { tone: 'danger', icon: 'alert-circle', label: 'Act now' },
};

/** By a compliance verdict's `isCompliant`. */
export const COMPLIANCE_LOOKS = {
  true: { tone: 'good', icon: 'leaf', label: 'Meets clean air standard' },
  false: {
    tone: 'caution',
    icon: 'leaf-off',
    label: 'Below clean air standard',
  },
  null: {
    tone: 'neutral',
    icon: 'help-circle',
    label: 'Emissions not confirmed',
  },
};

/** The lookup states in which a vehicle has no details to show. */
export const MISSING_RECORD = {
  pending: 'MOT check pending',
  notFound: 'Registration not found',
};

/** A name to stand beside the plate, which `vehicleName` might only repeat. */
export const nameBesidePlate = vehicle =>
  vehicle.nickname || vehicle.make || vehicle.model
    ? vehicleName(vehicle)
    : CATEGORY_NAMES[vehicle.category];

/** Pills for what a vehicle's dates alone would hide. */
export const warningsFor = vehicle =>
  [
    { tone: 'neutral', label: MISSING_RECORD[vehicle.lookupStatus] },
    {
      tone: 'danger',
      icon: 'close-circle',
      label: hasFailedLatestMot(vehicle) && 'Failed last test',
    },
    {
      tone: 'danger',
      icon: 'car-wrench',
      label: vehicle.hasRecall && 'Safety recall',
    },
  ].filter(({ label }) => label);

/** 2013 · Diesel · Car */
export const describeVehicle = vehicle =>
  MISSING_RECORD[vehicle.lookupStatus] ??
  dotted(
    vehicle.firstUsedDate?.slice(0, 4),
    vehicle.fuelType !== 'other' && FUEL_NAMES[vehicle.fuelType],
    CATEGORY_NAMES[vehicle.category],
  );
