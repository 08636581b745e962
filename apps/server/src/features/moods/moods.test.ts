import { eq } from 'drizzle-orm';
import { afterAll, describe, beforeAll, expect, test } from 'vitest';
import { STAND_IN_PASSAGES, startModelStandIn } from '../../testing/model-stand-in';
import { startTestServer } from '../../testing/test-server';
import { usage } from '../limits/tables';
import { NOTES_PER_ENTRY } from './diary';

const CRISIS = 'INTIHAR ETMEK ISTIYORUM';
const model = await startModelStandIn();
const running = await startTestServer();
afterAll(() => running.close().then(model.close));

const log = async (user, mood, note?) => (await user.post('/moods', { mood, note })).body;

async function logAt(user, date, time, mood = 'anxious') {
  running.setTime(date, time);
  await user.refresh();
  return log(user, mood);
}

test('a mood comes whole in one reply, and the same again that day', async () => {
  const user = await running.guest.signUp({ birthDate: '1990-01-05' });
  const first = await user.post('/moods', { mood: 'anxious' });
  expect(first.status).toBe(201);
  expect(first.body).toMatchObject({
    status: 'ready',
    writer: 'lexicon',
    note: null,
    interpretation: expect.stringContaining('Oğlak'),
    affirmation: expect.any(String),
    crystal: 'Dumanlı kuvars',
  });
  expect(await user.post('/moods', { mood: 'anxious', note: '  ' })).toMatchObject({
    status: 200,
    body: first.body,
  });
  expect((await log(user, 'happy')).id).not.toBe(first.body.id);
});

test('concurrent picks make one entry that holds each note once', async () => {
  const user = await running.guest.signUp();
  const notes = ['bir', 'iki', 'üç', 'iki', undefined];
  const entries = await Promise.all(notes.map((note) => log(user, 'tired', note)));
  expect(new Set(entries.map(({ id, interpretation }) => id + interpretation)).size).toBe(1);
  const { items } = (await user.get('/moods')).body;
  expect(items.map(({ note }) => note.split('\n\n').sort())).toEqual([['bir', 'iki', 'üç']]);
});

test('a crisis note is kept and gets no reading; a later one leaves the earlier result as it was', async () => {
  const user = await running.guest.signUp();
  const blocked = await log(user, 'sad', CRISIS);
  expect(blocked).toMatchObject({ status: 'blocked', note: CRISIS, interpretation: null, crystal: null });
  expect((await user.post(`/moods/${blocked.id}/retry`)).status).toBe(409);
  expect(await log(user, 'sad')).toEqual(blocked);

  const ready = await log(user, 'tired', 'Uzun bir gündü.');
  const note = `Uzun bir gündü.\n\n${CRISIS}`;
  expect(await log(user, 'tired', CRISIS)).toEqual({ ...ready, status: 'blocked', note });
  expect(running.logged.join()).not.toMatch(/INTIHAR|Uzun bir/);
});

test('bad input is refused by name, and a note needs her consent', async () => {
  const user = await running.guest.signUp();
  expect((await log(user, 'bored')).message).toBe('Ruh hâli: Geçerli bir ruh hâli seç');
  expect((await log(user, 'sad', '🌙'.repeat(301))).message).toBe('Not: En fazla 300 karakter');
  expect((await log(user, 'sad', '🌙'.repeat(300))).status).toBe('ready');
  for (let n = 1; n < NOTES_PER_ENTRY; n++) await log(user, 'sad', `Not ${n}`);
  expect((await log(user, 'sad', 'Bir tane daha')).code).toBe('daily_limit');

  const unwilling = await running.guest.signUp({ dataConsent: false });
  expect((await log(unwilling, 'sad', 'Bir not')).code).toBe('consent_required');
  expect((await log(unwilling, 'sad')).status).toBe('ready');
});

test('an entry is hers alone to read and delete', async () => {
  const [user, stranger] = [await running.guest.signUp(), await running.guest.signUp()];
  const path = `/moods/${(await log(user, 'angry')).id}`;
  for (const reply of [
    await stranger.get(path),
    await stranger.delete(path),
    await stranger.post(`${path}/retry`),
  ])
    expect(reply.status).toBe(404);
  expect((await stranger.get('/moods')).body.items).toEqual([]);
  expect((await user.delete(path)).status).toBe(204);
  expect((await user.get(path)).status).toBe(404);
});

