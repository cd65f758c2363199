/** A listener's predicate: true when any selector's value has changed. */
export const onChange =
  (...selectors) =>
  (action, state, before) =>
    selectors.some(select => select(state) !== select(before));
