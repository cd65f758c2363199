import fc from 'fast-check';
import { pointOffset } from '../../geometry/distance.js';
import { SKIES } from '../../test/simulatedDrive.js';
import {
  driveThrough,
  feed,
  fixAt,
  heldAt,
  kindsOf,
  secondsAt,
  timeAt,
  tracked,
  withoutVelocity,
} from '../../test/testTown.js';

const DEEP = [1000, 0];

const shifted = (fixes, fromS, forS, eastM) =>
  fixes.map((fix, s) =>
    s >= fromS && s < fromS + forS
      ? { ...fix, ...pointOffset(fix, eastM, 0) }
      : fix,
  );

describe('an unusable fix', () => {
  test.each([
    ['poor', fixAt(60, DEEP, { accuracyM: 400 })],
    ['invalid', fixAt(60, DEEP, { accuracyM: -1 })],
    ['of unknown accuracy', fixAt(60, DEEP, { accuracyM: null })],
    ['stale', fixAt(-60, DEEP)],
    ['out of order', fixAt(52, DEEP)],
    ['from the future', fixAt(4000, DEEP)],
    ['undated', fixAt(60, DEEP, { time: undefined })],
    ['not a number', fixAt(60, DEEP, { lat: NaN })],
    ['text', fixAt(60, DEEP, { lng: '-0.99' })],
    ['off the globe', fixAt(60, DEEP, { lat: 152 })],
    ['all zeros', fixAt(60, DEEP, { lat: 0, lng: 0 })],
    ['missing', null],
  ])('that is %s counts for nothing, and spoils nothing', (_, fix) => {
    const { tracker } = tracked(heldAt(50, [-900, 0]));
    expect(
      tracker.onFix(fix, { alertDistanceM: 500, now: timeAt(60) }),
    ).toEqual([]);
    expect(tracker.standing().lastFixAt).toBe(timeAt(55));
    expect(kindsOf(feed(tracker, [fixAt(61, [-400, 0])]))).toEqual([
      'approach',
    ]);
  });
});

test('nonsense for speed and heading loses no alert', () => {
  const nonsense = fc.oneof(
    fc.constantFrom(null, undefined, -1, 0, 'fast'),
    fc.double(),
  );
  fc.assert(
    fc.property(nonsense, nonsense, (speedMps, headingDeg) => {
      const fixes = driveThrough([
        [-800, 0],
        [400, 0],
      ]).map(fix => ({ ...fix, speedMps, headingDeg }));
      expect(tracked(fixes).kinds).toEqual(['approach', 'entry']);
    }),
    { seed: 1, numRuns: 60 },
  );
});

describe('a jump that claims good accuracy', () => {
  const alongEdge = depthM =>
    driveThrough([
      [depthM, 0],
      [depthM, 900],
    ]);

  test('is neither entry nor exit, whatever its size, when it lasts up to 3 s', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 40, max: 1900 }),
        fc.integer({ min: 1, max: 3 }),
        fc.constantFrom(fixes => fixes, withoutVelocity),
        (sizeM, forS, change) => {
          const jumpIn = shifted(change(alongEdge(-5)), 30, forS, sizeM);
          const jumpOut = shifted(change(alongEdge(25)), 30, forS, -sizeM);
          expect(tracked(jumpIn).kinds).toEqual(['approach']);
          expect(tracked(jumpOut).kinds).toEqual(['entry']);
        },
      ),
      { seed: 2 },
    );
  });

  test('is no entry when a reflection holds it for 10 s', () => {
    expect(tracked(shifted(alongEdge(-5), 30, 10, 150)).kinds).toEqual([
      'approach',
    ]);
  });

  test('is no entry when it ends a dropout', () => {
    const fixes = shifted(alongEdge(-5), 30, 3, 190)
      .map(fix => ({ ...fix, accuracyM: 12 }))
      .filter((_, s) => s < 18 || s >= 30);
    expect(tracked(fixes).kinds).toEqual(['approach']);
  });

  test('is no entry when it half undoes a turn that a dropout hid', () => {
    const turning = driveThrough([
      [-145, 0],
      [-5, 140],
      [-5, 900],
    ]);
    const fixes = shifted(turning, 36, 2, 170).filter(
      (_, s) => s < 20 || s >= 34,
    );
    expect(tracked(fixes).kinds).toEqual(['approach']);
  });

  test('does not delay the real entry after it', () => {
    const fixes = driveThrough([
      [-805, 0],
      [300, 0],
    ]);
    expect(tracked(shifted(fixes, 76, 2, -150)).events[1]).toEqual(
      tracked(fixes).events[1],
    );
  });
});

describe('a parked car', () => {
  const parked = (depthM, seed) =>
    driveThrough([[depthM, 0, 3 * 3600]], { sky: SKIES.urban, seed });

  test.each([
    ['as reported', fixes => fixes],
    ['with no speed', withoutVelocity],
    [
      'with no speed, 10 s apart',
      fixes => withoutVelocity(fixes).filter((_, i) => i % 10 === 0),
    ],
    [
      'with bursts of false speed',
      fixes =>
        fixes.map((fix, i) =>
          i % 50 > 47 ? { ...fix, speedMps: 4, headingDeg: 90 } : fix,
        ),
    ],
    ['stuck inside for ten minutes', fixes => shifted(fixes, 2000, 600, 120)],
  ])(
    'by the edge neither moves nor enters in three hours of fixes %s',
    (_, change) => {
      const { tracker, kinds } = tracked(change(parked(-5)));
      expect(kinds).toEqual(['approach']);
      expect(tracker.standing().lastMovedAt).toBeNull();
      expect(tracker.finish(timeAt(3 * 3600))).toEqual([]);
    },
  );

  test('just inside never leaves', () => {
    expect(tracked(parked(60)).kinds).toEqual(['entry']);
  });

  test('at the limit of the warning distance is warned once', () => {
    expect(tracked(parked(-530)).kinds).toEqual(['approach']);
  });

  test('last moved when it stopped, and moves again as it pulls away', () => {
    const fixes = driveThrough(
      [
        [500, 0],
        [800, 0, 600],
        [900, 0],
      ],
      { sky: SKIES.open },
    );
    const { tracker } = tracked(fixes.slice(0, 630));
    expect(secondsAt(tracker.standing().lastMovedAt)).toBeCloseTo(30, -1);
    feed(tracker, fixes.slice(630, 635));
    expect(tracker.standing().lastMovedAt).toBe(timeAt(634));
  });
});
