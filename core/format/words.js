export const capitalise = text => text.charAt(0).toUpperCase() + text.slice(1);

/** a, b and c */
export const listOf = items =>
  items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;

/** Keeps words together on one line. */
export const unbroken = text => text.replaceAll(' ', '\u00a0');

/** a · b · c, passing over any that are empty. */
export const dotted = (...facts) => facts.filter(Boolean).join(' · ');

/** The same, but a line wraps only between the facts. */
export const dottedUnbroken = (...facts) =>
  facts.filter(Boolean).map(unbroken).join('\u00a0· ');
