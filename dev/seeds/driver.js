import axios from 'axios';
import { TEST_LOGIN } from '../testLogin.js';

export async function seedDriver({ url }) {
  await axios.post(`${url}/auth/sign-up`, {
    ...TEST_LOGIN,
    name: 'Test Driver',
  });
}
