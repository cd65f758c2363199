import { fix, isValid } from 'postcode';
import { textField } from './fields.js';

// `fix` sets the case and the space, and mends O for 0 and I for 1.
const tidy = typed =>
  typeof typed === 'string'
    ? fix(typed.replace(/[\s.,-]/g, '')) || null
    : typed;

/** An optional UK postcode as people type it: "sw1a1aa" gives "SW1A 1AA". */
export const postcodeField = () =>
  textField(20)
    .nullable()
    .transform(tidy)
    .test(
      'postcode',
      'Enter a full UK postcode, like SW1A 1AA',
      text => text == null || isValid(text),
    );
