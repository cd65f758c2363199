/** The words of a name, without case, accents or punctuation. */
export const nameWords = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mark}'‘’`]/gu, '')
    .replaceAll('&', ' and ')
    .match(/[a-z0-9]+/g) ?? [];

/** Words run together, so that "King's Cross" and "kingscross" are one key. */
export const nameKey = text => nameWords(text).join('');
