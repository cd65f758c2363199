/** Raise this, and migrate in `unpack`, when a stored shape changes. */
const FORMAT = 1;

const keyOf = (shelf, name) => `zoneahead/${shelf}/${name}`;

/** A damaged value counts as missing, or it would lock away all the others. */
function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function unpack({ format, data }) {
  if (format > FORMAT) {
    throw new Error('A newer ZoneAhead saved this data. Update the app.');
  }
  return data;
}

/** Named values in AsyncStorage, on a shelf for the phone or for an account. */
export const createShelves = storage => ({
  async read(shelf, names) {
    const texts = await storage.getMany(names.map(name => keyOf(shelf, name)));
    const values = {};
    const damaged = [];
    for (const name of names) {
      const text = texts[keyOf(shelf, name)];
      const packed = parse(text);
      if (packed) values[name] = unpack(packed);
      else if (text) damaged.push(name);
    }
    return { values, damaged };
  },

  /** Writes `{ shelf, name, data }` entries together, or none of them. */
  write: entries =>
    storage.setMany(
      Object.fromEntries(
        entries.map(({ shelf, name, data }) => [
          keyOf(shelf, name),
          JSON.stringify({ format: FORMAT, data }),
        ]),
      ),
    ),

  clear: (shelf, names) =>
    storage.removeMany(names.map(name => keyOf(shelf, name))),
});
