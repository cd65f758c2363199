import {
  commonStandard,
  euroName,
  isAssuredByDate,
} from './complianceStandards.js';
import { categoryOf, ENGINES, fuelOf } from './kinds.js';

// Dealers could register unsold Euro 5 diesel cars until this date.
const LAST_EURO_5_SALES = '2016-09-01';

const verdict = (isCompliant, basis, reason) => ({
  isCompliant,
  basis,
  reason,
});

const unconfirmed = reason => verdict(null, 'unconfirmed', reason);

function judgeByDate(vehicle, engine, level) {
  const { category, firstUsedDate } = vehicle;
  const reason = `First used in ${firstUsedDate.slice(0, 4)}, so it should meet ${euroName(level, category)}.`;
  const mayBeOldStock =
    ['car', 'taxi'].includes(category) &&
    engine === 'diesel' &&
    firstUsedDate < LAST_EURO_5_SALES;
  return verdict(
    true,
    'date',
    mayBeOldStock
      ? `${reason} A few diesels of that age are Euro 5, so check the log book.`
      : reason,
  );
}

function judgeEngine(vehicle, engine, level) {
  const { category, fuelType, euroStandard, zoneCompliant } = vehicle;
  if (level == null) {
    return verdict(true, 'fuel', `It sets no limit for ${engine} engines.`);
  }
  const needed = euroName(level, category);
  // The driver's answer is about the common standard. A yes settles every
  // lower standard too, and a no every higher one.
  const asked = commonStandard(category)[engine];
  if (zoneCompliant === true && level <= asked) {
    return verdict(true, 'driver', 'You said it meets the emission standard.');
  }
  if (zoneCompliant === false && level >= asked) {
    return verdict(
      false,
      'driver',
      'You said it does not meet the emission standard.',
    );
  }
  if (fuelType === 'electric') {
    return verdict(true, 'electric', 'Electric vehicles meet the standard.');
  }
  if (euroStandard != null) {
    const isMet = euroStandard >= level;
    const own = `Its ${euroName(euroStandard, category)} engine`;
    return isMet
      ? verdict(true, 'euro', `${own} meets the emission standard.`)
      : verdict(false, 'euro', `${own} is below the ${needed} standard.`);
  }
  const mustBeAsked = fuelType === 'other' && level >= asked;
  return !mustBeAsked && isAssuredByDate(vehicle, engine, level)
    ? judgeByDate(vehicle, engine, level)
    : unconfirmed(
        `It may not meet ${needed}, so we assume it does not until you confirm.`,
      );
}

/**
 * Whether a vehicle meets `standard`, by default that of the ULEZ and Clean
 * Air Zones. `isCompliant` is null when the driver must confirm. `basis` is
 * driver, electric, fuel, euro, date or unconfirmed.
 */
export function judgeCompliance(vehicle, standard) {
  if (!vehicle) {
    return unconfirmed(
      'Until you add a vehicle, we assume a car below the emission standard.',
    );
  }
  const category = categoryOf(vehicle);
  const levels = standard ?? commonStandard(category);
  const judgeAs = engine =>
    judgeEngine({ ...vehicle, category }, engine, levels[engine]);
  const fuel = fuelOf(vehicle);
  if (ENGINES.includes(fuel)) return judgeAs(fuel);

  const [asPetrol, asDiesel] = ENGINES.map(judgeAs);
  return asPetrol.isCompliant === asDiesel.isCompliant
    ? asDiesel
    : unconfirmed(
        'It meets the standard only with the right kind of engine, so we assume it does not until you confirm.',
      );
}
