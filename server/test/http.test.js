import { brotliCompressSync, gzipSync } from 'node:zlib';
import { callerNetwork } from '../src/http/callerNetwork.js';
import { useTestServer } from './testServer.js';

const server = useTestServer({ env: { TRUSTED_PROXY_HOPS: '1' } });

const GOOD = '{"refreshToken":"unknown"}';
const PADDED = GOOD.padEnd(20_000_000);
const packedBy = encoding => ({ 'Content-Encoding': encoding });
const typed = type => ({ 'Content-Type': type });

async function post(path, body, headers) {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: { ...typed('application/json'), ...headers },
    body,
  });
  const text = await response.text();
  return { status: response.status, ...(text && JSON.parse(text)) };
}

test.each(
  [
    ['cut short', 400, 'unreadable', '{"refreshToken":'],
    ['a bare value', 400, 'unreadable', 'null'],
    ['a list', 400, 'invalid', '[]'],
    ['keyed "constructor"', 400, 'invalid', '{"constructor":1}'],
    ['keyed "__proto__"', 400, 'invalid', '{"a":[{"__proto__":{}}]}'],
    ['deep', 400, 'too-deep', '['.repeat(200_000) + ']'.repeat(200_000)],
    ['of many values', 413, 'too-large', JSON.stringify(Array(10_001))],
    [
      'bracketed only in text',
      204,
      undefined,
      JSON.stringify({ refreshToken: '"['.repeat(40) }),
    ],
    ['large', 413, 'too-large', GOOD.padEnd(600_000)],
    [
      'Latin-1',
      415,
      'unsupported',
      Buffer.from('{"refreshToken":"£"}', 'latin1'),
    ],
    [
      'marked Latin-1',
      415,
      'unsupported',
      GOOD,
      typed('application/json;charset=latin1'),
    ],
    [
      'a form',
      415,
      'unsupported',
      'a=1',
      typed('application/x-www-form-urlencoded'),
    ],
    ['of a garbled type', 415, 'unsupported', GOOD, typed(';;=')],
    ['gzipped', 204, undefined, gzipSync(GOOD), packedBy('gzip')],
    ['Brotli', 204, undefined, brotliCompressSync(GOOD), packedBy('br')],
    [
      'large once unpacked',
      413,
      'too-large',
      gzipSync(PADDED),
      packedBy('gzip'),
    ],
    [
      'half a gzip',
      400,
      'unreadable',
      gzipSync(GOOD).subarray(0, 20),
      packedBy('gzip'),
    ],
    ['wrongly called gzip', 400, 'unreadable', GOOD, packedBy('gzip')],
    ['packed some other way', 415, 'unsupported', GOOD, packedBy('zip')],
  ].map(([kind, status, code, ...request]) => ({
    kind,
    status,
    code,
    request,
  })),
)('a body that is $kind gets $status', async ({ status, code, request }) => {
  const reply = await post('/auth/sign-out', ...request);
  expect([reply.status, reply.code]).toEqual([status, code]);
});

test('the admin may send more, within limits', async () => {
  const upload = body =>
    post('/admin/partners', body, {
      Authorization: `Bearer ${server.settings.adminToken}`,
    });
  const listOf = (length, item) =>
    JSON.stringify({ partners: Array.from({ length }, item) });
  expect((await upload(PADDED)).status).toBe(413);
  expect((await upload(listOf(1_000_000, () => ({})))).status).toBe(413);

  const { status, message } = await upload(listOf(30_000, (_, id) => ({ id })));
  expect(status).toBe(400);
  expect(message).toContain('partners[0].');
});

test('oversized headers are refused', async () => {
  const reply = await post('/auth/sign-out', GOOD, { Cookie: 'x'.repeat(2e4) });
  expect(reply.status).toBe(431);
});

test('invalid input names each field', async () => {
  const { fields } = await post('/auth/sign-in', '{"email":"nobody"}');
  expect(Object.keys(fields).sort()).toEqual(['email', 'password']);
});

test.each(['/ready', '/me', '/open/join', '/nowhere', '/trips/%FF'])(
  'the answer at %s has security headers, and is not cached',
  async path => {
    const { headers } = await server.anonymous().get(path);
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.stringContaining('max-age'),
      'x-content-type-options': 'nosniff',
    });
    expect(headers).not.toHaveProperty('x-powered-by');
  },
);

test('a caller is counted by the address that the trusted proxy saw', async () => {
  for (const chain of ['192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2']) {
    await post('/auth/sign-out', GOOD, { 'X-Forwarded-For': chain });
  }
  expect(
    await server.database.rows('SELECT points FROM rate_limits ORDER BY 1'),
  ).toEqual([{ points: 1 }, { points: 2 }]);
});

test.each([
  ['192.0.2.1', '::ffff:192.0.2.1', true],
  ['192.0.2.1', '192.0.2.1:50123', true],
  ['2001:db8:0:1::1', '[2001:DB8:0:1:a:b:c:d]:443', true],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
])('%s and %s are one caller: %s', (first, second, isOne) => {
  const networks = new Set([first, second].map(ip => callerNetwork({ ip })));
  expect(networks.size === 1).toBe(isOne);
});
