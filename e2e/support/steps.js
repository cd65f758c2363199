import { randomUUID } from 'node:crypto';
import axios from 'axios';

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

export const openTab = (page, name) =>
  page.getByRole('tab', { name, exact: true }).click();

/** Chooses `value` in the DateField with this label. */
export async function pickDate(page, label, value) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByLabel(/^Pick a (date|time)$/).fill(value);
  await button(page, 'Done').click();
}

/** A new account, made through the API. `api` is axios, signed in as it. */
export async function createDriver(backend, details) {
  const form = {
    name: 'Test Driver',
    email: `${randomUUID().slice(0, 8)}@example.com`,
    password: randomUUID(),
    ...details,
  };
  const { data } = await axios.post(`${backend.url}/auth/sign-up`, form);
  const api = axios.create({
    baseURL: backend.url,
    headers: { Authorization: `Bearer ${data.accessToken}` },
  });
  return { ...form, ...data, api };
}

export async function submitSignIn(page, { email, password }) {
  await page.getByRole('textbox', { name: 'Email', exact: true }).fill(email);
  await page
    .getByRole('textbox', { name: 'Password', exact: true })
    .fill(password);
  await button(page, 'Sign in').click();
}

/** Opens the app and signs in, as far as the tabs. */
export async function signIn(page, driver) {
  await page.goto('/');
  await submitSignIn(page, driver);
  await page.getByRole('tablist').waitFor();
}
