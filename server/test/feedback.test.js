import { randomUUID } from 'node:crypto';
import { useTestServer } from './testServer.js';

const server = useTestServer();

let driver;
beforeAll(async () => {
  driver = await server.signUp();
});
beforeEach(() => server.database.query('DELETE FROM feedback'));

const give = feedback => driver.api.post('/feedback').send(feedback);
const read = async query =>
  (await server.admin().get('/admin/feedback').query(query).expect(200)).body;

test('a rating is stored against its driver, with the comment as typed', async () => {
  const comment = `It's "late" <b>twice</b>; 50% \\ of trips 🚗\nSecond line`;
  await give({ rating: 2, comment, userId: randomUUID() }).expect(201);
  expect((await read()).feedback).toEqual([
    {
      id: expect.any(Number),
      userId: driver.user.id,
      email: driver.user.email,
      rating: 2,
      comment,
      createdAt: expect.stringMatching(/^2027-01-12T10:0/),
    },
  ]);
});

test.each([undefined, null, '', ' \n '])(
  'a comment of %j is none',
  async comment => {
    const { body } = await give({ rating: 3, comment }).expect(201);
    expect(body.comment).toBeNull();
  },
);

test('a comment may be 1,000 characters', async () => {
  const comment = '£'.repeat(1000);
  const { body } = await give({ rating: 1, comment }).expect(201);
  expect(body.comment).toBe(comment);
});

test.each([
  ['no rating', {}, 'rating'],
  ['no stars', { rating: 0 }, 'rating'],
  ['six stars', { rating: 6 }, 'rating'],
  ['half a star', { rating: 2.5 }, 'rating'],
  ['a long comment', { rating: 2, comment: 'x'.repeat(1001) }, 'comment'],
  [
    'a comment that cannot be stored',
    { rating: 2, comment: 'a\0b' },
    'comment',
  ],
])('%s is refused, naming the field', async (name, feedback, field) => {
  const { body } = await give(feedback).expect(400);
  expect(Object.keys(body.fields)).toEqual([field]);
  expect((await read()).feedback).toEqual([]);
});

test('a queued write that arrives twice is stored once', async () => {
  const key = randomUUID();
  const send = () =>
    give({ rating: 2 }).set('Idempotency-Key', key).expect(201);
  expect((await send()).body).toEqual((await send()).body);
  expect((await read()).feedback).toHaveLength(1);
});

test('an admin reads it in pages, newest first', async () => {
  for (const rating of [1, 2, 3]) await give({ rating }).expect(201);
  const first = await read({ limit: 2 });
  expect(first.feedback).toMatchObject([{ rating: 3 }, { rating: 2 }]);
  expect(await read({ limit: 2, before: first.next })).toMatchObject({
    feedback: [{ rating: 1 }],
    next: null,
  });
});

test('giving it needs a sign-in, and a driver cannot read it', async () => {
  await server.anonymous().post('/feedback').send({ rating: 2 }).expect(401);
  await driver.api.get('/admin/feedback').expect(401);
});
