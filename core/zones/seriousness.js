const RANKS = { ban: 0, charge: 1, free: 2 };

/** Orders things with an `outcome`: bans, then charges, then the rest. */
export const bySeriousness = (a, b) => RANKS[a.outcome] - RANKS[b.outcome];

export const worstOutcome = assessments =>
  [...assessments].sort(bySeriousness)[0]?.outcome ?? 'free';
