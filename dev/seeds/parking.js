import { replaceCarParks } from '../../server/src/parking/parking.sql.js';
import { sampleCarParks } from '../samples/nearby/carParks.js';

export const seedParking = ({ database }) =>
  replaceCarParks(database, sampleCarParks());
