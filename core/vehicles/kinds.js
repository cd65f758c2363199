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

export const FUEL_NAMES = {
  petrol: 'Petrol',
  diesel: 'Diesel',
  electric: 'Electric',
  hybrid: 'Hybrid',
  other: 'Other',
};

export const CATEGORIES = Object.keys(CATEGORY_NAMES);
export const FUEL_TYPES = Object.keys(FUEL_NAMES);

export const vehicleName = ({ nickname, make, model, registration }) =>
  nickname ||
  [make, model].filter(Boolean).join(' ') ||
  formatRegistration(registration);
