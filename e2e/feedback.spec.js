import { roadInto } from '../dev/phone/straightRoad.js';
import { expect, test } from './support/fixtures.js';
import { inspectScreen } from './support/inspectScreen.js';
import { button, openTab, signIn } from './support/steps.js';

const sheetOn = page =>
  page.getByRole('dialog', { name: 'How is ZoneAhead doing?' });
const stars = (page, count) =>
  page.getByRole('radio', { name: `${count} star` });
const comments = page => page.getByRole('textbox', { name: 'Comments' });
const send = page => button(sheetOn(page), 'Send feedback').click();

async function openSheet(page) {
  await openTab(page, 'Account');
  await button(page, 'Send feedback').click();
}

async function closeSheet(page) {
  await button(page.getByRole('dialog'), 'Close').click();
}

const storedFor = (backend, driver) =>
  backend.database.rows(
    'SELECT rating, comment FROM feedback WHERE user_id = $1 ORDER BY id',
    [driver.user.id],
  );

const reviewsOn = async phone =>
  (await phone.state()).handoffs.filter(({ kind }) => kind === 'review');

test.beforeEach(({ page, driver }) => signIn(page, driver));

test('Acceptance 12: a 2-star rating is stored with its comment, and no review prompt appears', async ({
  page,
  phone,
  backend,
  driver,
}) => {
  const comment = 'The warning on the A40 came too late to turn off.';
  await openSheet(page);
  await inspectScreen(page, 'feedback-empty');
  await stars(page, 2).click();
  await comments(page).fill(comment);
  await inspectScreen(page, 'feedback-low');
  await send(page);

  await expect(page.getByText('Thank you.')).toBeVisible();
  await expect(sheetOn(page)).toBeHidden();
  expect(await storedFor(backend, driver)).toEqual([{ rating: 2, comment }]);
  expect(await reviewsOn(phone)).toEqual([]);
});

test('mistakes are named, a draft outlives the sheet, and five stars ask for a review', async ({
  page,
  phone,
  backend,
  driver,
}) => {
  const essay = 'Very good. '.repeat(100).slice(0, 1000);
  await openSheet(page);
  await comments(page).fill(`${essay}!`);
  await send(page);
  await expect(sheetOn(page).getByRole('alert')).toHaveText([
    'Choose a rating',
    'Remove 1 character. The limit is 1,000.',
  ]);
  await inspectScreen(page, 'feedback-mistakes');

  await comments(page).fill(essay);
  await stars(page, 5).click();
  await closeSheet(page);
  await expect(sheetOn(page)).toBeHidden();
  await openSheet(page);
  await expect(stars(page, 5)).toBeChecked();
  await expect(comments(page)).toHaveValue(essay);
  await send(page);
  await expect.poll(() => reviewsOn(phone)).toHaveLength(1);
  expect(await storedFor(backend, driver)).toEqual([
    { rating: 5, comment: essay },
  ]);
});

test('the sheet is offered after the third trip, and stays away once dismissed', async ({
  page,
}) => {
  const summary = page.getByRole('dialog', { name: 'Drive summary' });
  async function completeTrip() {
    await button(page, 'Start drive').click();
    await page.waitForFunction(() => window.phone.state().ongoing);
    await page.evaluate(
      fixes => {
        for (const fix of fixes) {
          window.phone.clock.set(window.phone.clock.now() + 1000);
          window.phone.sendFix(fix);
        }
      },
      roadInto('london-ulez').drive(4000, 3700),
    );
    await button(page, 'End drive').click();
    await closeSheet(page);
    await expect(summary).toBeHidden();
  }

  await openTab(page, 'Map');
  await completeTrip();
  await completeTrip();
  await expect(sheetOn(page)).toBeHidden();
  await completeTrip();
  await expect(sheetOn(page)).toBeVisible();
  await closeSheet(page);
  await completeTrip();
  await expect(sheetOn(page)).toBeHidden();
});
