import { createZoneIndex } from '@zoneahead/core/geometry/zoneIndex';
import { realDataPath } from '@zoneahead/core/test/realData';
import { withoutVelocity } from '@zoneahead/core/test/testTown';
import { faultsIn, trialDrives } from '@zoneahead/core/test/trialDrives';
import { zonesFromFolder } from './folderZones.js';
import { replayDrive } from './replayDrive.js';

describe('seeded drives around every boundary', () => {
  let index;
  let drives;
  const faultsWhen = change =>
    faultsIn(drives, ({ fixes }) => replayDrive(index, change(fixes)));

  beforeAll(async () => {
    const all = await zonesFromFolder(realDataPath('zones'));
    const zones = all.filter(zone => zone.polygon);
    index = createZoneIndex(zones);
    drives = zones.flatMap((zone, i) =>
      trialDrives(zone, 20, 500_000 + 1000 * i),
    );
  });

  test.each([
    ['a fix a second', fixes => fixes],
    ['no speed or heading', withoutVelocity],
    ['a fix every 5 s', fixes => fixes.filter(({ time }) => time % 5000 === 0)],
  ])('miss, invent and repeat nothing with %s', (_, change) => {
    const none = { failed: [], share: 0 };
    expect(faultsWhen(change)).toMatchObject({
      noWarning: none,
      shortNotice: none,
      missedEntry: none,
      falseEntry: none,
      repeat: none,
    });
  });

  test('are told in time, and seldom misjudged within GPS error of the edge', () => {
    const faults = faultsWhen(fixes => fixes);
    expect(faults.lateWarning.share).toBeLessThan(0.02);
    expect(faults.lateEntry.share).toBeLessThan(0.02);
    expect(faults.missedSpur.share).toBeLessThan(0.02);
    expect(faults.needlessDoubt.share).toBeLessThan(0.15);
  });
});
