import { useTestServer } from './testServer.js';

const server = useTestServer({
  env: { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_SHA256: 'aa:bb, CC:DD' },
});
const get = path => server.anonymous().get(path);

test('an invitation shows its code and opens the app', async () => {
  const { text } = await get('/open/join?referralCode=bcdf2345')
    .expect(200)
    .expect('Content-Type', /html/);
  expect(text).toContain('href="zoneahead://join?referralCode=BCDF2345"');
});

test.each([
  '/open/sign-in',
  '/open/sign-in?token=abc',
  '/open/sign-in?token=a&token=b',
  '/open/join?referralCode=<script>',
  `/open/elsewhere?token=${'a'.repeat(64)}`,
])('%s is called incomplete, and is not echoed', async path => {
  const { text } = await get(path).expect(404);
  expect(text).toContain('This link is incomplete');
  expect(text).not.toMatch(/<script|zoneahead:/);
});

test('iOS and Android are told which app opens our links', async () => {
  const apple = await get('/.well-known/apple-app-site-association').expect(
    'Content-Type',
    /json/,
  );
  expect(apple.body.applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.uk.co.zoneahead'],
      components: [{ '/': '/open/*' }],
    },
  ]);
  const android = await get('/.well-known/assetlinks.json');
  expect(android.body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'uk.co.zoneahead',
    sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
  });
});
