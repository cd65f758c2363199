// Field rules that several forms and endpoints share.
import { array, number, StringSchema } from 'yup';
import { isCalendarDate } from '../time/calendar.js';
import { EURO_LEVELS } from '../vehicles/kinds.js';

/** The most that a PostgreSQL integer holds. */
export const LARGEST_INTEGER = 2 ** 31 - 1;

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

const ISO_MOMENT =
  /^(\d{4}-\d\d-\d\d)T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,6})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

/** yup's trim and lowercase would throw on a list or object sent for text. */
class TextSchema extends StringSchema {
  transform(change) {
    return super.transform(function (value, ...context) {
      const isNested = value && typeof value === 'object';
      return isNested ? value : change.call(this, value, ...context);
    });
  }
}

export const textField = maxLength =>
  new TextSchema()
    .typeError('Enter text')
    .trim()
    .max(maxLength, 'Use at most ${max} characters')
    .test(
      'storable',
      'Remove the unreadable character',
      text => !UNSTORABLE.test(text ?? ''),
    );

export const idField = () => textField(36).uuid('This is not a valid id');

export const dateField = () =>
  textField(10).test(
    'calendar-date',
    'Enter a real date, as YYYY-MM-DD',
    text => text == null || isCalendarDate(text),
  );

export const momentField = () =>
  textField(32).test(
    'moment',
    'Enter a time with its zone, such as 2027-01-12T10:00:00Z',
    text => text == null || isCalendarDate(ISO_MOMENT.exec(text)?.[1]),
  );

export const momentThisCentury = () =>
  momentField().test(
    'this-century',
    'Check the year',
    text => text == null || text.startsWith('20'),
  );

export function numberField(min, max) {
  const message = `Enter a number from ${min} to ${max}`;
  return number().typeError(message).min(min, message).max(max, message);
}

export const wholeNumberField = (min, max) =>
  numberField(min, max).integer('Enter a whole number');

export const euroLevelField = () =>
  wholeNumberField(1, Math.max(...EURO_LEVELS)).nullable();

/** An overlong list is refused by its length, without checking every item. */
export const listField = (item, most) =>
  array(item)
    .transform(list => (Array.isArray(list) ? list.slice(0, most + 1) : list))
    .typeError('Give a list')
    .max(most, 'List at most ${max}');

export const positionFields = {
  lat: numberField(-90, 90).required('Give a latitude'),
  lng: numberField(-180, 180).required('Give a longitude'),
};
