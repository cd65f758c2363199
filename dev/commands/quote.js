import { object } from 'yup';
import { routeVisits } from '@zoneahead/core/geometry/routeVisits';
import { momentField } from '@zoneahead/core/schemas/fields';
import {
  vehicleChangeRules,
  vehicleFormRules,
} from '@zoneahead/core/schemas/vehicle';
import { priceTrip } from '@zoneahead/core/zones/priceTrip';
import { answerLines } from './answerLines.js';
import { trackField } from './trackField.js';

const isPoint = point => point?.length === 3 && point.every?.(Number.isFinite);

const schema = object({
  vehicle: vehicleChangeRules.concat(vehicleFormRules).required(),
  departAt: momentField().required(),
  route: trackField()
    .min(2)
    .test('points', 'A route point is [seconds, lat, lng]', route =>
      route?.every(isPoint),
    ),
});

function answer({ id, vehicle, departAt, route }, { zones, index }) {
  const points = route.map(([atS, lat, lng]) => ({ atS, lat, lng }));
  const { totalPence, prohibited } = priceTrip({
    zones,
    visits: routeVisits(index, points),
    vehicle,
    departAt: Date.parse(departAt),
  });
  return [{ id, totalPence, prohibited }];
}

await answerLines({ name: 'quote', schema, answer });
