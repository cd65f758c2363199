import { object } from 'yup';
import { countOf, formatCount } from '../format/amounts.js';
import { textField, wholeNumberField } from './fields.js';

export const MOST_STARS = 5;
export const LONGEST_COMMENT = 1000;

const tooLong = ({ value, max }) =>
  `Remove ${countOf(value.length - max, 'character')}. The limit is ${formatCount(max)}.`;

export const feedbackRules = object({
  rating: wholeNumberField(1, MOST_STARS).required('Choose a rating'),
  comment: textField(LONGEST_COMMENT).max(LONGEST_COMMENT, tooLong).nullable(),
});
