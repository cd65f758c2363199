import { TEST_LOGIN } from '../dev/testLogin.js';
import { expect, test } from './support/fixtures.js';
import { cardFor, shown } from './support/garageSteps.js';
import { button, openTab, submitSignIn } from './support/steps.js';

test.use({ viewport: { width: 320, height: 640 } });

/** Runs in the page: the words that are split over lines or leave the screen. */
function damagedWords() {
  const damaged = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const node = texts.currentNode;
    for (const { 0: word, index } of node.data.matchAll(/[^\s-]+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const boxes = [...range.getClientRects()];
      const isSplit = boxes.some(({ top }) => top !== boxes[0].top);
      // An email or web address may be longer than any line.
      const isAddress = /\w\.\w+\b/.test(word) && word.length > 15;
      const isOutside = boxes.some(
        ({ left, right }) => left < 0 || right > innerWidth,
      );
      if ((isSplit && !isAddress) || isOutside) damaged.push(word);
    }
  }
  return damaged;
}

test('at 200% text on a small phone, every word stays whole and on screen', async ({
  page,
  phone,
}) => {
  async function expectWholeWords(landmark) {
    await shown(page, landmark).first().waitFor();
    await expect.poll(() => page.evaluate(damagedWords), landmark).toEqual([]);
  }

  await page.goto('/');
  await phone.setTextScale(2);
  await expect(shown(page, 'Forgot password?')).toHaveCSS('font-size', '28px');
  await expectWholeWords('Create an account');
  await submitSignIn(page, TEST_LOGIN);
  await expectWholeWords('days left');
  await openTab(page, 'Garage');
  await expectWholeWords('Diesel');
  await cardFor(page, 'LM63 XKD').click();
  await expectWholeWords('MOT history');
  await button(page, 'Edit').click();
  await expectWholeWords('Save changes');
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await openTab(page, 'Account');
  await expectWholeWords('Sign out');
  for (const [row, landmark] of [
    ['Reminders', 'On the day'],
    ['Profile', 'Signing in'],
    ['Refer a friend', 'Successful referrals'],
    ['About and privacy', 'Data credits'],
  ]) {
    await cardFor(page, row).click();
    await expectWholeWords(landmark);
    await button(page, 'Back').click();
  }
});
