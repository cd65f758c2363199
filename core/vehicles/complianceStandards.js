// A standard is the lowest Euro level allowed for each kind of engine, as
// `{ petrol, diesel }`. Null means that any engine of that kind passes.

const CAR = {
  standard: { petrol: 4, diesel: 6 },
  requiredFrom: { petrol: { 4: '2006-01-01' }, diesel: { 6: '2015-09-01' } },
};
// Weight is not known, so every van gets the later dates of a large one.
const VAN = {
  standard: CAR.standard,
  requiredFrom: {
    petrol: { 4: '2007-01-01' },
    diesel: { 3: '2002-01-01', 6: '2016-09-01' },
  },
};
const MOTORCYCLE_DATES = { 3: '2007-07-01' };
const MOTORCYCLE = {
  standard: { petrol: 3, diesel: 3 },
  requiredFrom: { petrol: MOTORCYCLE_DATES, diesel: MOTORCYCLE_DATES },
};
const HEAVY_DATES = { 4: '2006-10-01', 6: '2014-01-01' };
const HEAVY = {
  standard: { petrol: 6, diesel: 6 },
  requiredFrom: { petrol: HEAVY_DATES, diesel: HEAVY_DATES },
};

const RULES = {
  car: CAR,
  taxi: CAR,
  van: VAN,
  minibus: VAN,
  motorcycle: MOTORCYCLE,
  hgv: HEAVY,
  bus: HEAVY,
};

const NUMERALS = ['0', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];

/** The standard that the ULEZ, Clean Air Zones and Scottish LEZs share. */
export const commonStandard = category => RULES[category].standard;

/** Whether every vehicle first used on that date had to reach `level`. */
export const isAssuredByDate = ({ category, firstUsedDate }, engine, level) =>
  Boolean(firstUsedDate) &&
  Object.entries(RULES[category].requiredFrom[engine]).some(
    ([required, from]) => Number(required) >= level && firstUsedDate >= from,
  );

/** Euro 6, or Euro VI for a heavy vehicle. */
export const euroName = (level, category) =>
  `Euro ${RULES[category] === HEAVY ? NUMERALS[level] : level}`;
