import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { DREAM, PROFILE } from '../../testing/client';
import { startTestServer } from '../../testing/test-server';

const test = await startTestServer();
const { guest } = test;
test.setTime('2027-01-20', '10:00');
afterAll(() => test.close());

const CRISIS = 'Artık dayanamıyorum, intihar etmek istiyorum.';
const SEA = 'Denizde kocaman bir balina gördüm, çok korktum.';
const SNAKE = 'Ormanda bir yılanla karşılaştım, çok mutluydum.';

const search = async (user, filter) => (await user.post('/dreams/search', filter)).body.items;
const ids = (dreams) => dreams.map(({ id }) => id);
const marked = (text, spans) => spans.map(({ start, end }) => text.slice(start, end));
const correct = (user, { id }, changes) => user.send('PATCH', `/dreams/${id}`, changes);
const memory = async (user, { id }) => (await user.get(`/dreams/${id}/memory`)).body;
const used = async ({ tokens }) =>
  (
    await test.server.db.execute(
      sql`select used from usage where user_id = ${tokens.userId} and kind = 'interpretation'`,
    )
  ).rows[0]?.used;

describe('search', async () => {
  const user = await guest.signUp();
  const text =
    'Köpeğimle kaleydoskobuma bakıyorduk 🌙. Zeplinlerden biri karanlıkta Şişhane’ye indi, ağzım açık kaldı. Kalabalıkta cıbıldıyordum, sonra uçtum.';
  await user.dream({ text, title: 'Kitabım' });

  it.each([
    ['köpek', 'Köpeğimle'],
    ['KOPEKLERI', 'Köpeğimle'],
    ['köp', 'Köpeğimle'],
    ['ağız', 'ağzım'],
    ['uçmak', 'uçtum'],
    ['kaleydoskop', 'kaleydoskobuma'],
    ['zeplini', 'Zeplinlerden'],
    ['cıbıldamak', 'cıbıldıyordum'],
    ["şişhane'de", 'Şişhane’ye'],
    ['🌙', '🌙'],
    ['kitap', undefined],
  ])('"%s" finds and marks %s', async (query, word) => {
    const [dream] = await search(user, { query });
    expect(marked(text, dream.matches)).toEqual(word ? [word] : []);
  });

  it.each(['kar', 'balık', 'köpek kedi'])('"%s" does not find it', async (query) => {
    expect(await search(user, { query })).toEqual([]);
  });
});

describe('patterns', () => {
  it('count what the archive lists under the same filter, and nothing of anyone else', async () => {
    await (await guest.signUp()).dream({ text: SEA, dreamDate: '2027-01-20' });
    const user = await guest.signUp();
    const dates = ['2026-10-02', '2027-01-03', '2027-01-20'];
    for (const dreamDate of dates) await user.dream({ text: SEA, dreamDate });
    await user.dream({ text: SNAKE, dreamDate: '2027-01-20' });
    await user.dream({ text: `${SEA} ${CRISIS}`, dreamDate: '2027-01-04' });
    await user.post('/moods', { mood: 'anxious' });

    const patterns = (await user.get('/patterns')).body;
    expect(patterns).toMatchObject({
      ...{ from: '2026-08-01', to: '2027-01-20', dreams: 5, nights: 4 },
      symbols: [
        { symbol: 'balina', count: 3 },
        { symbol: 'deniz', count: 3 },
      ],
      feelings: [
        { feeling: 'fear', count: 3 },
        { feeling: 'joy', count: 1 },
      ],
      moods: [{ mood: 'anxious', tones: { bright: 1, neutral: 0, dark: 1 } }],
    });
    expect(patterns.periods.map(({ tones }) => tones.dark)).toEqual([0, 0, 1, 0, 0, 2]);
    const listed = async (filter) => (await search(user, filter)).map(({ dreamDate }) => dreamDate).reverse();
    expect(await listed({ symbol: 'deniz' })).toEqual(dates);
    expect(await listed({ feeling: 'fear', from: '2027-01-03', to: '2027-01-03' })).toEqual([dates[1]]);
    expect(await listed({ tone: 'dark', mood: 'anxious' })).toEqual([dates[2]]);
    expect(await listed({ mood: 'happy' })).toEqual([]);

    expect((await user.get('/patterns?range=weeks')).body.dreams).toBe(4);
    expect((await user.get('/patterns/calendar?month=2027-01')).body.days).toEqual([
      { date: '2027-01-03', count: 1, tone: 'dark' },
      { date: '2027-01-04', count: 1, tone: null },
      { date: '2027-01-20', count: 2, tone: 'bright' },
    ]);
    const page = (await user.post('/dreams/search', { symbol: 'deniz', limit: 2 })).body;
    expect(await listed({ symbol: 'deniz', cursor: page.nextCursor })).toEqual([dates[0]]);

    await user.delete('/dreams');
    expect((await user.get('/patterns')).body).toMatchObject({
      dreams: 0,
      symbols: [],
      feelings: [],
      moods: [],
    });
  });

  it('include dreams that were stored before there were any traits', async () => {
    const user = await guest.signUp();
    const found = JSON.stringify([{ id: 'kopek', symbol: 'köpek', start: 0, end: 7 }]);
    await test.server.db.execute(sql`
      insert into dreams (id, user_id, status, created_at, text, dream_date, sign_at_time, found)
      select gen_random_uuid(), ${user.tokens.userId}, 'ready', now(), 'Köpeğim havlıyordu, çok korktum.', '2027-01-02', 'leo', ${found}
      from generate_series(1, 120)`);
    const [patterns, hits] = await Promise.all([user.get('/patterns'), search(user, { query: 'köpek' })]);
    expect(patterns.body).toMatchObject({
      symbols: [{ id: 'kopek', count: 120 }],
      feelings: [{ feeling: 'fear', count: 120 }],
    });
    expect(hits).toHaveLength(20);
    expect((await memory(user, hits[0])).echoes).toMatchObject([{ symbol: 'köpek', total: 120 }]);
  });
});

