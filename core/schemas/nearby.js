import { object } from 'yup';
import { USUAL_PARKING_RADIUS_M, WIDEST_SEARCH_M } from '../nearby/radii.js';
import {
  momentThisCentury,
  positionFields,
  wholeNumberField,
} from './fields.js';

export const nearbyRules = usualRadiusM =>
  object({
    ...positionFields,
    radiusM: wholeNumberField(100, WIDEST_SEARCH_M).default(usualRadiusM),
  });

/** Opening hours are given for `at`, or else for now. */
export const parkingRules = nearbyRules(USUAL_PARKING_RADIUS_M).shape({
  at: momentThisCentury(),
});
