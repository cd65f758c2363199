// How a garage changes. The phone applies the same rules to unsent writes.

export const GARAGE_CAP = 100;

/** What DVSA supplies, unless the driver has typed it. */
export const RECORD_FACTS = [
  'make',
  'model',
  'fuelType',
  'hybridFuel',
  'firstUsedDate',
  'motExpiry',
];

export const BLANK_VEHICLE = {
  make: '',
  model: '',
  colour: null,
  fuelType: 'other',
  hybridFuel: null,
  firstUsedDate: null,
  motExpiry: null,
  firstMotDue: null,
  hasRecall: false,
  category: null,
  nickname: null,
  insuranceExpiry: null,
  euroStandard: null,
  zoneCompliant: null,
  autoPay: false,
  historicTaxClass: false,
  exemptZoneIds: [],
  motReminders: true,
  insuranceReminders: true,
  lookupStatus: 'pending',
  lastRefreshedAt: null,
  typedFacts: [],
};

/** Why a garage cannot take this registration, as `{ code, message }`, or null. */
export function whyNotAdd(vehicles, registration) {
  const twin = vehicles.find(vehicle => vehicle.registration === registration);
  if (twin) {
    return {
      code: 'duplicate-vehicle',
      message: 'Already in your garage',
      vehicleId: twin.id,
    };
  }
  if (vehicles.length >= GARAGE_CAP) {
    return {
      code: 'garage-full',
      message: `A garage holds ${GARAGE_CAP} vehicles. Delete one to add another.`,
    };
  }
  return null;
}

export const newVehicle = details => ({
  ...BLANK_VEHICLE,
  ...details,
  typedFacts: RECORD_FACTS.filter(
    fact => details.lookupStatus === 'manual' && details[fact],
  ),
});

/** A fact that the driver clears is DVSA's to fill again. */
export function withChanges(vehicle, changes) {
  const typedFacts = RECORD_FACTS.filter(fact =>
    fact in changes ? changes[fact] : vehicle.typedFacts.includes(fact),
  );
  const isNowManual = vehicle.lookupStatus === 'notFound' && typedFacts.length;
  return {
    ...vehicle,
    ...changes,
    typedFacts,
    lookupStatus: isNowManual ? 'manual' : vehicle.lookupStatus,
  };
}

// For any other fact, null means only that DVSA did not say this time.
const NULL_MEANS_NONE = ['motExpiry', 'firstMotDue'];

/** Lays DVSA's record over a vehicle, around whatever the driver has typed. */
export function withRecord(vehicle, { tests, ...facts }) {
  // A typed MOT date stands only until DVSA has a pass that runs as long.
  const isRenewed = facts.motExpiry >= vehicle.motExpiry;
  const typedFacts = vehicle.typedFacts.filter(
    fact => !(fact === 'motExpiry' && isRenewed),
  );
  const fresh = Object.entries(facts)
    .filter(([fact]) => !typedFacts.includes(fact))
    .filter(
      ([fact, value]) => value !== null || NULL_MEANS_NONE.includes(fact),
    );
  return {
    ...vehicle,
    ...Object.fromEntries(fresh),
    typedFacts,
    lookupStatus: 'ok',
  };
}
