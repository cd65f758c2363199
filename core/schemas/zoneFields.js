import { boolean, object } from 'yup';
import { listField, textField, wholeNumberField } from './fields.js';

export const NEEDED = 'This is required';

/** Refuses unknown keys, since a misspelt one would silently change a price. */
export const record = fields =>
  object(fields)
    .default(undefined)
    .typeError('Give an object')
    .exact('Not a field: ${properties}');

export const requiredList = (item, most) =>
  listField(item, most).required(NEEDED);

export const choice = values =>
  textField(20).oneOf(values, `Use one of ${values.join(', ')}`);

export const flag = () => boolean().typeError('Enter true or false');

export const pence = () =>
  wholeNumberField(0, 1_000_000).integer('Enter whole pence, such as 1250');
