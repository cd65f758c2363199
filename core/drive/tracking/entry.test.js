import { createZoneIndex } from '../../geometry/zoneIndex.js';
import { SKIES } from '../../test/simulatedDrive.js';
import {
  box,
  driveThrough,
  feed,
  fixAt,
  heldAt,
  kindsOf,
  secondsAt,
  timeAt,
  tracked,
  withoutVelocity,
  zoneOf,
} from '../../test/testTown.js';

const SEEDS = Array.from({ length: 20 }, (_, i) => i + 1);
const driveIn = options =>
  driveThrough(
    [
      [-805, 0],
      [900, 0],
    ],
    options,
  );

describe('an entry', () => {
  test('follows the crossing within seconds, and says when that was', () => {
    const { tracker, events, kinds } = tracked(driveIn());
    expect(kinds).toEqual(['approach', 'entry']);
    expect(events[1].startedInside).toBe(false);
    expect(secondsAt(events[1].crossedAt)).toBeCloseTo(80.5, 1);
    expect(secondsAt(events[1].time)).toBe(83);
    expect(tracker.standing()).toMatchObject({
      inside: ['centre'],
      approaching: [],
    });
  });

  test.each([
    ['among tall buildings', fixes => fixes],
    ['with no speed or heading', withoutVelocity],
    [
      'with speed and heading stuck at 0',
      fixes => fixes.map(fix => ({ ...fix, speedMps: 0, headingDeg: 0 })),
    ],
    ['with a fix every 5 s', fixes => fixes.filter((_, i) => i % 5 === 0)],
    ['with a fix every 30 s', fixes => fixes.filter((_, i) => i % 30 === 0)],
  ])('is called once %s', (_, change) => {
    for (const seed of SEEDS) {
      const fixes = change(driveIn({ sky: SKIES.urban, seed }));
      expect(tracked(fixes).kinds).toEqual(['approach', 'entry']);
    }
  });

  test('is called for a car that creeps in with a queue', () => {
    const fixes = driveThrough(
      [
        [-150, 0],
        [400, 0],
      ],
      { speedMps: 0.4, sky: SKIES.open },
    );
    expect(tracked(withoutVelocity(fixes)).kinds.at(-1)).toBe('entry');
  });

  test('comes with the first fix when that is deep inside', () => {
    expect(tracked([fixAt(0, [300, 0])]).events).toEqual([
      {
        kind: 'entry',
        zoneId: 'centre',
        time: timeAt(0),
        crossedAt: timeAt(0),
        startedInside: true,
      },
    ]);
  });

  test('waits a few seconds when the first fix could be a stray', () => {
    expect(tracked(heldAt(0, [50, 0])).events).toMatchObject([
      { kind: 'entry', time: timeAt(4), startedInside: true },
    ]);
    const stray = [fixAt(0, [50, 0]), ...heldAt(1, [-10, 0], 30)];
    expect(tracked(stray).kinds).toEqual(['approach']);
  });

  test.each([10, 600])(
    'follows a car that is put down inside, then far away, after %d s',
    waitS => {
      const { events } = tracked([
        ...heldAt(0, [-9000, 0], waitS),
        ...heldAt(waitS, [100, 0]),
        ...heldAt(waitS + 6, [-400_000, 0]),
      ]);
      expect(events).toMatchObject([
        { kind: 'entry', time: timeAt(waitS + 4), startedInside: false },
        { kind: 'exit', time: timeAt(waitS + 10) },
      ]);
    },
  );
});

describe('a road along the edge', () => {
  test.each(['open', 'urban'])('is no entry under %s sky', name => {
    for (const seed of SEEDS) {
      const fixes = driveThrough(
        [
          [-5, -2500],
          [-5, 2500],
        ],
        { sky: SKIES[name], seed },
      );
      expect(tracked(fixes).kinds).toEqual(['approach']);
    }
  });

  test('is no entry when it is an uncharged corridor', () => {
    const index = createZoneIndex([
      zoneOf('city', box(0, -900, 4000, 900), box(10, -7, 3900, 7)),
    ]);
    for (const seed of SEEDS) {
      const fixes = driveThrough(
        [
          [50, 0],
          [3800, 0],
        ],
        { speedMps: 22, sky: SKIES.open, seed },
      );
      expect(tracked(fixes, { index }).kinds).toEqual(['approach']);
    }
  });

  test('is an exit for a car that comes out and keeps to it', () => {
    const fixes = driveThrough(
      [
        [300, 0],
        [-10, 0],
        [-10, 600],
      ],
      { sky: SKIES.open },
    );
    expect(tracked(fixes).kinds).toEqual(['entry', 'exit']);
  });

  test('is no exit when it lies just inside', () => {
    for (const seed of SEEDS) {
      const fixes = driveThrough(
        [
          [300, 0],
          [8, 0],
          [8, 2000],
          [300, 2000],
        ],
        { sky: SKIES.urban, seed },
      );
      expect(tracked(fixes).kinds).toEqual(['entry']);
    }
  });
});

