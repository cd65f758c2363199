import { randomUUID } from 'node:crypto';
import { encodeRoute } from '@zoneahead/core/geometry/routeLine';
import { OLD_DIESEL } from '../../dev/samples/vehicles.js';

export const CAMDEN = { lat: 51.539, lng: -0.1426 };
const BRIXTON = { lat: 51.4626, lng: -0.1146 };

/** A plate that the DVSA stand-in has a history for. */
export const TESTED_PLATE = 'AB12CDE';

export const tripBody = (label = 'Brixton') => ({
  id: randomUUID(),
  origin: { ...CAMDEN, label: 'Camden Town' },
  destination: { ...BRIXTON, label },
  departAt: '2027-03-02T10:00:00Z',
  routePolyline: encodeRoute([CAMDEN, BRIXTON]),
  timing: [[1, 1800]],
  distanceM: 8700,
});

/**
 * A driver with a row in every table that can hold one. `traces` lists what
 * would give them away: their ids, and a mark that is in each text they typed.
 */
export async function signUpBusyDriver(server) {
  const mark = randomUUID().slice(0, 18);
  const vehicleId = randomUUID();
  const writeId = randomUUID();
  const referrer = await server.signUp();
  const driver = await server.signUp({
    name: mark,
    referralCode: referrer.user.referralCode,
  });
  const { api, user } = driver;
  const trip = { ...tripBody(mark), vehicleId };
  const lookUp = () =>
    api.get('/vehicles/lookup').query({ reg: TESTED_PLATE }).expect(200);

  await lookUp();
  await api
    .post('/vehicles')
    .set('Idempotency-Key', writeId)
    .send({
      ...OLD_DIESEL,
      id: vehicleId,
      registration: TESTED_PLATE,
      nickname: mark,
      insuranceExpiry: '2027-06-01',
    })
    .expect(201);
  await lookUp();
  await api.post('/trips').send(trip).expect(201);
  await api
    .post('/booking-referrals')
    .send({ vehicleId, partnerId: mark })
    .expect(201);
  await api.post('/feedback').send({ rating: 2, comment: mark }).expect(201);

  return {
    ...driver,
    referrer,
    vehicleId,
    tripId: trip.id,
    writeId,
    traces: [user.id, user.email, user.referralCode, vehicleId, mark],
  };
}
