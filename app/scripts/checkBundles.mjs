// All of a phone build that needs no Android SDK or Xcode: npm run test:bundles
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';

const APP = join(import.meta.dirname, '..');
const ROOT = join(APP, '..');
const PLATFORMS = ['android', 'ios'];
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const SHIPPED =
  /^(app\/(index\.js$|(app|package)\.json$|src\/|device\/)|core\/)/;
const TEST_CODE = /\.test\.|(^|\/)(test|__tests__)\//;

const installed = path => join(ROOT, 'node_modules', path);
const readJson = path => JSON.parse(readFileSync(path, 'utf8'));
const megabytes = path => `${(statSync(path).size / 1e6).toFixed(1)} MB`;

const run = (program, args, env) =>
  promisify(execFile)(program, args, {
    cwd: APP,
    maxBuffer: Infinity,
    env: { ...process.env, API_URL: 'https://api.zoneahead.example', ...env },
  });

const reactNative = (command, options = {}, env) =>
  run(
    process.execPath,
    [
      installed('react-native/cli.js'),
      command,
      ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
    ],
    env,
  );

const scratch = await mkdtemp(join(tmpdir(), 'zoneahead-bundles-'));
const bundleOf = platform => join(scratch, `${platform}.js`);

const buildBundle = (platform, env) =>
  reactNative(
    'bundle',
    {
      platform,
      dev: false,
      // As in Gradle and Xcode, which leave that work to Hermes.
      minify: false,
      'entry-file': 'index.js',
      'bundle-output': bundleOf(platform),
      'sourcemap-output': `${bundleOf(platform)}.map`,
      'assets-dest': join(scratch, platform),
    },
    env,
  );

async function checkAutolinking() {
  const { project, dependencies } = JSON.parse(
    (await reactNative('config')).stdout,
  );
  assert.equal(project.android.applicationId, 'uk.co.zoneahead');
  assert.match(project.ios.xcodeProject.name, /^ZoneAhead\./);
  const withNativeCode = Object.keys(
    readJson(join(APP, 'package.json')).dependencies,
  )
    .filter(name => name !== 'react-native')
    .filter(name => existsSync(installed(`${name}/android`)));
  const unlinked = withNativeCode.filter(name =>
    PLATFORMS.some(platform => !dependencies[name]?.platforms[platform]),
  );
  assert.deepEqual(unlinked, [], `Not autolinked: ${unlinked}`);
  console.log(
    `Autolinking finds ${withNativeCode.length} libraries on both platforms`,
  );
}

async function checkCodegen(platform) {
  const outputPath = join(scratch, `codegen-${platform}`);
  await reactNative('codegen', { platform, outputPath });
  const files = readdirSync(outputPath, { recursive: true });
  assert(files.some(file => file.includes('RNCGeolocationSpec')));
  console.log(`${platform}: codegen passes`);
}

async function checkBundle(platform) {
  await buildBundle(platform);
  const ours = readJson(`${bundleOf(platform)}.map`)
    // Metro's own prelude and start-up lines come from no file.
    .sources.filter(source => existsSync(source))
    .map(source => relative(ROOT, source).replaceAll('\\', '/'))
    .filter(path => !path.includes('node_modules/'));
  assert(ours.includes('app/device/location.js'), 'The map lacks our sources');
  const strays = ours.filter(
    path => !SHIPPED.test(path) || TEST_CODE.test(path),
  );
  assert.deepEqual(strays, [], `Not for a phone: ${strays}`);
  const code = readFileSync(bundleOf(platform), 'utf8');
  assert(
    code.includes('api.zoneahead.example'),
    'API_URL is not in the bundle',
  );
  console.log(
    `${platform}: ${megabytes(bundleOf(platform))} bundle with ${ours.length} of our files, none from dev/ or tests`,
  );
}

async function checkHermes() {
  const compiler = `hermes-compiler/hermesc/${HERMESC[process.platform]}`;
  const bytecode = join(scratch, 'android.hbc');
  const flags = ['-O', '-w', '-emit-binary', '-out', bytecode];
  await run(installed(compiler), [...flags, bundleOf('android')]);
  console.log(`android: ${megabytes(bytecode)} of Hermes bytecode`);
}

async function checkRefusal() {
  await assert.rejects(
    buildBundle('android', { API_URL: 'http://api.zoneahead.example' }),
    /a release needs an https API_URL/,
  );
  console.log('A release refuses an http address');
}

try {
  await checkAutolinking();
  await checkRefusal();
  for (const platform of PLATFORMS) {
    await checkCodegen(platform);
    await checkBundle(platform);
  }
  await checkHermes();
} finally {
  await rm(scratch, { recursive: true });
}
