import { formatPence } from '../format/amounts.js';
import { capitalise, listOf } from '../format/words.js';
import { CATEGORIES, CATEGORY_PLURALS } from '../vehicles/kinds.js';
import { chargesOn } from './tariff.js';

function describeTerms(zone, rules) {
  if (!rules.length) return { price: 'Free', condition: null };
  const amounts = rules.map(rule => rule.amountPence).sort((a, b) => a - b);
  const isByEmissions = rules.every(rule => rule.noncompliantOnly);
  const tiers = rules.length > 1 ? 'Depends on emissions' : null;
  return {
    price: zone.prohibits ? 'Banned' : amounts.map(formatPence).join(' or '),
    condition: isByEmissions ? 'If below the emission standard' : tiers,
  };
}

/** `{ vehicles, price, condition }` for each set of categories priced alike. */
export function priceList(zone, date) {
  const rows = [];
  for (const category of CATEGORIES) {
    const terms = describeTerms(zone, chargesOn(zone, category, date));
    const alike = rows.find(
      row => row.price === terms.price && row.condition === terms.condition,
    );
    if (alike) alike.plurals.push(CATEGORY_PLURALS[category]);
    else rows.push({ ...terms, plurals: [CATEGORY_PLURALS[category]] });
  }
  return rows.map(({ plurals, ...terms }) => ({
    vehicles: capitalise(listOf(plurals)),
    ...terms,
  }));
}