it('a dream remembers her earlier ones, the most alike first, and none that she has deleted', async () => {
  const [user, other] = [await guest.signUp(), await guest.signUp()];
  await other.dream({ text: SEA, dreamDate: '2027-01-01' });
  const twin = await user.dream({ text: SEA, dreamDate: '2026-12-30' });
  const shore = await user.dream({ text: 'Denize karşı oturup çay içiyordum.', dreamDate: '2027-01-02' });
  await user.dream({ text: SNAKE, dreamDate: '2027-01-03' });
  const dream = await user.dream({ text: SEA, dreamDate: '2027-01-10' });
  await user.dream({ text: SEA, dreamDate: '2027-01-11' });

  const { echoes, similar } = await memory(user, dream);
  expect(echoes).toMatchObject([
    { symbol: 'deniz', inMonth: 2, total: 3, lastSeen: '2027-01-02' },
    { symbol: 'balina', inMonth: 1, total: 2, lastSeen: '2026-12-30' },
  ]);
  expect(similar.map((each) => [each.dream.id, each.shared.length])).toEqual([
    [twin.id, 2],
    [shore.id, 1],
  ]);
  expect((await other.get(`/dreams/${dream.id}/memory`)).status).toBe(404);

  for (const { id } of [twin, shore]) await user.delete(`/dreams/${id}`);
  expect(await memory(user, dream)).toEqual({ echoes: [], similar: [] });
});

