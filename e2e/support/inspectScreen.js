import { join } from 'node:path';
import { expect } from '@playwright/test';
import axe from 'axe-core';
import { phoneRemote } from './phoneRemote.js';

const {
  SCREENSHOT_DIR,
  SCREENSHOT_WIDTHS = '390',
  SCREENSHOT_HEIGHT,
  SCREENSHOT_TEXT,
} = process.env;
const SETTLE_MS = 400;

async function seriousFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ iframes: false, resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

export const untilMapsDrawn = page =>
  expect(page.locator('[data-drawing]:visible')).toHaveCount(0);

async function photograph(page, name) {
  const usual = page.viewportSize();
  for (const width of SCREENSHOT_WIDTHS.split(',').map(Number)) {
    await page.setViewportSize({
      width,
      height: Number(SCREENSHOT_HEIGHT ?? (width < 360 ? 640 : usual.height)),
    });
    await page.waitForTimeout(SETTLE_MS);
    await untilMapsDrawn(page);
    await page.screenshot({
      path: join(SCREENSHOT_DIR, `${name}-${width}.png`),
    });
  }
  await page.setViewportSize(usual);
}

async function photographLargeText(page, name) {
  const isApp = await page.evaluate(() => 'phone' in window);
  if (!isApp) return;
  const phone = phoneRemote(page);
  for (const percent of SCREENSHOT_TEXT.split(',')) {
    await phone.setTextScale(percent / 100);
    await photograph(page, `${name}-text${percent}`);
  }
  await phone.setTextScale(1);
}

/**
 * Checks what is on screen with axe, by day and by night. With SCREENSHOT_DIR
 * set it also saves pictures, at each of SCREENSHOT_WIDTHS, and again with
 * text at each percentage in SCREENSHOT_TEXT. A large SCREENSHOT_HEIGHT shows
 * the whole of a long page.
 */
export async function inspectScreen(page, name) {
  if (SCREENSHOT_DIR && SCREENSHOT_TEXT) await photographLargeText(page, name);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    if (SCREENSHOT_DIR) await photograph(page, `${name}-${colorScheme}`);
    await expect
      .poll(() => seriousFaults(page), `${name}, ${colorScheme}`)
      .toEqual([]);
  }
}
