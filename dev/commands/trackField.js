import { array } from 'yup';
import { isInUkBounds } from '@zoneahead/core/geometry/uk';

const isSwapped = row => isInUkBounds({ lat: row?.[2], lng: row?.[1] });

/** A list of rows that each start `[seconds, lat, lng]`. */
export const trackField = () =>
  array()
    .required()
    .test(
      'latitude-first',
      'Put latitude before longitude',
      rows => !rows?.length || !rows.every(isSwapped),
    );
