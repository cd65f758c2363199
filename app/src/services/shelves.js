/** Raise this, and migrate in `unpack`, when a stored shape changes. */
const FORMAT = 1;

const keyOf = (shelf, name) => `zoneahead/${shelf}/${name}`;

function unpack(text) {
  const { format, data } = JSON.parse(text);
  if (format > FORMAT) {
    throw new Error('A newer ZoneAhead saved this data. Update the app.');
  }
  return data;
}

/** Named values in AsyncStorage, on a shelf for the phone or for an account. */
export const createShelves = storage => ({
  async read(shelf, names) {
    const texts = await storage.getMany(names.map(name => keyOf(shelf, name)));
    return Object.fromEntries(
      names
        .filter(name => texts[keyOf(shelf, name)])
        .map(name => [name, unpack(texts[keyOf(shelf, name)])]),
    );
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
