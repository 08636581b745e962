import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { DREAM, PASSWORD, PROFILE } from '../../testing/client';
import { startTestServer } from '../../testing/test-server';

const test = await startTestServer();
const { guest } = test;
afterAll(() => test.close());

const statuses = (replies) => replies.map(({ status }) => status).sort();
const times = (count, send) => Promise.all(Array.from({ length: count }, send));
const search = async (user, body) =>
  (await user.post('/dreams/search', body)).body.items.map(({ text }) => text);

describe('a profile', () => {
  it('takes its sign from the birth date unless she overrides it, and a dream keeps the sign of its day', async () => {
    const user = await guest.signUp({ birthDate: '1995-03-21' });
    const { id } = await user.dream();
    expect((await user.get('/me')).body).toMatchObject({
      birthDate: '1995-03-21',
      sign: 'aries',
      signOverride: null,
    });
    expect((await user.put('/me', { ...PROFILE, signOverride: 'leo' })).body.sign).toBe('leo');
    expect((await user.put('/me', PROFILE)).body.sign).toBe('pisces');
    expect((await user.get(`/dreams/${id}`)).body.signAtTime).toBe('aries');
  });

  it('keeps her name on one line, and in its direction', async () => {
    const user = await guest.signUp({ displayName: '\u202eAyşe\r\n  Nur 🌙' });
    expect((await user.get('/me')).body.displayName).toBe('Ayşe Nur 🌙');
  });

  it('accepts no dream without her consent', async () => {
    const user = await guest.signUp({ dataConsent: false });
    expect((await user.sendDream()).body.code).toBe('consent_required');
  });
});

describe('a dream', () => {
  it('is pending with its symbols marked, then ready with five sections', async () => {
    const user = await guest.signUp();
    const { status, body } = await user.sendDream({ text: `  ${DREAM.normalize('NFD')}\r\n` });
    expect([status, body.status, body.text]).toEqual([201, 'pending', DREAM]);
    expect(body.found.map(({ start, end }) => DREAM.slice(start, end))).toEqual(
      expect.arrayContaining(['annemle', 'anahtar']),
    );

    const dream = await user.settled(`/dreams/${body.id}`);
    expect(dream).toMatchObject({ status: 'ready', writer: 'lexicon', errorCode: null });
    expect(dream.symbols.map(({ symbol }) => symbol)).toContain('anahtar');
    for (const section of ['summary', 'psychMessage', 'guidance', 'affirmation'])
      expect(dream[section]).toMatch(/\S+ \S+/);
    expect(dream).not.toHaveProperty('sentDigest');
  });

  it('is saved and counted once, however often it is sent', async () => {
    const user = await guest.signUp();
    const id = randomUUID();
    expect(statuses(await times(3, () => user.sendDream({ id })))).toEqual([200, 200, 201]);
    expect(statuses(await times(9, () => user.sendDream()))).toEqual(Array(9).fill(201));
    expect((await user.sendDream({ id })).status).toBe(200);
    expect((await user.sendDream({ id, text: `${DREAM} Sonra uyandım.` })).status).toBe(409);
    await user.delete(`/dreams/${id}`);
    expect((await user.sendDream({ id })).status).toBe(410);
  });

  it('is limited to ten in a Türkiye day, under concurrent requests and after deleting', async () => {
    test.setTime('2027-02-10', '23:50');
    const user = await guest.signUp();
    expect(statuses(await times(14, () => user.sendDream()))).toEqual([
      ...Array(10).fill(201),
      ...Array(4).fill(429),
    ]);
    await user.delete('/dreams');
    expect((await user.sendDream()).body).toEqual({ code: 'daily_limit', message: 'Günlük sınıra ulaştın' });

    test.setTime('2027-02-11', '00:01');
    expect(statuses(await times(10, () => user.sendDream({ dreamDate: '2027-02-11' })))).toEqual(
      Array(10).fill(201),
    );
    test.setTime('2027-02-11', '03:01');
    await user.refresh();
    expect((await user.sendDream()).status).toBe(429);
  });

  it.each([
    { text: 'Artık dayanamıyorum, İNTİHAR etmek istiyorum' },
    { text: 'ARTIK DAYANAMIYORUM INTIHAR ETMEK ISTIYORUM' },
    { title: 'Kendimi öldürmek istiyorum' },
  ])('with crisis wording is kept but blocked, even past the limit: %j', async (fields) => {
    const user = await guest.signUp();
    await times(10, () => user.sendDream());
    const dream = await user.dream(fields);
    expect(dream).toMatchObject({ ...fields, status: 'blocked', summary: null, symbols: [] });
    expect((await user.post(`/dreams/${dream.id}/retry`)).status).toBe(409);
  });

  it('with crisis wording is stored 30 times a day at most, and uses no interpretation', async () => {
    const user = await guest.signUp();
    const sent = await times(32, () => user.sendDream({ title: 'Kendimi öldürmek istiyorum' }));
    expect(statuses(sent)).toEqual([...Array(30).fill(201), 429, 429]);
    expect(statuses(await times(10, () => user.sendDream()))).toEqual(Array(10).fill(201));
  });

  it('whose crisis wording an earlier release let through is blocked on Retry', async () => {
    const user = await guest.signUp();
    const { id } = await user.dream({ text: 'I was walking through the forest and there was a big snake.' });
    const text = 'Köprüden atlamayı düşünüyorum her gün';
    await test.server.db.execute(sql`update dreams set text = ${text} where id = ${id}`);
    expect((await user.post(`/dreams/${id}/retry`)).body).toMatchObject({ status: 'blocked', text });
  });

  it('that is not Turkish fails with that reason', async () => {
    const user = await guest.signUp();
    const dream = await user.dream({ text: 'I was walking through the forest and there was a big snake.' });
    expect(dream).toMatchObject({ status: 'failed', errorCode: 'not_turkish' });
  });

  it('is not given the guidance or affirmation of her earlier ones', async () => {
    const user = await guest.signUp();
    const readings = [];
    for (let i = 0; i < 10; i++) readings.push(await user.dream());
    expect(new Set(readings.flatMap(({ guidance, affirmation }) => [guidance, affirmation])).size).toBe(20);
  });
});

