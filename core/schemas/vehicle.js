import { boolean, object, string } from 'yup';
import { CATEGORIES, ENGINES, FUEL_TYPES } from '../vehicles/kinds.js';
import {
  dateField,
  euroLevelField,
  idField,
  listField,
  textField,
} from './fields.js';

const MOST_EXEMPTIONS = 500;

const registration = string()
  .typeError('Enter the registration')
  .transform(text =>
    typeof text === 'string' ? text.replace(/\s/g, '').toUpperCase() : text,
  )
  .required('Enter the registration')
  .matches(/^[A-Z0-9]{2,8}$/, {
    message: 'Use 2 to 8 letters and numbers, like AB12 CDE',
    excludeEmptyString: true,
  });

const choice = (values, message) =>
  string().oneOf(values, message).required(message);
const flag = () => boolean().typeError('Choose yes or no');

const motoringDate = () =>
  dateField()
    .nullable()
    .test(
      'motoring-era',
      'Check the year',
      date => date == null || (date > '1880' && date < '2100'),
    );

/** What only the driver can tell us. */
export const ownerAnswerRules = object({
  category: choice(CATEGORIES, 'Choose the type of vehicle'),
  nickname: textField(40)
    .nullable()
    .transform(text => (text === '' ? null : text)),
  insuranceExpiry: motoringDate(),
  euroStandard: euroLevelField(),
  zoneCompliant: flag().nullable(),
  historicTaxClass: flag(),
});

/** Adds the facts that DVSA usually supplies. */
export const vehicleFormRules = ownerAnswerRules.shape({
  make: textField(60),
  model: textField(80),
  fuelType: choice(FUEL_TYPES, 'Choose the fuel'),
  hybridFuel: choice(ENGINES, 'Choose the engine').notRequired(),
  firstUsedDate: motoringDate(),
  motExpiry: motoringDate(),
});

const withSettings = vehicleFormRules.shape({
  autoPay: flag(),
  exemptZoneIds: listField(textField(80).required(), MOST_EXEMPTIONS),
  motReminders: flag(),
  insuranceReminders: flag(),
});

export const vehicleChangeRules = withSettings.partial();

export const newVehicleRules = withSettings.shape({
  id: idField().required(),
  registration,
  lookupStatus: string().oneOf(['ok', 'pending', 'manual']).default('manual'),
  firstMotDue: motoringDate(),
});

export const plateRules = object({ reg: registration });
