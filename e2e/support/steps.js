import { randomUUID } from 'node:crypto';
import axios from 'axios';

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

export const newAddress = () => `${randomUUID().slice(0, 8)}@example.com`;

export const field = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

export const heading = (page, name) => page.getByRole('heading', { name });

export const choose = (page, name) =>
  page.getByRole('radio', { name, exact: true }).click();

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
    email: newAddress(),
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
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** Opens the app and signs in, as far as the tabs. */
export async function signIn(page, driver) {
  await page.goto('/');
  await submitSignIn(page, driver);
  await page.getByRole('tablist').waitFor();
}
