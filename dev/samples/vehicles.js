// Bodies for POST /vehicles, less the id. The DVSA stand-in knows none of these
// plates, so a refresh never changes them.

/** Misses the ULEZ and clean air zone standard. */
export const OLD_DIESEL = {
  registration: 'LD12DSL',
  make: 'Volkswagen',
  model: 'Passat',
  category: 'car',
  fuelType: 'diesel',
  firstUsedDate: '2012-05-14',
  lookupStatus: 'manual',
};

export const CLEAN_PETROL = {
  registration: 'LP19PET',
  make: 'Ford',
  model: 'Fiesta',
  category: 'car',
  fuelType: 'petrol',
  firstUsedDate: '2019-04-08',
  lookupStatus: 'manual',
};

/** Misses the ULEZ standard, but meets the London LEZ's. */
export const OLD_VAN = {
  registration: 'LV13VAN',
  make: 'Vauxhall',
  model: 'Vivaro',
  category: 'van',
  fuelType: 'diesel',
  firstUsedDate: '2013-06-03',
  lookupStatus: 'manual',
};
