import { replacePartners } from '../../server/src/bookings/bookings.sql.js';
import { samplePartners } from '../samples/nearby/partners.js';

export const seedPartners = ({ database }) =>
  replacePartners(database, samplePartners());