describe('the archive', () => {
  it('pages newest first, with no gap when a dream is deleted between pages', async () => {
    const user = await guest.signUp();
    for (const day of [3, 1, 2, 2, 5]) await user.sendDream({ dreamDate: `2026-01-0${day}` });
    const first = (await user.get('/dreams?limit=3')).body;
    await user.delete(`/dreams/${first.items[2].id}`);
    const second = (await user.post('/dreams/search', { limit: 3, cursor: first.nextCursor })).body;
    expect([...first.items, ...second.items].map(({ dreamDate }) => dreamDate.at(-1)).join('')).toBe('53221');
    expect(second.nextCursor).toBeNull();
  });

  it('finds Turkish words however they are typed, and takes a search as text', async () => {
    const user = await guest.signUp();
    const text = "İstanbul'da IŞIK gördüm, çok parlaktı.";
    await user.sendDream({ text });
    await user.sendDream({ title: 'Çocukluğum' });
    for (const query of ['istanbul', 'isik', 'ışık İSTANBUL’DA'])
      expect(await search(user, { query })).toEqual([text]);
    expect(await search(user, { query: 'cocuklugum' })).toEqual([DREAM]);
    for (const query of ['%', '_', "' or 1=1 --"]) expect(await search(user, { query })).toEqual([]);
  });

  it('lists a dream written on 1 February at 00:30 under February', async () => {
    test.setTime('2027-02-01', '00:30');
    const user = await guest.signUp();
    await user.sendDream({ dreamDate: '2027-02-01' });
    await user.sendDream({ dreamDate: '2027-01-31', text: `${DREAM} Ocak.` });
    expect(await search(user, { month: '2027-02' })).toEqual([DREAM]);
    expect((await user.get('/dreams/months')).body.items).toEqual([
      { month: '2027-02', count: 1 },
      { month: '2027-01', count: 1 },
    ]);
  });

  it('gives each her own among reads that arrive together', async () => {
    const users = [await guest.signUp({ displayName: 'Ada' }), await guest.signUp({ displayName: 'Ece' })];
    const ids = [(await users[0].dream()).id, (await users[1].dream()).id, randomUUID()];
    const replies = await Promise.all(
      users.flatMap((user) => [user.get('/me'), ...ids.map((id) => user.get(`/dreams/${id}`))]),
    );
    expect(replies.map(({ body }) => body.displayName ?? body.id ?? body.code)).toEqual([
      ...['Ada', ids[0], 'not_found', 'not_found'],
      ...['Ece', 'not_found', ids[1], 'not_found'],
    ]);
  });

  it('is closed to another person by every route', async () => {
    const [user, other] = [await guest.signUp(), await guest.signUp()];
    const dream = await user.dream();
    const path = `/dreams/${dream.id}`;
    expect(
      statuses([await other.get(path), await other.post(`${path}/retry`), await other.delete(path)]),
    ).toEqual([404, 404, 404]);
    expect((await other.sendDream({ id: dream.id })).status).toBe(409);
    expect(await search(other, { query: 'anahtar' })).toEqual([]);
    expect((await other.get('/dreams/months')).body.items).toEqual([]);
    await other.delete('/dreams');
    await other.delete('/me');
    expect((await user.get(path)).body).toEqual(dream);
  });
});

it('deletes an account with every row of hers, at once', async () => {
  const user = await guest.signUp();
  await user.delete(`/dreams/${(await user.dream()).id}`);
  await times(3, () => user.sendDream());
  expect((await user.delete('/me')).status).toBe(204);
  expect((await user.get('/dreams')).status).toBe(401);

  const { db } = test.server;
  const { rows: tables } = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  expect(tables.length).toBeGreaterThan(5);
  for (const { tablename } of tables) {
    const stored = JSON.stringify((await db.execute(sql`select * from ${sql.identifier(tablename)}`)).rows);
    expect(stored, tablename).not.toMatch(new RegExp(`${user.tokens.userId}|${user.email}`));
  }
  const again = guest.as((await guest.post('/auth/sign-up', { email: user.email, password: PASSWORD })).body);
  expect((await again.get('/me')).status).toBe(404);
  expect((await again.get('/dreams')).body.items).toEqual([]);
});
