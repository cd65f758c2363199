import { roadInto } from '../dev/phone/straightRoad.js';
import { CLEAN_PETROL, OLD_DIESEL } from '../dev/samples/vehicles.js';
import {
  banner,
  endDrive,
  startDriving,
  travel,
  untilDriving,
  wait,
} from './support/driving.js';
import { expect, test as base } from './support/fixtures.js';
import { inspectScreen } from './support/inspectScreen.js';
import { button, openTab } from './support/steps.js';

const centre = roadInto('london-ccz');

const test = base.extend({
  drive: ({ page, phone, driver }, use) =>
    use(options =>
      startDriving(
        { page, phone, driver },
        { vehicle: CLEAN_PETROL, from: centre.at(1200), ...options },
      ),
    ),
});

const spoken = async phone =>
  (await phone.state()).spoken.map(({ text }) => text);

test('Acceptance 7: a second approach within 30 minutes shows no new banner', async ({
  page,
  phone,
  drive,
}) => {
  const road = roadInto('birmingham-caz');
  await drive({ vehicle: OLD_DIESEL, from: road.at(400) });
  await expect(banner(page)).toHaveCount(1);
  await expect(banner(page)).toContainText(
    /0 m.*£8.*Birmingham CAZ.*Operating.*24 hours/s,
  );

  await travel(page, road.drive(400, 2000));
  await expect(banner(page)).toHaveCount(0);
  await travel(page, road.drive(2000, 400));
  await expect(page.getByText('Birmingham CAZ, 400 m')).toBeVisible();
  await expect(banner(page)).toHaveCount(0);
  expect(await spoken(phone)).toHaveLength(1);
});

