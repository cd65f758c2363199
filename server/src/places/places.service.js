import { Dependencies, Injectable } from '@nestjs/common';
import { metresBetween } from '@zoneahead/core/geometry/distance';
import { LONGEST_LABEL } from '@zoneahead/core/schemas/place';
import { Database } from '../platform/database.js';
import { nameKey, nameWords } from './nameWords.js';
import {
  findByProbes,
  findNearestSettlement,
  findSimilarTowns,
  skipQueryCompiler,
} from './places.sql.js';
import {
  centreProbes,
  partProbes,
  plainProbes,
  typoProbes,
} from './searchProbes.js';

const MOST_MATCHES = 10;
// Two slips turn a short name into a different one: Paris is not Par.
const SHORTEST_GUESS = 7;
const NEIGHBOURHOOD_M = 15_000;
// A street of the same name in another town would be no help.
const ROUGH_KINDS = ['town', 'district', 'airport'];

function toMatch({ id, kind, name, area, lat, lng, isGuess = false }) {
  const [locality] = area.split(', ');
  const needsLocality = locality && ['street', 'postcode'].includes(kind);
  const label = needsLocality ? `${name}, ${locality}` : name;
  return {
    id,
    kind,
    name,
    area,
    lat,
    lng,
    isGuess,
    label: label.slice(0, LONGEST_LABEL),
  };
}

const asGuesses = places => places.map(place => ({ ...place, isGuess: true }));

const bestOf = places =>
  places
    .sort((a, b) => b.score - a.score)
    .filter(({ id }, rank) => places.findIndex(p => p.id === id) === rank)
    .slice(0, MOST_MATCHES);

@Injectable()
@Dependencies(Database)
export class PlacesService {
  constructor(db) {
    this.db = db;
  }

  search({ text, near }) {
    return this.db.transaction(async () => {
      await skipQueryCompiler(this.db);
      return bestOf(await this.candidates(text, near)).map(toMatch);
    });
  }

  /** Reads the text more loosely only while too little has been found. */
  async candidates(text, near) {
    const { db } = this;
    const key = nameKey(text);
    const options = { near, limit: MOST_MATCHES };
    const plain = await findByProbes(db, plainProbes(text), options);
    const isOnlyAStart = ({ name }) =>
      nameKey(name) !== key && nameKey(name).startsWith(key);
    if (plain.length === MOST_MATCHES || !plain.every(isOnlyAStart)) {
      return plain;
    }
    const centres = await findByProbes(db, centreProbes(text), options);
    if (centres.length) return plain.concat(centres);

    const loose = { ...options, isLoose: true };
    const slips = await findByProbes(db, typoProbes(text), loose);
    const found = plain.concat(asGuesses(slips));
    return found.length
      ? found
      : asGuesses(await this.lastResorts(text, options));
  }

  /** The town in an address that we lack, or else one spelt something like it. */
  async lastResorts(text, options) {
    const key = nameKey(text);
    const parts = await findByProbes(this.db, partProbes(text), options);
    const towns = parts.filter(
      ({ kind, name }) =>
        ROUGH_KINDS.includes(kind) && key.includes(nameWords(name)[0]),
    );
    return towns.length || key.length < SHORTEST_GUESS
      ? towns
      : findSimilarTowns(this.db, key, options);
  }

  async nameNear(position) {
    const nearest = await findNearestSettlement(this.db, position);
    const isNear =
      nearest && metresBetween(position, nearest) < NEIGHBOURHOOD_M;
    return isNear ? nearest.name : null;
  }
}
