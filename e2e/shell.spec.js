import { expect, test } from './support/fixtures.js';
import { inspectScreen } from './support/inspectScreen.js';
import { openTab, signIn } from './support/steps.js';

test('a driver reaches every tab, and is still signed in after a restart', async ({
  page,
  driver,
}) => {
  await signIn(page, driver);
  for (const name of ['Plan', 'Map', 'Garage', 'Account', 'Home']) {
    await openTab(page, name);
    await expect(page.getByRole('tab', { selected: true })).toContainText(name);
  }
  await page.reload();
  await expect(page.getByRole('tab')).toHaveCount(5);
  await inspectScreen(page, 'shell');
});
