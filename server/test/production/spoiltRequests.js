const NUL = 'a\0b';
const HALF_A_PAIR = 'a\ud800b';

const BAD_VALUES = [
  null,
  true,
  '',
  NUL,
  HALF_A_PAIR,
  `'"%_\\<$1>\${path}`,
  // A pattern that backtracks would take minutes over this.
  `${'.'.repeat(400_000)}@`,
  -1.5,
  2 ** 31,
  1e308,
  '0000-01-01',
  '9999-12-31',
  '9999-12-31T23:59:59Z',
  {},
  [null, [], {}],
];
const LONG_LIST = Array(9000).fill(null);

// A zone has so many fields that each gets only some of the values.
const MOST_BODIES = 350;

const BAD_URL_TEXTS = [
  '%20',
  'a%00b',
  '%ED%A0%80',
  '%FF%',
  '1e999',
  '99999999999999999999',
  'constructor',
  'x'.repeat(5000),
];

const isNested = value => typeof value === 'object' && value !== null;

/** The path of each field that the example holds or its JSON Schema names. */
function fieldsOf(example, schema) {
  const isList = Array.isArray(example);
  const keys = isList
    ? [0]
    : Object.keys({ ...schema?.properties, ...(isNested(example) && example) });
  return keys.flatMap(key => {
    const rule = isList ? schema?.items : schema?.properties?.[key];
    const value = example?.[key];
    return [
      { path: [key], isList: Array.isArray(value) || rule?.type === 'array' },
      ...fieldsOf(value, rule).map(inner => ({
        ...inner,
        path: [key, ...inner.path],
      })),
    ];
  });
}

function withValue(holder, [key, ...deeper], value) {
  const copy = Array.isArray(holder) ? [...holder] : { ...holder };
  copy[key] = deeper.length ? withValue(copy[key], deeper, value) : value;
  return copy;
}

/**
 * Ways to spoil one part of a good request, each `[label, spoil(request)]`.
 * `operation` is the route's entry in OpenAPI, which names its optional fields.
 */
export function waysToSpoil(example, operation = {}) {
  const schema = operation.requestBody?.content['application/json'].schema;
  const inBody = fieldsOf(example.body, schema).flatMap(({ path, isList }) =>
    [...BAD_VALUES, ...(isList ? [LONG_LIST] : [])].map(value => [
      `${path.join('.')} = ${JSON.stringify(value).slice(0, 30)}`,
      request => ({ ...request, body: withValue(request.body, path, value) }),
    ]),
  );
  const inQuery = (operation.parameters ?? [])
    .filter(parameter => parameter.in === 'query')
    .flatMap(({ name }) => [
      ...BAD_URL_TEXTS.map(text => `${name}=${text}`),
      `${name}=1&${name}=2`,
      `${name}[a][b]=1`,
    ])
    .map(query => [query.slice(0, 40), request => ({ ...request, query })]);
  const inPath = (example.id ? BAD_URL_TEXTS : []).map(id => [
    `id = ${id.slice(0, 30)}`,
    request => ({ ...request, id }),
  ]);
  const stride = Math.ceil(inBody.length / MOST_BODIES);
  return [...inBody.filter((_, i) => i % stride === 0), ...inQuery, ...inPath];
}
