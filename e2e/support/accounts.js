import { expect } from '@playwright/test';
import { button, openTab } from './steps.js';

export const expectTab = (page, name) =>
  expect(page.getByRole('tab', { selected: true })).toContainText(name);

/** Waits for the newest mail to `to` whose subject holds `subject`. */
export async function letterTo(backend, to, subject) {
  const find = async () => {
    const { data } = await backend.control.get('/mail', { params: { to } });
    return data.messages.find(message => message.subject.includes(subject));
  };
  await expect.poll(find).toBeDefined();
  return find();
}

export async function openFromAccount(page, row) {
  await openTab(page, 'Account');
  await page.getByRole('button', { name: row }).click();
}

export async function signOut(page) {
  await openFromAccount(page, 'Sign out');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await button(page, 'Sign in').waitFor();
}

/** The text that the app has saved as `<shelf>/<slice>`, or null. */
export const storedOnPhone = (page, name) =>
  page.evaluate(
    key => window.phone.device.storage.getItem(key),
    `zoneahead/${name}`,
  );
