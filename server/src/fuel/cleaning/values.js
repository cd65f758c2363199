// Numbers and times as Fuel Finder, or a spreadsheet after it, writes them.

const ISO_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:[\d:.]+) ?(Z|[+-][\d:]{4,5})?$/;
const PRINTED_TIME = /^\w{3} \w{3} \d\d? \d{4} [\d:]{8} GMT[+-]\d{4}/i;

/** NaN unless it is one number, such as 137.9, "137,9p" or "'0137.9000". */
export function readNumber(value) {
  const text = String(value)
    .normalize('NFKC')
    .replace(/^'|[£\s]|(p|ppl|p\/l)$/gi, '')
    .replace('\u2212', '-');
  return Number(text.replace(',', text.includes('.') ? '' : '.') || NaN);
}

/** NaN for a spelling such as 01/02/2026, which could be either of two days. */
export function readTime(text) {
  const [, date, clock, zone = 'Z'] = ISO_TIME.exec(text) ?? [];
  if (date) return Date.parse(`${date}T${clock}${zone}`);
  return PRINTED_TIME.test(text) ? Date.parse(text) : NaN;
}

export const median = values =>
  Float64Array.from(values).sort()[Math.floor(values.length / 2)];

export const isWithin = (value, { least, most }) =>
  value >= least && value <= most;
