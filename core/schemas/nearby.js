import { object } from 'yup';
import { positionFields, wholeNumberField } from './fields.js';

export const WIDEST_SEARCH_M = 50_000;

export const nearbyRules = usualRadiusM =>
  object({
    ...positionFields,
    radiusM: wholeNumberField(100, WIDEST_SEARCH_M).default(usualRadiusM),
  });
