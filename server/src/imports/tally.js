import { formatCount } from '@zoneahead/core/format/amounts';

/** Counts, by reason, what an import mended and what it left out. */
export class Tally {
  mended = {};
  dropped = {};

  mend(reason) {
    this.mended[reason] = (this.mended[reason] ?? 0) + 1;
  }

  drop(reason, count = 1) {
    if (count) this.dropped[reason] = (this.dropped[reason] ?? 0) + count;
  }

  lines() {
    const describe = (verb, counts) =>
      Object.entries(counts)
        .sort(([, a], [, b]) => b - a)
        .map(([reason, count]) => `  ${verb} ${formatCount(count)}: ${reason}`);
    return [
      ...describe('Mended', this.mended),
      ...describe('Dropped', this.dropped),
    ];
  }
}
