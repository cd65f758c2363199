import { nameKey } from '../../places/nameWords.js';

/** Gives a function from a forecourt to every town that its address may name. */
export async function addressTownFinder() {
  // The list is slow to load, so the server starts without it.
  const { ukTowns } = await import('../../places/import/ukTowns.js');
  const byName = new Map();
  for (const town of ukTowns()) {
    const key = nameKey(town.name);
    byName.set(key, [...(byName.get(key) ?? []), town]);
  }
  return ({ addressLines, town }) =>
    [...addressLines, town]
      .join(',')
      .split(',')
      .flatMap(part => byName.get(nameKey(part)) ?? []);
}