test('the day turns at midnight in Türkiye, not at midnight UTC', async () => {
  const user = await running.guest.signUp();
  const late = await logAt(user, '2027-01-31', '23:59');
  const early = await logAt(user, '2027-02-01', '00:01');
  expect([late.moodDate, early.moodDate]).toEqual(['2027-01-31', '2027-02-01']);
  expect((await logAt(user, '2027-02-01', '02:59')).id).toBe(early.id);
  expect((await logAt(user, '2027-02-01', '03:01')).id).toBe(early.id);
  expect((await user.get('/moods?month=2027-01')).body.items).toEqual([late]);
  expect((await user.get('/moods/calendar/2027-02')).body.items).toEqual([
    { id: early.id, mood: 'anxious', moodDate: '2027-02-01' },
  ]);
});

test('no seven days of one mood repeat a text, and the history pages newest first', async () => {
  const user = await running.guest.signUp();
  const entries = [];
  for (let day = 10; day < 20; day++) entries.push(await logAt(user, `2027-03-${day}`, '12:00'));
  for (let from = 0; from + 7 <= entries.length; from++)
    for (const part of ['interpretation', 'affirmation', 'crystalMeaning'])
      expect(new Set(entries.slice(from, from + 7).map((entry) => entry[part])).size).toBe(7);
  const first = (await user.get('/moods?limit=6')).body;
  const second = (await user.get(`/moods?cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...second.items]).toEqual(entries.reverse());
});

describe('with a language model', () => {
  beforeAll(() => running.restart({ TEXT_MODEL: model.url }));
  const moodRequests = () =>
    model.requests.filter((request) => JSON.stringify(request).includes('ruh hâlini'));

  test('the crystal comes at once and the text follows', async () => {
    const user = await running.guest.signUp();
    const entry = await log(user, 'happy', 'Sınavı geçtim.');
    expect(entry).toMatchObject({ status: 'pending', interpretation: null, crystal: 'Opal' });
    const [interpretation, affirmation] = STAND_IN_PASSAGES;
    expect(await user.settled(`/moods/${entry.id}`)).toMatchObject({
      writer: 'model',
      interpretation,
      affirmation,
    });
    expect(moodRequests().at(-1).messages.at(-1).content).toContain('Sınavı geçtim.');
  });

  test('a crisis note reaches no model, and stops the text that was being written', async () => {
    const user = await running.guest.signUp();
    await log(user, 'sad', CRISIS);
    const asked = moodRequests().length;
    model.answerNext('stall');
    const { id } = await log(user, 'tired');
    await expect.poll(() => moodRequests().length, { timeout: 10_000 }).toBe(asked + 1);
    await log(user, 'tired', CRISIS);
    // The one slot is free again, or this would wait behind the stalled request.
    expect((await user.settled(`/moods/${(await log(user, 'happy')).id}`)).status).toBe('ready');
    expect((await user.get(`/moods/${id}`)).body).toMatchObject({ status: 'blocked', interpretation: null });
    expect(JSON.stringify(model.requests)).not.toContain(CRISIS);
    const counted = await running.server.db.select().from(usage).where(eq(usage.userId, user.tokens.userId));
    expect(counted).toMatchObject([{ kind: 'mood', used: 1 }]);
  });

  test('a text that offers a stone as a remedy fails, and she can take the lexicon’s', async () => {
    const user = await running.guest.signUp();
    const interpretation = 'Bugün yanında bir ametist taşı, bu taş kaygına şifa verir.';
    const content = JSON.stringify({ interpretation, affirmation: STAND_IN_PASSAGES[1] });
    model.answerNext({ content }, { content });
    const { id, crystal } = await log(user, 'anxious', 'Uyuyamadım.');
    expect(await user.settled(`/moods/${id}`)).toMatchObject({
      status: 'failed',
      note: 'Uyuyamadım.',
      crystal,
    });
    await user.post(`/moods/${id}/retry`, { writer: 'lexicon' });
    expect(await user.settled(`/moods/${id}`)).toMatchObject({
      writer: 'lexicon',
      interpretation: expect.stringContaining('Balık'),
    });
  });
});
