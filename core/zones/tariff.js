import { capitalise } from '../format/words.js';
import { addYears } from '../time/calendar.js';
import { judgeCompliance } from '../vehicles/compliance.js';
import { CATEGORY_PLURALS, categoryOf } from '../vehicles/kinds.js';

const inForce = (rules, category, date) =>
  rules.filter(
    ({ vehicleCategory, validFrom, validTo }) =>
      vehicleCategory === category &&
      (validFrom ?? date) <= date &&
      date <= (validTo ?? date),
  );

/** The rules that can charge or ban a category on a date. */
export const chargesOn = (zone, category, date) =>
  inForce(zone.charges, category, date).filter(
    rule => zone.prohibits || rule.amountPence > 0,
  );

function findExemption(zone, vehicle) {
  if (vehicle?.exemptZoneIds?.includes(zone.id)) {
    return 'You marked this vehicle as exempt here.';
  }
  if (zone.exemptsElectric && vehicle?.fuelType === 'electric') {
    return 'Electric vehicles are exempt here.';
  }
  if (zone.exemptsHistoricClass && vehicle?.historicTaxClass) {
    return 'Historic vehicles are exempt here.';
  }
  const cutOff = zone.exemptsBuiltBefore;
  return cutOff && vehicle?.firstUsedDate && vehicle.firstUsedDate < cutOff
    ? `Vehicles built before ${cutOff.slice(0, 4)} are exempt here.`
    : null;
}

function judgeRule(zone, rule, vehicle) {
  const { vehicleCategory, noncompliantOnly, belowEuro } = rule;
  if (!noncompliantOnly) {
    const reason = `It applies to ${CATEGORY_PLURALS[vehicleCategory]} whatever their Euro standard.`;
    return { isCompliant: false, reason };
  }
  const standard = belowEuro
    ? { petrol: belowEuro, diesel: belowEuro }
    : zone.standards[vehicleCategory];
  return judgeCompliance(vehicle, standard);
}

const findDiscount = (zone, vehicle, date) =>
  inForce(zone.discounts, categoryOf(vehicle), date)
    .filter(
      ({ fuelType, autoPayOnly }) =>
        fuelType === vehicle?.fuelType && (!autoPayOnly || vehicle.autoPay),
    )
    .sort((a, b) => b.percentOff - a.percentOff)[0];

const describeDiscount = ({
  fuelType,
  vehicleCategory,
  autoPayOnly,
  percentOff,
}) =>
  `${capitalise(fuelType)} ${CATEGORY_PLURALS[vehicleCategory]} get ${percentOff}% off${autoPayOnly ? ' on Auto Pay' : ''}.`;

function describeMissedDiscount(zone, vehicle, date) {
  const missed = findDiscount(zone, { ...vehicle, autoPay: true }, date);
  return missed && `${describeDiscount(missed)} Without it, they pay in full.`;
}

/** Age alone is not enough, so this is a doubt and never an exemption. */
const mayBeExemptByAge = ({ mayExemptFromAge }, vehicle, date) =>
  Boolean(mayExemptFromAge && vehicle?.firstUsedDate) &&
  addYears(vehicle.firstUsedDate, mayExemptFromAge) <= date;

/** What one charging day means for a vehicle, whatever the hours. */
export function tariffOn(zone, vehicle, date) {
  const notApplying = reason => ({
    applies: false,
    pence: 0,
    latePence: null,
    penaltyPence: zone.penaltyPence,
    isUnconfirmed: false,
    reason,
  });
  const category = categoryOf(vehicle);
  const rules = chargesOn(zone, category, date);
  if (!rules.length) {
    return notApplying(`It does not apply to ${CATEGORY_PLURALS[category]}.`);
  }
  const exemption = findExemption(zone, vehicle);
  if (exemption) return notApplying(exemption);

  const dearestFirst = rules
    .sort((a, b) => b.amountPence - a.amountPence)
    .map(rule => ({ ...rule, ...judgeRule(zone, rule, vehicle) }));
  const rule = dearestFirst.find(({ isCompliant }) => !isCompliant);
  if (!rule) return notApplying(dearestFirst.pop().reason);

  const discount = findDiscount(zone, vehicle, date);
  if (discount?.percentOff === 100) {
    return notApplying(describeDiscount(discount));
  }
  const discounted = pence =>
    Math.round((pence * (100 - (discount?.percentOff ?? 0))) / 100);
  const mayBeExempt = mayBeExemptByAge(zone, vehicle, date);
  return {
    applies: true,
    pence: zone.prohibits ? 0 : discounted(rule.amountPence),
    latePence: rule.latePence ? discounted(rule.latePence) : null,
    penaltyPence: rule.penaltyPence ?? zone.penaltyPence,
    isUnconfirmed: rule.isCompliant === null || mayBeExempt,
    reason: [
      discount
        ? describeDiscount(discount)
        : (describeMissedDiscount(zone, vehicle, date) ?? rule.reason),
      rule.note,
      mayBeExempt &&
        `At ${zone.mayExemptFromAge} years old it is exempt if it is in its original state.`,
    ]
      .filter(Boolean)
      .join(' '),
  };
}
