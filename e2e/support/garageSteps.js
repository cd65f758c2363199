import { button, openTab } from './steps.js';

/** A vehicle's card on the tab that is showing, by its spaced plate. */
export const cardFor = (page, plate) =>
  page.getByRole('button', { name: plate });

/** Text on the screen in front, since those behind it are still in the page. */
export const shown = (page, text) =>
  page.getByText(text).filter({ visible: true });

export async function findPlate(page, plate) {
  await openTab(page, 'Garage');
  await button(page, 'Add a vehicle').click();
  await page.getByRole('textbox', { name: 'Registration' }).fill(plate);
  await button(page, 'Find vehicle').click();
}

/** Saves the vehicle being added, and waits for its own page. */
export async function saveVehicle(page) {
  await button(page, 'Save vehicle').click();
  await button(page, 'Book MOT').waitFor();
}

export async function backToHome(page) {
  await button(page, 'Back').click();
  await openTab(page, 'Home');
}
