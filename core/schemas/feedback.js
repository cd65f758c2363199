import { object } from 'yup';
import { textField, wholeNumberField } from './fields.js';

export const MOST_STARS = 5;
export const LONGEST_COMMENT = 1000;

export const feedbackRules = object({
  rating: wholeNumberField(1, MOST_STARS).required('Choose a rating'),
  comment: textField(LONGEST_COMMENT).nullable(),
});
