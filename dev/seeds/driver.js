import axios from 'axios';
import {
  setProvedEmail,
  updateProfile,
} from '../../server/src/accounts/accounts.sql.js';
import { TEST_LOGIN } from '../testLogin.js';

export async function seedDriver({ url, database }) {
  // A first start that was interrupted may have left the account half made.
  await database.query('DELETE FROM users WHERE email = $1', [
    TEST_LOGIN.email,
  ]);
  const { data } = await axios.post(`${url}/auth/sign-up`, {
    ...TEST_LOGIN,
    name: 'Test Driver',
  });
  // Left unproved, the test password would go at the first email sign-in.
  await setProvedEmail(database, data.user.id, TEST_LOGIN.email);
  await updateProfile(database, data.user.id, { postcode: 'NW1 8NH' });
}
