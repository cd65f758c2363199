import { button, openTab, pickDate, signIn } from './steps.js';
import { addVehicle } from './vehicles.js';

export async function openPlan({ page, driver }, ...vehicles) {
  for (const vehicle of vehicles) await addVehicle(driver, vehicle);
  await signIn(page, driver);
  await openTab(page, 'Plan');
}

/** `end` is From or To. */
export const endField = (page, end) =>
  page.getByRole('button', { name: new RegExp(`^${end}:`) });

export const searchBox = page =>
  page.getByRole('textbox', { name: 'Town, street, station or postcode' });

export const matches = page =>
  page.getByRole('group', { name: 'Matching places' }).getByRole('button');

export async function pickPlace(page, end, name) {
  await endField(page, end).click();
  await searchBox(page).fill(name);
  await matches(page).first().click();
}

export async function leaveAt(page, date, time) {
  await page.getByRole('radio', { name: 'Leave later' }).click();
  await pickDate(page, 'Date', date);
  await pickDate(page, 'UK time', time);
}

export async function priceTrip(page, from, to) {
  if (from) await pickPlace(page, 'From', from);
  if (to) await pickPlace(page, 'To', to);
  await button(page, 'Price this trip').click();
}

export const zoneStep = (page, name) => page.getByRole('listitem', { name });

export const billLine = (page, name) =>
  page.getByRole('group', { name, exact: true });

export const total = page => billLine(page, 'Total estimate').getByText(/^£/);
