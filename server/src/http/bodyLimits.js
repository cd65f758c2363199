import { isFromAdmin } from './accessGuard.js';
import { Refusal } from './refusal.js';

const DRIVER_BODY_LIMIT = '512kb';
const ADMIN_BODY_LIMIT = '16mb';
const MOST_NESTING = 12;

function checkShape(value, depth = 0) {
  if (typeof value !== 'object' || value === null) return;
  if (depth === MOST_NESTING) {
    throw new Refusal(400, 'too-deep', `Nest JSON at most ${depth} deep.`);
  }
  for (const key of Object.keys(value)) {
    // yup looks fields up by name, and trips on names such as "constructor".
    if (key in Object.prototype) {
      throw new Refusal(400, 'invalid', `"${key}" is not a field.`);
    }
    checkShape(value[key], depth + 1);
  }
}

/** Reads JSON bodies. Only the admin token unlocks the larger size. */
export function useBodyLimits(app, settings) {
  app.useBodyParser('json', {
    limit: ADMIN_BODY_LIMIT,
    type: request => isFromAdmin(request, settings),
  });
  app.useBodyParser('json', { limit: DRIVER_BODY_LIMIT });
  app.use((request, response, next) => {
    checkShape(request.query);
    checkShape(request.body);
    next();
  });
}
