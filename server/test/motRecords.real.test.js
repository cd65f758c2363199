import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { realDataPath } from '@zoneahead/core/test/realData';
import { startDvsa } from '../../dev/standIns/dvsa/startDvsa.js';
import { useTestServer } from './testServer.js';

const server = useTestServer({ standIns: { dvsa: startDvsa } });

/** Serves a captured DVSA reply, then looks it up and adds it as the app does. */
async function addCaptured(file) {
  const reply = JSON.parse(readFileSync(realDataPath('mot', file), 'utf8'));
  const { registration } = reply;
  server.standIns.dvsa.plates.push({ registration, reply });
  const { api } = await server.signUp();
  const found = await api.get('/vehicles/lookup').query({ reg: registration });
  const details = { ...found.body, id: randomUUID(), category: 'car' };
  return (await api.post('/vehicles').send(details).expect(201)).body;
}

test('a 2006 Audi, with a fail and its pass in the same second', async () => {
  const { tests, ...vehicle } = await addCaptured(
    'real-audi-2006-diesel-excerpt.json',
  );
  expect(vehicle).toMatchObject({
    make: 'Audi',
    model: 'A4',
    fuelType: 'diesel',
    firstUsedDate: '2006-05-31',
    motExpiry: '2026-05-09',
    hasRecall: false,
  });
  expect(tests).toHaveLength(11);
  expect(tests[0]).toMatchObject({ odometerValue: 181892, odometerUnit: 'MI' });
  expect(tests.slice(7, 9)).toMatchObject([
    { result: 'PASSED' },
    { result: 'FAILED', defects: [{ type: 'PRS' }, { type: 'PRS' }] },
  ]);
});

test('a 2010 Land Rover', async () => {
  const { tests, ...vehicle } = await addCaptured(
    'real-landrover-2010-diesel.json',
  );
  expect(vehicle).toMatchObject({
    make: 'Land Rover',
    model: 'Discovery',
    motExpiry: '2025-09-05',
    motExempt: false,
  });
  expect(tests.map(test => test.defects.length)).toEqual([0, 1, 7, 8]);
});
