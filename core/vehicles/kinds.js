import { formatRegistration } from '../format/registration.js';

export const CATEGORY_NAMES = {
  car: 'Car',
  van: 'Van',
  motorcycle: 'Motorcycle',
  taxi: 'Taxi or private hire',
  minibus: 'Minibus',
  hgv: 'Lorry',
  bus: 'Bus or coach',
};

export const CATEGORY_PLURALS = {
  car: 'cars',
  van: 'vans',
  motorcycle: 'motorcycles',
  taxi: 'taxis',
  minibus: 'minibuses',
  hgv: 'lorries',
  bus: 'buses',
};

export const FUEL_NAMES = {
  petrol: 'Petrol',
  diesel: 'Diesel',
  electric: 'Electric',
  hybrid: 'Hybrid',
  other: 'Other',
};

export const CATEGORIES = Object.keys(CATEGORY_NAMES);
export const FUEL_TYPES = Object.keys(FUEL_NAMES);
export const ENGINES = ['petrol', 'diesel'];
export const EURO_LEVELS = [1, 2, 3, 4, 5, 6, 7];

export const categoryOf = vehicle => vehicle?.category ?? 'car';

/** A hybrid counts as the fuel that its engine burns. */
export const fuelOf = vehicle =>
  vehicle?.fuelType === 'hybrid' ? vehicle.hybridFuel : vehicle?.fuelType;

export const vehicleName = ({ nickname, make, model, registration }) =>
  nickname ||
  [make, model].filter(Boolean).join(' ') ||
  formatRegistration(registration);
