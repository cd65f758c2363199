import { readFileSync } from 'node:fs';
import { localSettings } from '../../dev/backend/localSettings.js';
import { readSettings, SETTING_NAMES } from '../src/settings.js';

const GOOD = localSettings('postgres://127.0.0.1/unused', 1);

test.each([
  ['JWT_SECRET', '', 'is not set'],
  ['ADMIN_TOKEN', 'short', 'needs 32 or more characters'],
  ['TRUSTED_PROXY_HOPS', 'true', 'is not a number'],
  [
    'VALHALLA_URL',
    'valhalla:8002',
    'is not a URL that starts https:// or http://',
  ],
  [
    'SMTP_URL',
    'me:secret@mail',
    'is not a URL that starts smtps:// or smtp://',
  ],
])('%s=%s is refused by name, without its value', (name, value, reason) => {
  expect(() => readSettings({ ...GOOD, [name]: value })).toThrow(
    new Error(`Check the settings: ${name} ${reason}.`),
  );
});

test('the deployment page lists every setting', () => {
  const page = readFileSync('docs/deployment.md', 'utf8');
  const unlisted = SETTING_NAMES.filter(name => !page.includes(`\`${name}\``));
  expect(unlisted).toEqual([]);
});
