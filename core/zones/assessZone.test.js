import { CATEGORIES } from '../vehicles/kinds.js';
import { assessZone } from './assessZone.js';
import { priceList } from './priceList.js';
import { at, OLD_DIESEL, vehicle, zone, zones } from './test/catalogue.js';

const NOON = at('2027-01-12 12:00');

function pounds(id, subject, time = NOON) {
  const { outcome, pence } = assessZone(zone(id), subject, time);
  return outcome === 'ban' ? 'ban' : pence / 100;
}

// Car, van, motorcycle, taxi, minibus, lorry, bus.
test.each([
  ['london-ccz', '18 18 0 18 18 18 18'],
  ['london-ulez', '12.5 12.5 12.5 12.5 12.5 0 0'],
  ['london-lez', '0 100 0 0 100 300 300'],
  ['bath-caz', '0 9 0 9 9 100 100'],
  ['birmingham-caz', '8 8 0 8 8 50 50'],
  ['bradford-caz', '0 9 0 7 9 50 50'],
  ['bristol-caz', '9 9 0 9 9 100 100'],
  ['portsmouth-caz', '0 0 0 10 0 50 50'],
  ['sheffield-caz', '0 10 0 10 10 50 50'],
  ['tyneside-caz', '0 12.5 0 12.5 12.5 50 50'],
  ['glasgow-lez', 'ban ban 0 ban ban ban ban'],
  ['oxford-zez', '10 10 2 10 10 10 10'],
  ['durham-ruc', '5 5 0 5 5 5 5'],
])('%s prices Euro 2 diesels at %s', (id, expected) => {
  const prices = CATEGORIES.map(category =>
    pounds(id, vehicle(category, 'diesel', '1999-01-01', { euroStandard: 2 })),
  );
  expect(prices.join(' ')).toBe(expected);
});

test.each(CATEGORIES)(
  'a new diesel %s meets every emission standard',
  category => {
    const subject = vehicle(category, 'diesel', '2022-01-01');
    const charged = zones.filter(({ id }) => pounds(id, subject) !== 0);
    expect(charged.map(({ id }) => id)).toEqual(
      category === 'motorcycle'
        ? ['oxford-zez']
        : ['london-ccz', 'oxford-zez', 'durham-ruc'],
    );
  },
);

test.each([
  ['london-lez', 'van diesel 2013', { zoneCompliant: false }, 0],
  ['london-lez', 'van diesel 2001', {}, 100],
  ['london-lez', 'van petrol 1995', { euroStandard: 1 }, 0],
  ['london-lez', 'van other 2015', {}, 0],
  ['london-lez', 'hgv diesel 2011', {}, 100],
  ['london-lez', 'hgv diesel 2018', { zoneCompliant: false }, 100],
  ['london-lez', 'hgv diesel 2005', {}, 300],
  ['london-lez', 'bus diesel 2005', { zoneCompliant: true }, 0],
  ['london-ccz', 'car electric 2022', {}, 18],
  ['london-ccz', 'car electric 2022', { autoPay: true }, 13.5],
  ['london-ccz', 'van electric 2022', { autoPay: true }, 9],
  ['london-ccz', 'car hybrid 2022', { autoPay: true }, 18],
  ['london-ccz', 'car petrol 1980', { historicTaxClass: true }, 18],
  ['london-ccz', 'taxi diesel 2019', { exemptZoneIds: ['london-ccz'] }, 0],
  ['london-ulez', 'car petrol 1980', { exemptZoneIds: ['london-ccz'] }, 12.5],
  ['london-ulez', 'car petrol 1980', { historicTaxClass: true }, 0],
  ['london-ulez', 'car petrol 1972', {}, 0],
  ['bristol-caz', 'car petrol 1972', {}, 9],
  ['bristol-caz', 'car petrol 1972', { historicTaxClass: true }, 0],
  ['dundee-lez', 'car petrol 1980', { historicTaxClass: true }, 0],
  ['oxford-zez', 'car electric 2022', {}, 0],
  ['oxford-zez', 'car petrol 2018', {}, 4],
])('%s: a %s with %j owes £%d', (id, kind, details, expected) => {
  const [category, fuel, year] = kind.split(' ');
  expect(pounds(id, vehicle(category, fuel, `${year}-06-01`, details))).toBe(
    expected,
  );
});

test('prices and discounts change on their dates', () => {
  const electric = vehicle('car', 'electric', '2022-01-01', { autoPay: true });
  expect(pounds('london-ccz', OLD_DIESEL, at('2025-12-24 12:00'))).toBe(15);
  expect(pounds('london-ccz', OLD_DIESEL, at('2026-01-02 12:00'))).toBe(18);
  expect(pounds('london-ccz', electric, at('2025-12-24 12:00'))).toBe(0);
  expect(pounds('london-ccz', electric, at('2030-03-03 12:00'))).toBe(13.5);
  expect(pounds('london-ccz', electric, at('2030-03-04 12:00'))).toBe(15.75);
});

test('an electric car off Auto Pay is told of the discount that it misses', () => {
  const electric = vehicle('car', 'electric', '2022-01-01');
  expect(assessZone(zone('london-ccz'), electric, NOON).reason).toBe(
    'Electric cars get 25% off on Auto Pay. Without it, they pay in full.',
  );
});

test('out of hours a zone still applies, but costs nothing', () => {
  expect(
    assessZone(zone('london-ccz'), OLD_DIESEL, at('2027-01-12 19:00')),
  ).toMatchObject({
    outcome: 'free',
    applies: true,
    pence: 0,
    dailyPence: 1800,
  });
});

test('with no vehicle, only a price that depends on emissions is unconfirmed', () => {
  expect(assessZone(zone('london-ulez'), null, NOON)).toMatchObject({
    pence: 1250,
    isUnconfirmed: true,
  });
  expect(assessZone(zone('london-ccz'), null, NOON).isUnconfirmed).toBe(false);
});

test('a 30-year-old car is warned off in Scotland, and told it may be exempt', () => {
  const classic = vehicle('car', 'petrol', '1994-01-01', { euroStandard: 1 });
  expect(assessZone(zone('glasgow-lez'), classic, NOON)).toMatchObject({
    outcome: 'ban',
    penaltyPence: 6000,
    isUnconfirmed: true,
    reason: expect.stringContaining('original state'),
  });
});

test('the price list joins categories that are priced alike', () => {
  const rows = priceList(zone('london-lez'), '2027-01-12');
  expect(rows.map(row => `${row.vehicles}: ${row.price}`)).toEqual([
    'Cars, motorcycles and taxis: Free',
    'Vans and minibuses: £100',
    'Lorries and buses: £100 or £300',
  ]);
});
