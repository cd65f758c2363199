export const ZONE_TYPE_NAMES = {
  CCZ: 'Congestion charge',
  ULEZ: 'Ultra Low Emission Zone',
  LEZ: 'Low Emission Zone',
  CAZ: 'Clean Air Zone',
  LOCAL: 'Local scheme',
};

const DEFAULTS = {
  classLetter: null,
  isWithdrawn: false,
  polygon: null,
  isSample: false,
  boundaryCredit: null,

  excludedDates: [],
  yearlyFreeDays: [],
  hasChristmasBreak: false,
  bankHolidayHours: null,
  extraBankHolidays: [],

  prohibits: false,
  standards: {},
  discounts: [],
  exemptsElectric: false,
  exemptsHistoricClass: false,
  exemptsBuiltBefore: null,
  mayExemptFromAge: null,

  payWithinDays: null,
  payWithinHours: null,
  takesAutoPay: false,
  penaltyPence: null,
  penaltyNote: null,
  paymentUrl: null,
  checkerUrl: null,

  notes: '',
  restrictions: [],
  exemptions: [],
  pricesAsOf: null,
  sources: [],
};

/** Fills in every optional field, as the rules expect. */
export const withZoneDefaults = zone => ({
  id: zone.id,
  name: zone.name,
  shortName: zone.name,
  spokenName: zone.name,
  ...DEFAULTS,
  ...zone,
});
