/** The same charge or discount for several vehicle categories. */
export const perCategory = (categories, rule) =>
  categories.map(vehicleCategory => ({ vehicleCategory, ...rule }));

export const chargeAll = (categories, amountPence, terms) =>
  perCategory(categories, { noncompliantOnly: false, amountPence, ...terms });

export const chargeNoncompliant = (categories, amountPence, terms) =>
  perCategory(categories, { noncompliantOnly: true, amountPence, ...terms });

export const CARS = ['car', 'taxi'];
export const VANS = ['van', 'minibus'];
export const HEAVY = ['hgv', 'bus'];
export const ALL_BUT_MOTORCYCLES = [...CARS, ...VANS, ...HEAVY];

export const daily = (start, end) => [
  { days: [0, 1, 2, 3, 4, 5, 6], start, end },
];

export const ALL_HOURS = daily('00:00', '24:00');
