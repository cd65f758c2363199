import { randomUUID } from 'node:crypto';

/** Puts a vehicle in the driver's garage through the API, and gives it back. */
export async function addVehicle(driver, details) {
  const body = { id: randomUUID(), ...details };
  return (await driver.api.post('/vehicles', body)).data;
}
