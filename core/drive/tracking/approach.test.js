import { createZoneIndex } from '../../geometry/zoneIndex.js';
import { SKIES } from '../../test/simulatedDrive.js';
import {
  CENTRE,
  driveThrough,
  feed,
  fixAt,
  kindsOf,
  secondsAt,
  tracked,
  withoutVelocity,
} from '../../test/testTown.js';

const HALF_HOUR_S = 1800;
const headOn = speedMps =>
  driveThrough(
    [
      [-3000, 0],
      [-50, 0],
    ],
    { speedMps },
  );

describe('the first warning', () => {
  test.each([300, 500, 2000])('comes at the chosen %d m', alertDistanceM => {
    const { events, kinds } = tracked(headOn(8), { alertDistanceM });
    expect(kinds).toEqual(['approach']);
    expect(events[0].distanceM).toBeGreaterThanOrEqual(alertDistanceM - 1);
    expect(events[0].distanceM).toBeLessThan(alertDistanceM + 10);
  });

  test.each([
    ['reported', fixes => fixes],
    ['unknown', withoutVelocity],
  ])('gives 30 s at motorway speed, with the speed %s', (_, change) => {
    const [{ distanceM }] = tracked(change(headOn(31))).events;
    expect(distanceM / 31).toBeGreaterThanOrEqual(30);
    expect(distanceM / 31).toBeLessThan(32);
  });

  test('is never more than 2,000 m early', () => {
    const [{ distanceM }] = tracked(headOn(80)).events;
    expect(distanceM).toBeGreaterThan(1900);
    expect(distanceM).toBeLessThanOrEqual(2000);
  });

  test('is not early for a fast car that is only passing', () => {
    const fixes = driveThrough(
      [
        [-700, -2500],
        [-700, 2500],
      ],
      { speedMps: 31, sky: SKIES.open },
    );
    expect(tracked(fixes).kinds).toEqual([]);
  });

  test('is not late when fixes are 30 s apart', () => {
    const fixes = headOn(13).filter((_, s) => s % 30 === 0);
    expect(tracked(fixes).events[0].distanceM).toBeGreaterThanOrEqual(500);
  });

  test('names each of the zones that share an outline', () => {
    const index = createZoneIndex([CENTRE, { ...CENTRE, id: 'twin' }]);
    const { events } = tracked([fixAt(0, [-400, 0])], { index });
    expect(events.map(({ zoneId }) => zoneId)).toEqual(['centre', 'twin']);
  });

  test('is followed by a live distance until the car turns away', () => {
    const fixes = driveThrough([
      [-600, 0],
      [-200, 0],
      [-700, 0],
    ]);
    const { tracker } = tracked(fixes.slice(0, 41));
    expect(tracker.standing().approaching).toEqual([
      { zoneId: 'centre', distanceM: expect.closeTo(200, 0) },
    ]);
    feed(tracker, fixes.slice(41));
    expect(tracker.standing().approaching).toEqual([]);
  });
});

describe('the 30 quiet minutes', () => {
  const awayAndBack = atS => [
    fixAt(atS, [-3000, 0]),
    fixAt(atS + 1, [-400, 0]),
  ];

  test('one fix at 400 m warns once, and again only after 30 minutes', () => {
    const { tracker, events } = tracked([fixAt(0, [-400, 0])]);
    expect(events).toMatchObject([
      { kind: 'approach', distanceM: expect.closeTo(400, 0) },
    ]);
    expect(feed(tracker, awayAndBack(60))).toEqual([]);
    expect(feed(tracker, awayAndBack(HALF_HOUR_S - 2))).toEqual([]);
    expect(kindsOf(feed(tracker, awayAndBack(HALF_HOUR_S + 60)))).toEqual([
      'approach',
    ]);
  });

  test('never hold back the entry of a car that turns in off the ring road', () => {
    const fixes = driveThrough([
      [-10, -2500],
      [-10, 0, 900],
      [-10, 500],
      [200, 500],
    ]);
    expect(tracked(fixes).kinds).toEqual(['approach', 'entry']);
  });

  test('end without a word to a car that came back and parked', () => {
    const fixes = driveThrough([
      [-400, 0],
      [-2000, 0],
      [-300, 0, HALF_HOUR_S],
    ]);
    expect(tracked(fixes).kinds).toEqual(['approach']);
  });

  test.each([
    ['towards the zone', [-20, 0], ['approach', 'approach']],
    ['away from it', [-900, 0], ['approach']],
  ])('are over for a car that sets off %s an hour later', (_, to, kinds) => {
    expect(tracked(driveThrough([[-90, 0, 3600], to])).kinds).toEqual(kinds);
  });
});

describe('a zone just left', () => {
  test.each([
    ['straight away', [[-1500, 0]]],
    [
      'along its edge',
      [
        [-60, 0],
        [-60, 2500],
      ],
    ],
    [
      'on a road that bends back a little',
      [
        [-300, 0],
        [-150, 1500],
      ],
    ],
  ])('is not approached by a car that drives %s', (_, stops) => {
    const fixes = driveThrough([[300, 0], ...stops], { sky: SKIES.urban });
    const { tracker, kinds } = tracked(fixes);
    expect(kinds).toEqual(['entry', 'exit']);
    expect(tracker.standing().approaching).toEqual([]);
  });

  test('is not approached after one wild fix', () => {
    const fixes = driveThrough([
      [300, 0],
      [-400, 0],
    ]);
    fixes[45] = fixAt(45, [-5000, 0]);
    expect(tracked(fixes).kinds).toEqual(['entry', 'exit']);
  });

  test.each([
    ['from far away', [-2000, 0], 495],
    ['after turning round', [-400, 0], 200],
    ['after a stop nearby', [-90, 0, 600], 50],
  ])('warns a car that comes back %s', (_, turn, noticeM) => {
    const { events, kinds } = tracked(
      driveThrough([[-600, 0], [200, 0], turn, [200, 0]]),
    );
    expect(kinds).toEqual(['approach', 'entry', 'exit', 'approach', 'entry']);
    expect(events[3].distanceM).toBeGreaterThan(noticeM);
    expect(secondsAt(events[4].time)).toBeLessThan(HALF_HOUR_S);
  });
});
