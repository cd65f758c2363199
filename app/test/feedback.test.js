import { DAY_MS } from '@zoneahead/core/time/units';
import { roadInto } from '../../dev/phone/straightRoad';
import { sampleZoneTable } from '../../dev/samples/zoneTable';
import {
  endRequested,
  startDrive,
  summaryClosed,
} from '../src/store/slices/drive';
import {
  dismissOffer,
  draftChanged,
  selectFeedbackDraft,
  selectIsFeedbackOffered,
  sendFeedback,
} from '../src/store/slices/feedback';
import { startDriving } from './driveRig';
import { settle } from './testRuntime';

const road = roadInto('london-ccz');
const COMPLAINT = { rating: 2, comment: 'The warning came late' };

let received;
let answer;
beforeEach(() => {
  received = [];
  answer = { status: 201, data: {} };
});

function serve({ url, data }) {
  if (url === '/zones') return { data: sampleZoneTable() };
  if (url !== '/feedback') return undefined;
  if (answer?.status === 201) received.push(data);
  return answer;
}

const open = () => startDriving({ serve });
const isOffered = app => selectIsFeedbackOffered(app.getState());
const reviewCount = app =>
  app.phone.state().handoffs.filter(({ kind }) => kind === 'review').length;

async function driveSomewhere(app) {
  await app.act(startDrive());
  await app.travel(road.drive(3000, 2700));
  await app.act(endRequested());
}

async function completeTrips(app, count) {
  for (let trip = 0; trip < count; trip += 1) {
    await driveSomewhere(app);
    await app.act(summaryClosed());
  }
}

test('three stars or fewer are sent, and ask for no review', async () => {
  const app = await open();
  await app.act(sendFeedback({ ...COMPLAINT, rating: 3 }));
  expect(received).toEqual([{ ...COMPLAINT, rating: 3 }]);
  expect(reviewCount(app)).toBe(0);
});

test('four stars ask for a review at most once in 90 days, across restarts', async () => {
  const first = await open();
  await first.act(sendFeedback({ rating: 4, comment: '' }));
  expect(reviewCount(first)).toBe(1);

  const app = await first.reopen({ afterMs: 89 * DAY_MS });
  await app.act(sendFeedback({ rating: 5, comment: '' }));
  expect(reviewCount(app)).toBe(0);
  app.clock.advance(DAY_MS);
  await app.act(sendFeedback({ rating: 5, comment: '' }));
  expect(reviewCount(app)).toBe(1);
});

test("the sheet is offered once the third trip's summary is closed, and never in a drive", async () => {
  const app = await open();
  // Ended on the spot, so not a trip.
  await app.act(endRequested());
  await completeTrips(app, 2);
  expect(isOffered(app)).toBe(false);
  await driveSomewhere(app);
  expect(isOffered(app)).toBe(false);
  await app.act(summaryClosed());
  expect(isOffered(app)).toBe(true);
  await app.act(startDrive());
  expect(isOffered(app)).toBe(false);
});

test.each([
  ['dismissed', dismissOffer()],
  ['answered', sendFeedback(COMPLAINT)],
])('once %s, it is not offered for 90 days', async (name, response) => {
  const first = await open();
  await completeTrips(first, 3);
  await first.act(response);
  expect(isOffered(first)).toBe(false);

  const app = await first.reopen({ afterMs: 89 * DAY_MS });
  await completeTrips(app, 1);
  expect(isOffered(app)).toBe(false);
  app.clock.advance(DAY_MS);
  await completeTrips(app, 1);
  expect(isOffered(app)).toBe(true);
});

test('feedback given with no connection leaves the draft, and is sent later', async () => {
  const first = await open();
  const welcome = answer;
  answer = undefined;
  await first.act(draftChanged(COMPLAINT));
  await first.act(sendFeedback(COMPLAINT));
  expect(selectFeedbackDraft(first.getState()).comment).toBe('');

  answer = welcome;
  await first.reopen();
  await settle();
  expect(received).toEqual([COMPLAINT]);
});

test('refused feedback goes back to the draft, and asks for no review', async () => {
  const app = await open();
  const praise = { rating: 5, comment: 'Saved me £180' };
  answer = {
    status: 400,
    data: { code: 'invalid', message: 'Check the comment' },
  };
  await expect(app.act(sendFeedback(praise))).rejects.toThrow('Check the');
  expect(selectFeedbackDraft(app.getState())).toEqual(praise);
  expect(reviewCount(app)).toBe(0);
});
