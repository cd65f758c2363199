import { createZoneIndex } from '../../geometry/zoneIndex.js';
import { SKIES } from '../../test/simulatedDrive.js';
import {
  box,
  driveThrough,
  feed,
  fixAt,
  heldAt,
  kindsOf,
  SPUR,
  timeAt,
  townIndex,
  tracked,
  zoneOf,
} from '../../test/testTown.js';
import { HOUR_MS } from '../../time/units.js';
import { createZoneTracker } from '../zoneTracker.js';

const IN_OUT_IN = [
  [-700, 0],
  [200, 0],
  [-400, 0],
  [200, 0],
];
const ALL_TOLD = ['approach', 'entry', 'exit', 'approach', 'entry'];

const restored = (tracker, index = townIndex) =>
  createZoneTracker(index, JSON.parse(JSON.stringify(tracker.save())));

describe('a restored tracker', () => {
  test.each(['open', 'urban'])(
    'loses and repeats nothing at any point, under %s sky',
    name => {
      const fixes = driveThrough(IN_OUT_IN, { sky: SKIES[name] });
      for (let cut = 0; cut <= fixes.length; cut++) {
        const { tracker, kinds } = tracked(fixes.slice(0, cut));
        const rest = feed(restored(tracker), fixes.slice(cut));
        expect([...kinds, ...kindsOf(rest)]).toEqual(ALL_TOLD);
      }
    },
  );

  test.each([
    ['outside', [-5000, 0], false],
    ['inside', [50, 0], true],
  ])('knows that the drive started %s', (_, start, startedInside) => {
    const { tracker, kinds } = tracked([fixAt(0, start)]);
    expect(kinds).toEqual([]);
    expect(feed(restored(tracker), heldAt(300, [50, 0]))).toMatchObject([
      { kind: 'entry', startedInside },
    ]);
  });

  test('sees that the car has left, and does not call that an approach', () => {
    const tracker = restored(tracked(heldAt(0, [500, 0])).tracker);
    expect(tracker.standing().inside).toEqual(['centre']);
    expect(kindsOf(feed(tracker, heldAt(300, [-200, 0])))).toEqual(['exit']);
  });

  test.each([
    ['redrawn', [zoneOf('centre', box(100, -900, 1500, 900))], [], ['centre']],
    ['moved', [zoneOf('centre', box(900, -900, 1500, 900))], ['exit'], []],
    ['withdrawn', [SPUR], [], []],
  ])('follows a zone that a new table has %s', (_, zones, kinds, inside) => {
    const tracker = restored(
      tracked(heldAt(0, [500, 0])).tracker,
      createZoneIndex(zones),
    );
    expect(kindsOf(feed(tracker, heldAt(6, [500, 0])))).toEqual(kinds);
    expect(tracker.standing().inside).toEqual(inside);
  });
});

describe('a clock that is changed', () => {
  test.each([-24, -1, 1, 24])(
    'by %d hours at any point loses no entry and repeats none',
    hours => {
      const fixes = driveThrough(IN_OUT_IN);
      for (let cut = 1; cut < fixes.length; cut++) {
        const { kinds } = tracked(
          fixes.map((fix, i) =>
            i < cut ? fix : { ...fix, time: fix.time + hours * HOUR_MS },
          ),
        );
        expect(kinds.join(' ')).toMatch(
          /^(approach ){1,2}entry exit (approach ){1,2}entry$/,
        );
      }
    },
  );

  test('to earlier leaves the quiet period 30 minutes long', () => {
    const { tracker } = tracked([fixAt(7200, [-400, 0])]);
    tracker.onTick(timeAt(0));
    expect(tracker.standing().lastFixAt).toBe(timeAt(0));
    const returnAt = atS =>
      kindsOf(
        feed(tracker, [fixAt(atS, [-3000, 0]), fixAt(atS + 1, [-400, 0])]),
      );
    expect(returnAt(1700)).toEqual([]);
    expect(returnAt(1900)).toEqual(['approach']);
  });
});

test('eight hours of driving keep the saved state small, steady and free of positions', () => {
  const lap = [
    [-1500, 0],
    [1500, 0],
  ];
  const fixes = driveThrough(Array(48).fill(lap).flat().concat([lap[0]]), {
    sky: SKIES.urban,
  });
  const tracker = createZoneTracker(townIndex);
  const saves = new Set();
  const events = fixes.flatMap(fix => {
    saves.add(tracker.save());
    return feed(tracker, [fix]);
  });

  expect(kindsOf(events)).toEqual(
    Array(48).fill(['approach', 'entry', 'exit']).flat(),
  );
  expect(saves.size).toBeLessThan(fixes.length / 25);
  for (const text of [...saves].map(save => JSON.stringify(save))) {
    expect(text.length).toBeLessThan(250);
    expect(text).not.toMatch(/\d\.\d/);
  }
});
