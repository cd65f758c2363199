// Seeded drives around any outlines, and the faults that their alerts can show.
import { SECOND_MS } from '../time/units.js';
import { roadsAround } from './boundaryRoads.js';
import { fixesAlong, seededRandom, SKIES, truePath } from './simulatedDrive.js';

const GRAZE_M = 3;
const TRIES = 30;

const entersOnce = depths => {
  const first = depths.findIndex(depthM => depthM > 0);
  // For long enough that even sparse fixes see it.
  const endsDeep = depths.slice(-10).every(depthM => depthM > 80);
  return endsDeep && depths.slice(first).every(depthM => depthM > 0);
};
const staysOut = depths => depths.every(depthM => depthM < GRAZE_M);

const KINDS = {
  enters: {
    road: (roads, random) => roads.across(random, 1100, 400),
    holds: depths => depths[0] < -600 && entersOnce(depths),
  },
  fast: {
    speeds: [25, 33],
    urbanShare: 0,
    road: (roads, random) => roads.across(random, 2500, 500),
    holds: depths => depths[0] < -1200 && entersOnce(depths),
  },
  startsInside: {
    road: (roads, random) =>
      roads.across(random, -random.between(40, 300), 700),
    holds: depths => depths.every(depthM => depthM > 30),
  },
  skirts: { road: (roads, random) => roads.ringRoad(random), holds: staysOut },
  corridor: {
    speeds: [10, 25],
    road: (roads, random) => roads.corridor(random),
    holds: staysOut,
  },
  spur: {
    road: (roads, random) => roads.spur(random),
    holds: depths => depths.every(depthM => depthM > 0),
  },
};

function driveOf(kind, roads, seed) {
  const { road, holds, speeds = [6, 14], urbanShare = 0.6 } = KINDS[kind];
  const random = seededRandom(seed);
  for (let attempt = 0; attempt < TRIES; attempt++) {
    const path = truePath(road(roads, random), random.between(...speeds));
    const depths = path.map(roads.depthAt);
    if (path.length < 20 || !holds(depths)) continue;
    const sky = random.chance(urbanShare) ? SKIES.urban : SKIES.open;
    return {
      fixes: fixesAlong(path, sky, -seed),
      reaches: depthM => path[depths.findIndex(each => each >= depthM)].time,
    };
  }
  return null;
}

/** Up to `rounds` drives of each kind that the zone's shape allows. */
export function trialDrives({ id, polygon }, rounds, firstSeed) {
  const roads = roadsAround(polygon);
  return Array(rounds)
    .fill(Object.keys(KINDS))
    .flat()
    .flatMap((kind, i) => {
      const seed = firstSeed + i;
      const drive = driveOf(kind, roads, seed);
      return drive ? { ...drive, zoneId: id, kind, seed } : [];
    });
}

const ENTERING = ['enters', 'fast', 'startsInside'];
const PASSING = ['skirts', 'corridor'];
const isBy = ([first], time, graceS) => first <= time + graceS * SECOND_MS;

const FAULTS = {
  noWarning: [['enters', 'fast', ...PASSING], told => !told.approach.length],
  lateWarning: [
    ['enters'],
    (told, { reaches }) => !isBy(told.approach, reaches(-500), 5),
  ],
  shortNotice: [
    ['fast'],
    (told, { reaches }) => !isBy(told.approach, reaches(0), -25),
  ],
  missedEntry: [ENTERING, told => !told.entry.length],
  lateEntry: [
    ENTERING,
    (told, { reaches }) => !isBy(told.entry, reaches(30), 5),
  ],
  missedSpur: [['spur'], told => !told.entry.length && !told.doubt.length],
  falseEntry: [PASSING, told => told.entry.length > 0],
  needlessDoubt: [PASSING, told => told.doubt.length > 0],
  repeat: [
    Object.keys(KINDS),
    told => Object.values(told).some(times => times.length > 1),
  ],
};

/** For each fault, the drives that show it and their share of those that could. */
export function faultsIn(drives, eventsOf) {
  const trials = drives.map(drive => {
    const events = eventsOf(drive).filter(
      ({ zoneId }) => zoneId === drive.zoneId,
    );
    const [approach, entry, doubt] = [
      'approach',
      'entry',
      'possible-entry',
    ].map(kind =>
      events.filter(event => event.kind === kind).map(({ time }) => time),
    );
    return { drive, told: { approach, entry, doubt } };
  });
  return Object.fromEntries(
    Object.entries(FAULTS).map(([name, [kinds, isShown]]) => {
      const judged = trials.filter(({ drive }) => kinds.includes(drive.kind));
      const failed = judged
        .filter(({ told, drive }) => isShown(told, drive))
        .map(({ drive }) => `${drive.zoneId} ${drive.kind} ${drive.seed}`);
      return [name, { failed, share: failed.length / judged.length }];
    }),
  );
}
