import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { addDays } from '@zoneahead/core/time/calendar';
import { londonDate } from '@zoneahead/core/time/london';
import { TEST_LOGIN } from '../testLogin.js';

// Green; amber for its MOT; red for its insurance.
const VEHICLES = [
  { reg: 'LM63XKD', insuredDays: 158, category: 'car', euroStandard: 5 },
  { reg: 'YR19HWT', insuredDays: 240, category: 'car' },
  { reg: 'BD15PXN', insuredDays: 5, category: 'van', nickname: 'Work van' },
];

export async function seedGarage({ url, clock }) {
  const { data: session } = await axios.post(`${url}/auth/sign-in`, TEST_LOGIN);
  const api = axios.create({
    baseURL: url,
    headers: { Authorization: `Bearer ${session.accessToken}` },
  });
  const { vehicles: held } = (await api.get('/vehicles')).data;
  for (const { reg, insuredDays, ...answers } of VEHICLES.slice(held.length)) {
    const found = await api.get('/vehicles/lookup', { params: { reg } });
    await api.post('/vehicles', {
      ...found.data,
      ...answers,
      id: randomUUID(),
      insuranceExpiry: addDays(londonDate(clock.now()), insuredDays),
    });
  }
}
