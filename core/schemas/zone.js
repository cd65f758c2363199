// A Zone as the editor uploads it. docs/zone-rules.md describes each field.
import { boolean, mixed, object } from 'yup';
import { isCalendarDate } from '../time/calendar.js';
import { CATEGORIES } from '../vehicles/kinds.js';
import { ZONE_TYPE_NAMES } from '../zones/zoneDefaults.js';
import {
  dateField,
  euroLevelField,
  LARGEST_INTEGER,
  positionFields,
  textField,
  wholeNumberField,
} from './fields.js';
import { chargesRules, discountsRules } from './zoneCharges.js';
import {
  choice,
  flag,
  NEEDED,
  pence,
  record,
  requiredList,
} from './zoneFields.js';

export const MOST_ZONES = 200;

const words = maxLength => textField(maxLength).required(NEEDED);

const zoneId = textField(60)
  .required('Give the zone an id')
  .matches(/^[\w-]+$/, 'Use only letters, digits, hyphens and underscores');

const address = textField(500)
  .nullable()
  .matches(/^https:\/\/[a-z\d.-]+([/?#]\S*)?$/i, 'Give an https:// address');

const roughDate = textField(10)
  .nullable()
  .test(
    'rough-date',
    'Enter YYYY, YYYY-MM or YYYY-MM-DD',
    text => text == null || isCalendarDate(`${text}-01-01`.slice(0, 10)),
  );

const dayOfYear = words(5).test('day', 'Enter a day as MM-DD', text =>
  isCalendarDate(`2000-${text}`),
);

const clock = pattern =>
  words(5)
    .transform(text => text?.padStart?.(5, '0') ?? text)
    .matches(pattern, 'Enter a time as HH:mm');

const hoursFields = {
  start: clock(/^([01]\d|2[0-3]):[0-5]\d$/),
  end: clock(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/).transform(text =>
    ['23:59', '00:00'].includes(text) ? '24:00' : text,
  ),
};

const weekday = wholeNumberField(0, 7)
  .required(NEEDED)
  .transform(day => (day === 7 ? 0 : day));

const dates = requiredList(dateField().required(NEEDED), 400);

const euroLevel = euroLevelField().defined(NEEDED);
const standard = record({ petrol: euroLevel, diesel: euroLevel });

export const zoneRules = record({
  id: zoneId,
  name: words(80),
  shortName: textField(80).min(1, NEEDED),
  spokenName: textField(80).min(1, NEEDED),
  type: choice(Object.keys(ZONE_TYPE_NAMES)).uppercase().required(NEEDED),
  classLetter: choice(['A', 'B', 'C', 'D']).uppercase().nullable(),
  isWithdrawn: flag(),

  // Too large for yup to walk; the server checks its geometry.
  polygon: mixed().nullable(),
  centre: record(positionFields),
  isSample: flag(),
  boundaryCredit: textField(300).nullable(),

  schedule: requiredList(
    record({
      days: requiredList(weekday, 7).min(1, 'Give at least one day'),
      ...hoursFields,
    }),
    28,
  ).min(1, 'Give at least one window; 00:00 to 24:00 is all day'),
  bankHolidayHours: requiredList(record(hoursFields), 4).nullable(),
  extraBankHolidays: dates,
  excludedDates: dates,
  yearlyFreeDays: requiredList(dayOfYear, 20),
  hasChristmasBreak: flag(),

  prohibits: flag(),
  charges: chargesRules,
  discounts: discountsRules,
  standards: record(
    Object.fromEntries(CATEGORIES.map(category => [category, standard])),
  ),
  exemptsElectric: flag(),
  exemptsHistoricClass: flag(),
  exemptsBuiltBefore: dateField().nullable(),
  mayExemptFromAge: wholeNumberField(1, 100).nullable(),

  payWithinDays: wholeNumberField(0, 90).nullable(),
  payWithinHours: wholeNumberField(1, 720).nullable(),
  takesAutoPay: flag(),
  penaltyPence: pence().nullable(),
  penaltyNote: textField(300).nullable(),
  paymentUrl: address,
  checkerUrl: address,

  notes: textField(2000).ensure(),
  restrictions: requiredList(words(300), 20),
  exemptions: requiredList(words(300), 20),
  pricesAsOf: roughDate,
  sources: requiredList(
    record({ title: words(200), url: address, date: roughDate }),
    10,
  ),
});

const version = wholeNumberField(0, LARGEST_INTEGER);

const NO_ENVELOPE = 'Send { version, zones: [...] }';

/** The envelope. Each zone is checked once it is laid over the stored one. */
export const zoneUploadRules = object({
  version: version.required(
    'Give the version of the table that you edited, from GET /admin/zones',
  ),
  zones: requiredList(mixed(), MOST_ZONES).required(NO_ENVELOPE),
  isImport: boolean().default(false),
}).typeError(NO_ENVELOPE);

export const uploadedZoneRules = object({
  id: zoneId,
  version: version.nullable(),
  editedFields: requiredList(words(40), 100).optional(),
}).typeError('Give each zone as an object');
