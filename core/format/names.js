const TITLE = /^(mr|mrs|ms|miss|mx|dr|prof|rev|sir|dame)\.?\s+/i;

const wordsOf = name => name.replace(TITLE, '').split(/\s+/);

/** What to call someone: "Mary" for Mrs Mary Shah, but "Dr Shah" for Dr Shah. */
export function familiarName(name) {
  const [first, ...rest] = wordsOf(name);
  const isInitial = /^.\.?$/.test(first);
  return rest.length && !isInitial ? first : name;
}

export function initialsOf(name) {
  const [first, ...rest] = wordsOf(name).map(word => [...word][0]);
  return `${first}${rest.pop() ?? ''}`.toUpperCase();
}
