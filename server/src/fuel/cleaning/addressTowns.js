import { nameKey } from '../../places/nameWords.js';
import { groupBy } from '../../platform/groupBy.js';

/** Gives a function from a forecourt to every town that its address may name. */
export async function addressTownFinder() {
  // The list is slow to load, so the server starts without it.
  const { ukTowns } = await import('../../places/import/ukTowns.js');
  const byName = groupBy(ukTowns(), town => nameKey(town.name));
  return ({ addressLines, town }) =>
    [...addressLines, town]
      .join(',')
      .split(',')
      .flatMap(part => byName.get(nameKey(part)) ?? []);
}
