// A probe is one reading of what the driver typed: `{ key, isPrefix, area,
// fit }`. Each is a look-up in a B-tree, so its cost barely grows with the table.
import { match as findPostcodes } from 'postcode';
import { SHORTEST_SEARCH } from '@zoneahead/core/schemas/place';
import { nameKey, nameWords } from './nameWords.js';

const MOST_WORDS = 10;
const MOST_WORDS_IN_A_TOWN = 4;
const TYPO_KEY_LENGTHS = { least: 4, most: 24 };
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const FIT = { postcode: 12, withArea: 6, name: 5, typo: 1 };

const SPELLINGS = new Map(
  Object.entries({
    ave: 'avenue',
    center: 'centre',
    cl: 'close',
    cres: 'crescent',
    dr: 'drive',
    gdns: 'gardens',
    gt: 'great',
    ln: 'lane',
    pl: 'place',
    rd: 'road',
    saint: 'st',
    sq: 'square',
    st: 'street',
    stn: 'station',
  }),
);

const distinct = items => [
  ...new Map(items.map(item => [JSON.stringify(item), item])).values(),
];

// A leading "St" is a saint.
const spellOut = (word, position) =>
  position === 0 && word === 'st' ? word : (SPELLINGS.get(word) ?? word);

/** As typed, and without a house number or abbreviations. */
function phrasings(text) {
  const words = nameWords(text).slice(0, MOST_WORDS);
  const hasHouseNumber = words.length > 1 && /^\d+[a-z]?$/.test(words[0]);
  return distinct([words, words.slice(hasHouseNumber ? 1 : 0).map(spellOut)]);
}

const splits = words =>
  words
    .slice(1)
    .map((_, cut) => [words.slice(0, cut + 1), words.slice(cut + 1)]);

const probe = (name, area, fit, isPrefix = false) => ({
  key: name.join(''),
  area: area.join(' '),
  fit,
  isPrefix,
});

/** A name so far, a name with its area on either side, or a postcode. */
export function plainProbes(text) {
  const probes = phrasings(text).flatMap(words => [
    probe(words, [], FIT.name, true),
    ...splits(words).flatMap(([head, tail]) => [
      probe(head, tail, FIT.withArea),
      probe(tail, head, FIT.name),
    ]),
  ]);
  const postcodes = findPostcodes(text).map(postcode =>
    probe([nameKey(postcode)], [], FIT.postcode),
  );
  return distinct([...probes, ...postcodes]).filter(
    ({ key }) => key.length >= SHORTEST_SEARCH,
  );
}

/** "Central Leeds" and "Leeds city centre" mean Leeds. */
export function centreProbes(text) {
  const typed = phrasings(text).at(-1).join(' ');
  const town = typed.replace(
    /^(central|centre of) |( city| town)? centre$/,
    '',
  );
  return town === typed ? [] : [probe(town.split(' '), [], FIT.name)];
}

/** Each run of words as a whole name. An address ends with its town. */
export function partProbes(text) {
  const words = nameWords(text).slice(0, MOST_WORDS);
  return words.flatMap((_, start) =>
    words
      .slice(start, start + MOST_WORDS_IN_A_TOWN)
      .map((_, more) =>
        probe(words.slice(start, start + more + 1), [], start + 2 * more),
      ),
  );
}

/** The key, and all with one letter dropped, swapped, added or changed. */
function withinOneSlip(key) {
  const { least, most } = TYPO_KEY_LENGTHS;
  // One slip in a postcode is another real postcode, perhaps miles away.
  if (key.length < least || key.length > most || /\d/.test(key)) return [];
  const keys = [...key, ''].flatMap((letter, position) => {
    const before = key.slice(0, position);
    const after = key.slice(position + 1);
    return [
      before + after,
      before + after.slice(0, 1) + letter + after.slice(1),
      ...LETTERS.map(other => before + other + letter + after),
      ...LETTERS.map(other => before + other + after),
    ];
  });
  return [...new Set(keys)];
}

export function typoProbes(text) {
  const words = phrasings(text).at(-1);
  return [[words, []], ...splits(words)].flatMap(([name, area]) =>
    withinOneSlip(name.join('')).map(key => probe([key], area, FIT.typo)),
  );
}
