import { join } from 'node:path';

/** Official files are kept outside the repository; see `npm run test:real`. */
export const realDataPath = (...names) =>
  join(process.env.REAL_DATA_DIR, ...names);
