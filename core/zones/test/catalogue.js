import { ZONE_CATALOGUE } from '../../../server/data/zoneCatalogue.js';
import { londonTime } from '../../time/london.js';

export const zones = ZONE_CATALOGUE;

export const zone = id => zones.find(candidate => candidate.id === id);

/** "2027-01-12 10:00" on a London clock. */
export const at = text => londonTime(...text.split(' '));

export const vehicle = (category, fuelType, firstUsedDate, details) => ({
  category,
  fuelType,
  firstUsedDate,
  ...details,
});

export const OLD_DIESEL = vehicle('car', 'diesel', '2012-05-01', {
  euroStandard: 5,
});

export const CLEAN_PETROL = vehicle('car', 'petrol', '2019-03-01');
