import { randomUUID } from 'node:crypto';

/** Puts a vehicle in the driver's garage through the API, and gives it back. */
export async function addVehicle(driver, details) {
  const body = { id: randomUUID(), ...details };
  return (await driver.api.post('/vehicles', body)).data;
}

/** Adds a car that the DVSA stand-in knows, with its MOT history. */
export async function addKnownVehicle(driver, reg, answers) {
  const found = await driver.api.get('/vehicles/lookup', { params: { reg } });
  return addVehicle(driver, { ...found.data, category: 'car', ...answers });
}

export const garageOf = async driver =>
  (await driver.api.get('/vehicles')).data.vehicles;
