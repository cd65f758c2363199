import { isUtf8 } from 'node:buffer';
import { formatCount } from '@zoneahead/core/format/amounts';
import { isFromAdmin } from './accessGuard.js';
import { Refusal } from './refusal.js';

// Parsed, "{}" takes thirty times its size, so values are limited too.
const DRIVER_LIMITS = { size: '512kb', mostValues: 10_000 };
const ADMIN_LIMITS = { size: '16mb', mostValues: 2_000_000 };
const MOST_NESTING = 12;

const [QUOTE, BACKSLASH, COMMA, LIST, LIST_END, OBJECT, OBJECT_END] =
  Buffer.from('"\\,[]{}');

const notJson = () =>
  new Refusal(415, 'unsupported', 'Send application/json, in UTF-8.');

/** Runs before the parser, which has no limit but size. */
function checkStructure(bytes, mostValues) {
  let depth = 0;
  let values = 0;
  let isInText = false;
  for (let at = 0; at < bytes.length; at += 1) {
    const byte = bytes[at];
    if (byte === BACKSLASH) at += 1;
    else if (byte === QUOTE) isInText = !isInText;
    else if (isInText) continue;
    else if (byte === COMMA) values += 1;
    else if (byte === LIST_END || byte === OBJECT_END) depth -= 1;
    else if (byte === LIST || byte === OBJECT) {
      if (depth === MOST_NESTING) {
        throw new Refusal(400, 'too-deep', `Nest JSON at most ${depth} deep.`);
      }
      depth += 1;
      values += 1;
    }
  }
  if (values > mostValues) {
    const most = formatCount(mostValues);
    throw new Refusal(413, 'too-large', `Send at most ${most} values.`);
  }
}

const parserOptions = ({ size, mostValues }) => ({
  limit: size,
  verify(request, response, bytes, charset) {
    if (charset !== 'utf-8' || !isUtf8(bytes)) throw notJson();
    checkStructure(bytes, mostValues);
  },
});

/** yup looks fields up by name, and trips on names such as "constructor". */
function checkKeys(value) {
  if (typeof value !== 'object' || value === null) return;
  if (Array.isArray(value)) return value.forEach(checkKeys);
  for (const key of Object.keys(value)) {
    if (key in Object.prototype) {
      throw new Refusal(400, 'invalid', `"${key}" is not a field.`);
    }
    checkKeys(value[key]);
  }
}

/** Reads JSON bodies. Only the admin token unlocks the larger limits. */
export function useBodyLimits(app, settings) {
  app.useBodyParser('json', {
    ...parserOptions(ADMIN_LIMITS),
    type: request => isFromAdmin(request, settings),
  });
  app.useBodyParser('json', parserOptions(DRIVER_LIMITS));
  app.use((request, response, next) => {
    const { query, body } = request;
    if (!body && request.get('Content-Length') > 0) throw notJson();
    checkKeys([query, body]);
    next();
  });
}