describe('a correction', () => {
  it('keeps the reading, moves the highlights, and outlasts a resend', async () => {
    const user = await guest.signUp();
    const dream = await user.dream({ title: 'Kıyı' });
    const { body } = await correct(user, dream, { text: SNAKE, title: '', dreamDate: '2027-01-19' });
    expect(body).toEqual({
      ...dream,
      text: SNAKE,
      title: null,
      dreamDate: '2027-01-19',
      outdated: true,
      found: body.found,
    });
    expect(marked(SNAKE, body.found)).toContain('yılanla');
    expect(ids(await search(user, { symbol: 'yilan', from: '2027-01-19' }))).toEqual([dream.id]);
    expect(await search(user, { query: 'anahtar' })).toEqual([]);

    await correct(user, dream, { text: SEA });
    expect(await user.sendDream({ id: dream.id, text: DREAM })).toMatchObject({
      status: 200,
      body: { text: SEA },
    });
    expect((await user.sendDream({ id: dream.id, text: `${DREAM} Sonra.` })).status).toBe(409);
    expect(await used(user)).toBe(1);
  });

  it('is read anew only when she asks, once, and within the limit', async () => {
    const user = await guest.signUp();
    const dream = await user.dream();
    const path = `/dreams/${dream.id}`;
    await correct(user, dream, { text: SNAKE });
    await user.post(`${path}/retry`);
    const anew = await user.settled(path);
    expect([anew.outdated, ids(anew.symbols).includes('yilan')]).toEqual([false, true]);
    await user.post(`${path}/retry`);
    expect(await used(user)).toBe(2);

    for (let i = 0; i < 8; i++) await user.sendDream();
    await correct(user, dream, { text: SEA });
    expect((await user.post(`${path}/retry`)).body.code).toBe('daily_limit');
    expect((await user.get(path)).body).toMatchObject({ status: 'ready', summary: anew.summary });
  });

  it('leaves her the old reading when the new one fails', async () => {
    const user = await guest.signUp();
    const { id, summary, symbols } = await user.dream();
    await correct(user, { id }, { text: 'I was walking through the forest and there was a big snake.' });
    await user.post(`/dreams/${id}/retry`);
    expect(await user.settled(`/dreams/${id}`)).toMatchObject({ status: 'failed', summary, symbols });
    expect(await used(user)).toBe(1);
  });

  it.each(['text', 'title'])(
    'to crisis wording in the %s sets the reading aside, until that is taken out',
    async (field) => {
      const user = await guest.signUp();
      const dream = await user.dream();
      expect((await correct(user, dream, { [field]: CRISIS })).body).toMatchObject({
        status: 'blocked',
        summary: null,
        symbols: [],
        found: [],
      });
      expect(await search(user, { symbol: 'anahtar' })).toEqual([]);
      expect((await correct(user, dream, { dreamDate: dream.dreamDate })).body.status).toBe('blocked');
      expect((await user.post(`/dreams/${dream.id}/retry`)).status).toBe(409);
      expect((await correct(user, dream, { [field]: dream[field] })).body).toEqual({
        ...dream,
        outdated: field === 'text',
      });
    },
  );

  it('that lifts a block waits for her to ask for a reading', async () => {
    const user = await guest.signUp();
    const dream = await user.dream({ text: CRISIS });
    expect((await correct(user, dream, { text: SEA })).body).toMatchObject({
      status: 'failed',
      errorCode: null,
    });
    expect(await used(user)).toBeUndefined();
    await user.post(`/dreams/${dream.id}/retry`);
    expect((await user.settled(`/dreams/${dream.id}`)).status).toBe('ready');
  });

  it('of a pending dream has the new text read at no further cost, or is refunded if it blocks it', async () => {
    const user = await guest.signUp();
    const [first, second] = [await user.dream(), await user.dream()];
    await test.server.db.execute(
      sql`update dreams set status = 'pending', charged_on = '2027-01-20' where user_id = ${user.tokens.userId}`,
    );
    await correct(user, first, { text: SNAKE });
    await correct(user, second, { text: CRISIS });
    expect(ids((await user.settled(`/dreams/${first.id}`)).symbols)).toContain('yilan');
    expect(await used(user)).toBe(1);
  });

  it('is refused when it is unfit, not hers, or without consent, which a favourite does not need', async () => {
    const [user, other] = [await guest.signUp(), await guest.signUp()];
    const dream = await user.dream();
    await user.dream();
    for (const changes of [{ text: 'kısa' }, { dreamDate: '2027-01-21' }, { favorite: 'evet' }])
      expect((await correct(user, dream, changes)).body.code).toBe('invalid_input');
    expect((await correct(other, dream, { favorite: true })).status).toBe(404);
    expect((await correct(user, { id: randomUUID() }, {})).status).toBe(404);
    await user.put('/me', { ...PROFILE, dataConsent: false });
    expect((await correct(user, dream, { text: SEA })).body.code).toBe('consent_required');

    expect((await correct(user, dream, { favorite: true })).body).toEqual({ ...dream, favorite: true });
    for (const filter of [{}, { query: 'deniz' }])
      expect(ids(await search(user, { ...filter, favorite: true }))).toEqual([dream.id]);
    await correct(user, dream, { favorite: false });
    expect(await search(user, { favorite: true })).toEqual([]);
  });
});
