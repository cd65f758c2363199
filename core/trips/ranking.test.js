import { bestWayRound, unavoidedZones } from './ranking.js';

const BAN = 'ban';

/** Each cost is pence, or BAN. */
function route(minutes, ...costs) {
  const zoneHits = costs.map((cost, n) => ({
    zoneId: `zone-${n}`,
    outcome: { [BAN]: 'ban', 0: 'free' }[cost] ?? 'charge',
    chargePence: cost === BAN ? 0 : cost,
  }));
  return {
    zoneHits,
    timing: [[1, minutes * 60]],
    totalPence: zoneHits.reduce((sum, hit) => sum + hit.chargePence, 0),
    prohibited: zoneHits
      .filter(hit => hit.outcome === 'ban')
      .map(hit => hit.zoneId),
  };
}

test.each([
  ['no ban beats no charge', route(60, 1800), route(10, BAN)],
  ['fewer charging zones win', route(60, 1800), route(10, 800, 900)],
  ['a tie in zones goes to the cheaper', route(60, 800), route(10, 900)],
  ['zones that cost nothing do not count', route(10, 0, 0), route(11)],
])('%s', (_, better, worse) => {
  expect(bestWayRound(route(5, BAN, 5000), [worse, better])).toBe(better);
});

test('a route that saves nothing is no way round', () => {
  const others = [route(5, 800, 900), route(5, 1800)];
  expect(bestWayRound(route(10, 800, 900), others)).toBeNull();
});

test('costly zones are sorted by where they lie', () => {
  const visits = [
    [0, 60],
    [100, 200],
    [500, 600],
    [0, 600],
  ].map(([enterS, exitS], n) => ({ zoneId: `zone-${n}`, enterS, exitS }));
  expect(unavoidedZones({ ...route(10, 900, 800, BAN, 0), visits })).toEqual({
    atStart: ['zone-0'],
    between: ['zone-1'],
    atEnd: ['zone-2'],
  });
});
