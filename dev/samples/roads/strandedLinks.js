import { indexByPlace } from '../sketch/plane.js';
import { metresApart } from '../sketch/shapes.js';
import { linkBetween } from './townLinks.js';

/** Sorts lines into groups that share points, largest first. */
function connectedGroups(lines) {
  const leaders = lines.map((line, i) => i);
  function leaderOf(line) {
    let i = line;
    while (leaders[i] !== i) i = leaders[i] = leaders[leaders[i]];
    return i;
  }
  const firstLineAt = new Map();
  lines.forEach((points, i) => {
    for (const key of points.map(String)) {
      if (!firstLineAt.has(key)) firstLineAt.set(key, i);
      leaders[leaderOf(i)] = leaderOf(firstLineAt.get(key));
    }
  });
  const groups = lines.map(() => []);
  lines.forEach((points, i) => groups[leaderOf(i)].push(...points));
  return groups
    .filter(group => group.length)
    .sort((a, b) => b.length - a.length);
}

/** The shortest links that join every road and town into one network. */
export function strandedLinks(roads, towns) {
  const groups = connectedGroups([
    ...roads.map(road => road.points),
    ...towns.map(town => [town]),
  ]).map((points, group) => points.map(point => ({ point, group })));
  const index = indexByPlace(groups.flat(), ({ point }) => [point]);

  const links = [];
  for (let group = groups.length - 1; group > 0; group--) {
    const [{ from, to }] = groups[group]
      .map(({ point }) => {
        const nearest = index.nearest(point, other => other.group !== group);
        return {
          from: point,
          to: nearest,
          gapM: metresApart(point, nearest.point),
        };
      })
      .sort((a, b) => a.gapM - b.gapM);
    links.push(linkBetween(from, to.point));
    for (const stop of groups[group]) {
      stop.group = to.group;
      groups[to.group].push(stop);
    }
  }
  return links;
}
