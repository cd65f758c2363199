import { convertSchema } from '@sodaru/yup-to-json-schema';

/** Mends the converter's slips, and brings its draft 7 up to OpenAPI 3.1. */
function mend({ type, properties, items, enum: choices, ...schema }) {
  const types = [type].flat();
  if (types.some(name => name !== 'null')) schema.type = type;
  if (choices) {
    schema.enum = types.includes('null') ? [...choices, null] : choices;
  }
  if (properties) {
    delete schema.default;
    schema.properties = Object.fromEntries(
      Object.entries(properties).map(([name, field]) => [name, mend(field)]),
    );
  }
  if (Array.isArray(items)) schema.prefixItems = items.map(mend);
  else if (items) schema.items = mend(items);
  return schema;
}

export const toJsonSchema = rules => mend(convertSchema(rules));
