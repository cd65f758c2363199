import { londonTime } from '@zoneahead/core/time/london';
import { endRequested, startDrive } from '../src/store/slices/drive';
import { changeTrip, saveTrip, selectTrip } from '../src/store/slices/trips';
import { startDriving, TUESDAY, WEDNESDAY } from './driveRig';

const TRIP = {
  id: 'trip-1',
  destination: { label: 'Hexham' },
  departAt: londonTime(WEDNESDAY, '09:00'),
};
const NORTHWARD = Array.from({ length: 60 }, (_, second) => ({
  lat: 54.5 + second * 0.0002,
  lng: -2,
  speedMps: 22,
  headingDeg: 0,
}));

async function withSavedTrip() {
  const app = await startDriving();
  await app.act(endRequested());
  await app.act(saveTrip(TRIP));
  return app;
}

const tripIn = app => selectTrip(app.getState(), TRIP.id);
const noticeTimes = app =>
  app.phone
    .state()
    .scheduled.filter(({ id }) => id.startsWith('trip/'))
    .map(({ fireAt }) => fireAt);

test('a new departure moves the reminder, and outlives a restart offline', async () => {
  const app = await withSavedTrip();
  expect(noticeTimes(app)).toEqual([TRIP.departAt]);
  const departAt = londonTime(WEDNESDAY, '18:10');
  await app.act(changeTrip(TRIP.id, { departAt }));
  expect(noticeTimes(app)).toEqual([departAt]);
  expect(tripIn(await app.reopen())).toMatchObject({ departAt });
});

test("trying tomorrow's trip without moving leaves it planned", async () => {
  const app = await withSavedTrip();
  await app.act(startDrive(TRIP.id));
  expect(tripIn(app).status).toBe('driving');
  expect(noticeTimes(app)).toEqual([]);
  await app.act(endRequested());
  expect(tripIn(app)).toMatchObject({ ...TRIP, status: 'planned' });
  expect(noticeTimes(app)).toEqual([TRIP.departAt]);
});

test('a trip driven a day early is completed at the time it was driven', async () => {
  const app = await withSavedTrip();
  await app.act(startDrive(TRIP.id));
  await app.travel(NORTHWARD);
  await app.act(endRequested());
  expect(tripIn(app)).toEqual({
    ...TRIP,
    status: 'completed',
    departAt: londonTime(TUESDAY, '10:00'),
  });
});
