import CheapRuler from 'cheap-ruler';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { ukTowns } from '../../../server/src/places/import/ukTowns.js';

const GOLDEN_ANGLE = 137.5;
const STEPS = 2 ** 24;

// About 4,500 people to the square kilometre, which gives London 23 km.
const townRadiusM = ({ population }) =>
  Math.max(500, 8.4 * Math.sqrt(population));

const STREETS = [
  ...['High Street', 'Station Road', 'Church Street', 'Mill Lane', 'Park Road'],
  ...['Market Street', 'Bridge Street', 'Victoria Road', 'Castle Street'],
  ...['Queen Street', 'North Road', 'West Street', 'Chapel Lane', 'New Road'],
  ...['Albion Street', 'Union Street', 'Orchard Way', 'Manor Road'],
  ...['Foundry Lane', 'Wharf Road', 'Abbey Road', 'Grove Street', 'Kingsway'],
];

/** Chance that falls the same way on every run. */
function createDice(seed) {
  const generator = xoroshiro128plus(seed);
  const below = limit => unsafeUniformIntDistribution(0, limit - 1, generator);
  return {
    below,
    fraction: () => below(STEPS) / STEPS,
    oneIn: odds => below(odds) === 0,
    pick: options => options[below(options.length)],
  };
}

/**
 * Made-up spots, `countFor(town)` in each UK town, thinning out from its
 * centre. Each is `{ id, lat, lng, street, town, dice }`.
 */
export function scatterOverTowns(seed, countFor) {
  const dice = createDice(seed);
  return ukTowns().flatMap((town, rank) => {
    const ruler = new CheapRuler(town.lat, 'meters');
    const count = countFor(town);
    const turn = dice.below(360);
    return Array.from({ length: count }, (_, nth) => {
      const [lng, lat] = ruler.destination(
        [town.lng, town.lat],
        townRadiusM(town) * ((nth + dice.fraction()) / count) ** 0.6,
        turn + nth * GOLDEN_ANGLE + dice.below(20),
      );
      return {
        id: `sample-${rank}-${nth}`,
        lat: Number(lat.toFixed(6)),
        lng: Number(lng.toFixed(6)),
        street: STREETS[(turn + nth) % STREETS.length],
        town,
        dice,
      };
    });
  });
}
