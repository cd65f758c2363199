import { encodeRoute } from '../geometry/routeLine.js';
import { at, OLD_DIESEL, vehicle, zone } from '../zones/test/catalogue.js';
import { uncoveredZonesNear } from './uncoveredZones.js';

const [oxford, durham] = ['oxford-zez', 'durham-ruc'].map(zone);
const TO_OXFORD = {
  departAt: at('2027-01-12 10:00'),
  routePolyline: encodeRoute([
    { lat: 51.456, lng: -0.971 },
    { lat: 51.7535, lng: -1.27 },
  ]),
};

test('a trip names an unmapped zone by its route, if the vehicle would pay', () => {
  const near = car => uncoveredZonesNear(TO_OXFORD, [oxford, durham], car);
  expect(near(OLD_DIESEL)).toEqual([oxford]);
  expect(near(vehicle('car', 'electric', '2022-03-01'))).toEqual([]);
});
