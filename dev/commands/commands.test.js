import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const TUESDAY = '2027-01-12T10:00:00Z';
const CAMDEN = [51.539, -0.1426];
const TRAFALGAR_SQUARE = [51.508, -0.1281];

const trip = (...points) => ({
  id: 'a',
  vehicle: { category: 'car', fuelType: 'diesel', euroStandard: 5 },
  departAt: TUESDAY,
  route: points.map((point, leg) => [leg * 1200, ...point]),
});
const standAt = point => ({
  id: 'a',
  startsAt: TUESDAY,
  fixes: [0, 1, 2].map(seconds => [seconds, ...point, 5, 0, null]),
});
const INTO_LONDON = trip(CAMDEN, TRAFALGAR_SQUARE);

function runOn(command, content) {
  const folder = mkdtempSync(join(tmpdir(), 'lines-'));
  const file = join(folder, 'my lines.jsonl');
  writeFileSync(file, content);
  const result = spawnSync(
    process.execPath,
    [`dev/commands/${command}.js`, file],
    { encoding: 'utf8' },
  );
  rmSync(folder, { recursive: true });
  return result;
}

test('quote prices a trip as Notepad saves it', () => {
  const content = `\ufeff${JSON.stringify(INTO_LONDON)}\r\n\r\n`;
  expect(JSON.parse(runOn('quote', content).stdout)).toEqual({
    id: 'a',
    totalPence: 3050,
    prohibited: [],
  });
});

test('replay prints the alerts of a drive', () => {
  const { stdout } = runOn('replay', JSON.stringify(standAt(TRAFALGAR_SQUARE)));
  expect(stdout).toContain('"zone":"london-ccz","kind":"entry"');
});

test.each([
  ['quote', 'is empty', '\r\n'],
  ['quote', 'one whole JSON object', JSON.stringify(INTO_LONDON, null, 2)],
  [
    'quote',
    'latitude before longitude',
    JSON.stringify(trip(CAMDEN.toReversed(), TRAFALGAR_SQUARE.toReversed())),
  ],
  ['replay', 'as numbers', JSON.stringify(standAt(CAMDEN.map(String)))],
])('%s refuses a file with "%s"', (command, cause, content) => {
  expect(runOn(command, content)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(cause),
  });
});