describe('a possible entry', () => {
  test('is called along a charged spur', () => {
    for (const seed of SEEDS) {
      const fixes = driveThrough(
        [
          [-700, 10000],
          [400, 10000],
        ],
        { sky: SKIES.open, seed },
      );
      const { tracker, kinds } = tracked(fixes);
      expect(kinds).toEqual(['approach', 'possible-entry']);
      expect(tracker.standing().perhapsInside).toEqual(['spur']);
    }
  });

  test('is not called for crossing a spur', () => {
    const fixes = driveThrough(
      [
        [300, 9000],
        [300, 11000],
      ],
      { sky: SKIES.open },
    );
    expect(tracked(fixes).kinds).toEqual(['approach']);
  });

  test('is called for a stop just inside, and firms up further in', () => {
    const { events, kinds } = tracked(
      driveThrough([
        [-100, 0],
        [15, 0, 90],
        [200, 0],
      ]),
    );
    expect(kinds).toEqual(['approach', 'possible-entry', 'entry']);
    expect(secondsAt(events[2].crossedAt)).toBeCloseTo(10, 1);
  });

  test('is not repeated within 30 minutes', () => {
    const fixes = driveThrough([
      [-60, 0],
      [15, 0, 90],
      [-60, 0],
      [15, 0, 90],
    ]);
    const { tracker, kinds } = tracked(fixes);
    expect(kinds).toEqual(['approach', 'possible-entry', 'exit']);
    expect(tracker.standing().perhapsInside).toEqual(['centre']);
  });

  test('is called when the drive ends just inside, but not on the edge', () => {
    const endAt = depthM =>
      tracked(
        driveThrough([
          [-100, 0],
          [depthM, 0, 1],
        ]),
      ).tracker.finish(timeAt(13));
    expect(kindsOf(endAt(15))).toEqual(['possible-entry']);
    expect(endAt(3)).toEqual([]);
  });

  test('is called when the signal is lost just inside', () => {
    const { tracker } = tracked(
      driveThrough([
        [-100, 0],
        [15, 0, 1],
      ]),
    );
    expect(tracker.onTick(timeAt(20))).toEqual([]);
    expect(kindsOf(tracker.onTick(timeAt(40)))).toEqual(['possible-entry']);
    expect(tracker.onTick(timeAt(41))).toEqual([]);
  });
});

describe('a tunnel', () => {
  const without = (fixes, fromS, toS) =>
    fixes.filter((_, s) => s < fromS || s >= toS);

  test('into a zone gives the entry at its far end, dated to the crossing', () => {
    const [, entry] = tracked(without(driveIn(), 60, 150)).events;
    expect(entry).toMatchObject({ kind: 'entry', time: timeAt(150) });
    expect(secondsAt(entry.crossedAt)).toBeCloseTo(80.5, 1);
  });

  test('right across a zone gives a possible entry', () => {
    const fixes = without(
      driveThrough([
        [-2000, 0],
        [4000, 0],
      ]),
      50,
      550,
    );
    expect(tracked(fixes).kinds).toEqual(['possible-entry', 'exit']);
  });

  test('beside a zone gives none', () => {
    const fixes = without(
      driveThrough([
        [-5, -2000],
        [-5, 2000],
      ]),
      50,
      350,
    );
    expect(tracked(fixes).kinds).toEqual(['approach']);
  });

  test('is not how hours without a fix are read', () => {
    const { tracker } = tracked(heldAt(0, [-100, 0]));
    expect(feed(tracker, heldAt(9 * 3600, [900, 0]))).toMatchObject([
      { kind: 'entry', crossedAt: timeAt(9 * 3600) },
    ]);
  });
});
