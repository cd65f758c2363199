// Forecourts type their own names, so "BP" also comes as "Bp Leeds Road".

// A fuel's own brand comes before that of the shop or firm that sells it.
const BRANDS = [
  ...['BP', 'Esso', 'Shell', 'Texaco', 'Jet', 'Gulf', 'Murco', 'Valero'],
  ...['Maxol', 'Essar', 'Gleaner', 'Emo', 'Pace', 'Nicholl', 'Circle K'],
  ['TotalEnergies', 'total( ?energies)?'],
  ...['Tesco', 'Asda', 'Morrisons', 'Waitrose', 'Costco', 'Applegreen'],
  ["Sainsbury's", "sainsbury['’]?s?"],
  ['Co-op', 'co[- ]?op'],
  ['Harvest Energy', 'harvest'],
  ...['EG On The Move', 'Welcome Break', 'Spar'],
].map(brand => {
  const [name, spelling = name] = [brand].flat();
  return { name, pattern: new RegExp(`\\b${spelling}\\b`, 'i') };
});

const NO_NAME = /^(none|n\/?a|null|unbranded|no brand|[\W\d]*)$/i;
const COMPANY_ENDING = /[ ,]+(ltd|limited|plc|llp)\.?$/i;
const PREMISES =
  /\b(garage|station|services|motors|stores?|shop|ltd|limited|express)$/i;
const STREET =
  /\b(road|rd|street|st|lane|way|avenue|drive|by-?pass|terrace|parade|[abm]\d{1,4})$/i;
const MOST_CHARACTERS = 120;

const squeeze = text =>
  String(text ?? '')
    .slice(0, MOST_CHARACTERS)
    .replace(/\s+/g, ' ')
    .trim();

/** Text in mixed case was typed with care, and is left as it is. */
function titleCase(text) {
  if (/[a-z]/.test(text) && /[A-Z]/.test(text)) return text;
  return text
    .toLowerCase()
    .replace(/(?<![\p{L}\d'’])\p{L}/gu, letter => letter.toUpperCase());
}

export function tidyBrand({ brandName, tradingName }) {
  const given = [brandName, tradingName]
    .map(squeeze)
    .find(name => !NO_NAME.test(name));
  if (!given) return 'Independent';
  const brand = BRANDS.find(({ pattern }) => pattern.test(given));
  return brand?.name ?? titleCase(given.replace(COMPANY_ENDING, ''));
}

/** The street and town. A first line often holds the whole address. */
export function tidyAddress({ addressLines, town }) {
  const parts = addressLines
    .map(squeeze)
    .join(',')
    .replace(/(^|,) ?(\d[\d -]*[a-z]?), ?/i, '$1$2 ')
    .split(',')
    .map(squeeze)
    .filter(Boolean);
  const street =
    parts.find(part => STREET.test(part)) ??
    parts.find(part => !PREMISES.test(part)) ??
    parts[0] ??
    '';
  const shown = [street, squeeze(town)].map(titleCase).filter(Boolean);
  return [...new Set(shown)].join(', ');
}
