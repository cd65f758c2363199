import { describeAround } from './describeAround.js';
import { at, CLEAN_PETROL, OLD_DIESEL, zone } from './test/catalogue.js';

const row = (id, distanceM) => ({
  zone: { ...zone(id), polygon: {} },
  isInside: distanceM === 0,
  distanceM,
});

test.each([
  ['In ULEZ', 'No charge for this vehicle', CLEAN_PETROL, 5000],
  ['Congestion Charge, 400\u00A0m', '£18 a day', CLEAN_PETROL, 400],
  ['In Congestion Charge and ULEZ', '£30.50 a day', OLD_DIESEL, 0],
  ['In Congestion Charge and ULEZ', 'Up to £30.50 a day', null, 0],
])('in London a driver reads "%s: %s"', (title, detail, driven, centreM) => {
  const rows = [row('london-ulez', 0), row('london-ccz', centreM)];
  expect(describeAround(rows, driven, at('2027-01-12 10:00'))).toMatchObject({
    title,
    detail: expect.stringMatching(`^${detail}`),
  });
});
