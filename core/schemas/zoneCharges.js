import { CATEGORIES, FUEL_TYPES } from '../vehicles/kinds.js';
import { dateField, euroLevelField, numberField, textField } from './fields.js';
import {
  choice,
  flag,
  NEEDED,
  pence,
  record,
  requiredList,
} from './zoneFields.js';

const MOST_RULES = 100;

const endsBefore = (first, second) =>
  Boolean(first?.validTo && second?.validFrom) &&
  first.validTo < second.validFrom;

const datedRule = fields =>
  record({
    vehicleCategory: choice(CATEGORIES).lowercase().required(NEEDED),
    ...fields,
    validFrom: dateField().nullable(),
    validTo: dateField().nullable(),
  }).test(
    'dates-in-order',
    'validTo is before validFrom',
    rule => !endsBefore(rule, rule),
  );

const clash = (a, b) =>
  ['vehicleCategory', 'noncompliantOnly', 'belowEuro'].every(
    key => (a?.[key] ?? null) === (b?.[key] ?? null),
  ) &&
  !endsBefore(a, b) &&
  !endsBefore(b, a);

function hasOnePriceAtATime(charges, { createError }) {
  const repeat = charges?.find((charge, place) =>
    charges.slice(0, place).some(earlier => clash(earlier, charge)),
  );
  return (
    !repeat ||
    createError({
      message: 'Two prices for ${category} overlap; end one with validTo',
      params: { category: repeat.vehicleCategory },
    })
  );
}

export const chargesRules = requiredList(
  datedRule({
    noncompliantOnly: flag().required(NEEDED),
    amountPence: pence().required(NEEDED),
    latePence: pence().nullable(),
    penaltyPence: pence().nullable(),
    belowEuro: euroLevelField(),
    note: textField(200).nullable(),
  })
    .test(
      'late-is-dearer',
      'latePence must be more than amountPence',
      charge => !charge?.latePence || !(charge.latePence <= charge.amountPence),
    )
    .test(
      'tier-needs-a-standard',
      'belowEuro needs noncompliantOnly',
      charge => !charge?.belowEuro || charge.noncompliantOnly === true,
    ),
  MOST_RULES,
)
  .min(1, 'Give at least one charge')
  .test('one-price-at-a-time', hasOnePriceAtATime);

export const discountsRules = requiredList(
  datedRule({
    fuelType: choice(FUEL_TYPES).lowercase().required(NEEDED),
    autoPayOnly: flag().required(NEEDED),
    percentOff: numberField(1, 100).required(NEEDED),
  }),
  MOST_RULES,
);
