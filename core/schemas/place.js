import { object } from 'yup';
import { positionFields, textField } from './fields.js';

export const SHORTEST_SEARCH = 2;
export const LONGEST_SEARCH = 100;
export const LONGEST_LABEL = 200;

export const positionRules = object(positionFields);

export const placeSearchRules = object({
  text: textField(LONGEST_SEARCH).required('Enter a place or postcode'),
  near: positionRules.nullable().default(null),
});

export const placeField = missing =>
  object({
    ...positionFields,
    label: textField(LONGEST_LABEL).required('Name the place'),
  })
    .default(undefined)
    .required(missing);
