import { isUtf8 } from 'node:buffer';
import { isFromAdmin } from './accessGuard.js';
import { Refusal } from './refusal.js';

const DRIVER_BODY_LIMIT = '512kb';
const ADMIN_BODY_LIMIT = '16mb';
const MOST_NESTING = 12;
// Parsed, a list or object takes some thirty times the room of its brackets.
const MOST_BRACKETS = 1_000_000;
const [OPEN_LIST, OPEN_OBJECT] = Buffer.from('[{');

function checkBytes(request, response, bytes, charset) {
  if (charset === 'utf-8' && !isUtf8(bytes)) {
    throw new Refusal(400, 'unreadable', 'The body is not valid UTF-8.');
  }
  let brackets = 0;
  for (let at = 0; at < bytes.length; at += 1) {
    if (bytes[at] === OPEN_LIST || bytes[at] === OPEN_OBJECT) brackets += 1;
  }
  if (brackets > MOST_BRACKETS) {
    throw new Refusal(413, 'too-large', 'The body has too many parts.');
  }
}

function checkShape(value, depth = 0) {
  if (typeof value !== 'object' || value === null) return;
  if (depth === MOST_NESTING) {
    throw new Refusal(400, 'too-deep', `Nest JSON at most ${depth} deep.`);
  }
  if (Array.isArray(value)) {
    return value.forEach(item => checkShape(item, depth + 1));
  }
  for (const key of Object.keys(value)) {
    // yup looks fields up by name, and trips on names such as "constructor".
    if (key in Object.prototype) {
      throw new Refusal(400, 'invalid', `"${key}" is not a field.`);
    }
    checkShape(value[key], depth + 1);
  }
}

function checkParsed(request, response, next) {
  if (request.body === undefined && request.get('Content-Length') > 0) {
    throw new Refusal(415, 'unsupported', 'Send the body as application/json.');
  }
  checkShape(request.query);
  checkShape(request.body);
  next();
}

/** Reads JSON bodies. Only the admin token unlocks the larger size. */
export function useBodyLimits(app, settings) {
  app.useBodyParser('json', {
    limit: ADMIN_BODY_LIMIT,
    type: request => isFromAdmin(request, settings),
    verify: checkBytes,
  });
  app.useBodyParser('json', { limit: DRIVER_BODY_LIMIT, verify: checkBytes });
  app.use(checkParsed);
}