test('a drive into central London warns, and ends with what to pay', async ({
  page,
  phone,
  drive,
}) => {
  await drive({ vehicle: OLD_DIESEL });
  await expect(banner(page)).toContainText(
    /In the zone.*£12.50.*ULEZ.*LEZ.*No charge/s,
  );
  await inspectScreen(page, 'drive-inside');
  await travel(page, centre.drive(1200, 450));
  await expect(banner(page)).toContainText(
    /4\d0 m.*£18.*Congestion Charge.*until 18:00/s,
  );
  await inspectScreen(page, 'drive-approach');
  await travel(page, centre.drive(440, -200));
  await expect(banner(page)).toContainText(/Entered.*£18/s);

  const summary = await endDrive(page);
  await expect(summary).toContainText('£30.50 to pay');
  await expect(summary).toContainText('or £21 by midnight on Fri 15 Jan');
  await expect(summary).toContainText('Free to leave after 18:00');
  await inspectScreen(page, 'drive-summary');
  await button(summary, 'Close').click();

  await openTab(page, 'Home');
  const charge = page.getByRole('article', { name: 'Congestion Charge' });
  await charge.getByRole('button', { expanded: false }).click();
  await charge.getByRole('link', { name: 'Pay at tfl.gov.uk' }).click();
  expect((await phone.state()).handoffs).toMatchObject([
    { url: expect.stringMatching(/^https:\/\/tfl\.gov\.uk\//) },
  ]);
  await inspectScreen(page, 'home-to-pay');
  await button(charge, 'Paid').click();
  await expect(charge).toHaveCount(0);
  await page.getByRole('button', { name: 'Recent charges' }).click();
  await expect(page.getByText('£12.50 to pay')).toBeVisible();
  await inspectScreen(page, 'to-pay');
  await button(charge, 'Undo').click();
  await expect(page.getByText('£30.50 to pay')).toBeVisible();
});

test('in the background an alert is a notification, which opens the map', async ({
  page,
  phone,
  drive,
}) => {
  await drive();
  await openTab(page, 'Garage');
  await phone.setActive(false);
  await travel(page, centre.drive(1200, 400));
  const { shown } = await phone.state();
  expect(shown).toMatchObject([
    {
      isUrgent: true,
      title: expect.stringMatching(/^Congestion Charge.*£18$/),
      body: expect.stringMatching(/Operating until 18:00.*Mon–Fri 07:00–18:00/),
    },
  ]);
  await phone.setActive(true);
  await phone.openLink(shown[0].link);
  await expect(button(page, 'End drive')).toBeVisible();
});

test('lost GPS is shown, and announced once', async ({
  page,
  phone,
  drive,
}) => {
  await drive();
  await wait(page, 31);
  await expect(page.getByRole('status')).toContainText('No GPS signal');
  await inspectScreen(page, 'drive-no-signal');
  await wait(page, 300);
  expect(await spoken(phone)).toEqual([
    'GPS signal lost. Watch for zone signs.',
  ]);
  await travel(page, centre.drive(1200, 1100));
  await expect(page.getByRole('status')).toContainText('Drive mode is on');
});

test('a drive resumes after a reload, with no alert lost or repeated', async ({
  page,
  phone,
  drive,
}) => {
  await drive();
  await travel(page, centre.drive(1200, 300));
  expect(await spoken(phone)).toHaveLength(1);
  await expect(banner(page)).toContainText('£18');
  await page.reload();
  await untilDriving(page);
  await travel(page, centre.drive(290, -200));
  expect(await spoken(phone)).toEqual([
    expect.stringContaining('You have entered'),
  ]);
  await expect(page.getByRole('article')).toHaveCount(1);
});

test('hours that begin while inside are announced', async ({ page, drive }) => {
  await drive({ from: centre.at(-500), time: '06:40' });
  await expect(banner(page)).toContainText(
    /No charge.*Not operating until 07:00/s,
  );
  await inspectScreen(page, 'drive-free');
  await travel(page, centre.stand(-500, 19 * 60));
  await expect(async () => {
    await travel(page, centre.stand(-500, 10));
    await expect(banner(page)).toContainText(/Now operating.*£18/s, {
      timeout: 500,
    });
  }).toPass({ intervals: [0] });
});

test('a drive across midnight owes two days', async ({ page, drive }) => {
  await drive({ vehicle: OLD_DIESEL, from: centre.at(6000), time: '23:56' });
  await travel(page, centre.drive(6000, 2000));
  const summary = await endDrive(page);
  await expect(summary).toContainText('£25 to pay');
  await expect(summary.getByRole('article')).toContainText([
    'Tue 12 Jan',
    'Wed 13 Jan',
  ]);
});

test('a Scottish zone is a ban, with nothing to pay', async ({
  page,
  drive,
}) => {
  const road = roadInto('glasgow-lez');
  await drive({ vehicle: OLD_DIESEL, from: road.at(900) });
  await travel(page, road.drive(900, 300));
  await expect(banner(page)).toContainText(
    /Do not enter.*Glasgow LEZ.*£60 penalty/s,
  );
  await inspectScreen(page, 'drive-ban');
  await travel(page, road.drive(290, -200));
  const summary = await endDrive(page);
  await expect(summary).toContainText('a £60 penalty may come by post');
  await expect(summary.getByRole('article')).toHaveCount(0);
  await inspectScreen(page, 'drive-summary-ban');
});

test('a whole drive works offline, from the cached zones', async ({
  page,
  phone,
  drive,
}) => {
  await drive();
  await button(await endDrive(page), 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await phone.setOnline(false);
  await page.reload();
  await button(page, 'Start drive mode').click();
  await untilDriving(page);
  await travel(page, centre.drive(1200, -200));
  expect(await spoken(phone)).toHaveLength(2);
  await expect(await endDrive(page)).toContainText('£18 to pay');
});

test('no position leaves the phone during a drive', async ({ page, drive }) => {
  const sent = [];
  page.on('request', request => sent.push(request));
  await drive();
  await travel(page, centre.drive(1200, -200));
  await expect(await endDrive(page)).toContainText('£18 to pay');

  const calls = sent.filter(request => request.url().includes('/api/'));
  const carryingData = calls.filter(call => call.postData());
  expect(carryingData.map(call => new URL(call.url()).pathname)).toEqual([
    '/api/auth/sign-in',
  ]);
  expect(
    JSON.stringify(calls.map(call => [call.url(), call.headers()])),
  ).not.toMatch(/51\.5|london-ccz/);
  const hosts = sent
    .map(request => new URL(request.url()).host)
    .filter(Boolean);
  expect([...new Set(hosts)]).toEqual([new URL(page.url()).host]);
});
