import { array, boolean, date, object, string } from 'yup';
import { capitalise } from '@zoneahead/core/format/words';
import { dateField, textField } from '@zoneahead/core/schemas/fields';
import { usualFirstMot } from '@zoneahead/core/vehicles/deadlines';

// Whole names only: a search for "electric" would make hybrids charge-free.
const FUELS = new Map([
  ['petrol', ['petrol']],
  ['diesel', ['diesel']],
  ['electric', ['electric']],
  ['fuel cells', ['electric']],
  ['hybrid electric (clean)', ['hybrid', 'petrol']],
  ['electric diesel', ['hybrid', 'diesel']],
]);

const text = () => textField(Infinity).nullable().default(null);
const day = () => dateField().nullable().default(null);

const testRules = object({
  completedDate: date().nullable(),
  testResult: string().oneOf(['PASSED', 'FAILED']).required(),
  expiryDate: day(),
  odometerValue: text(),
  odometerUnit: text(),
  odometerResultType: text(),
  defects: array(
    object({ text: text(), type: text(), dangerous: boolean().nullable() }),
  ).nullable(),
});

const replyRules = object({
  make: text(),
  model: text(),
  fuelType: text(),
  primaryColour: text(),
  firstUsedDate: day(),
  registrationDate: day(),
  motTestDueDate: day(),
  hasOutstandingRecall: string().required(),
  motTests: array(testRules).nullable(),
}).required();

const SHORT_WORDS = /^(KIA|UP|KA|ZOE|RIO|ONE|VAN|MAX|FOX|CAB|EOS|MII)$/;

/** LAND ROVER becomes Land Rover, while BMW, A4 and TDI stay as they are. */
const asBadged = name =>
  name?.replace(/\b[A-Z]+\b/g, word =>
    (word.length > 3 && /[AEIOUY]/.test(word)) || SHORT_WORDS.test(word)
      ? capitalise(word.toLowerCase())
      : word,
  ) ?? null;

const readDefect = ({ text, type, dangerous }) => ({
  text,
  type: dangerous ? 'DANGEROUS' : (type ?? 'ADVISORY'),
});

function readTest(test) {
  const hasReading =
    test.odometerResultType === 'READ' && /^\d{1,9}$/.test(test.odometerValue);
  return {
    completedDate: test.completedDate?.toISOString() ?? null,
    result: test.testResult,
    expiryDate: test.testResult === 'PASSED' ? test.expiryDate : null,
    odometerValue: hasReading ? Number(test.odometerValue) : null,
    odometerUnit: hasReading ? test.odometerUnit : null,
    defects: (test.defects ?? []).filter(({ text }) => text).map(readDefect),
  };
}

/** Either shape of DVSA's reply in our own terms, with null for the unknown. */
export function readMotRecord(body) {
  const reply = replyRules.validateSync(body);
  const tests = (reply.motTests ?? []).map(readTest);
  const expiries = tests.map(test => test.expiryDate).filter(Boolean);
  const [fuelType, hybridFuel = null] = FUELS.get(
    reply.fuelType?.toLowerCase(),
  ) ?? [reply.fuelType ? 'other' : null];
  const firstUsedDate = reply.firstUsedDate ?? reply.registrationDate;
  const firstMotDue = reply.motTestDueDate ?? usualFirstMot(firstUsedDate);
  const recall = reply.hasOutstandingRecall;
  return {
    make: asBadged(reply.make),
    model: asBadged(reply.model),
    colour: reply.primaryColour,
    fuelType,
    hybridFuel,
    firstUsedDate,
    motExpiry: expiries.sort().at(-1) ?? null,
    firstMotDue: expiries.length ? null : firstMotDue,
    hasRecall: recall === 'Unavailable' ? null : recall === 'Yes',
    tests,
  };
}
