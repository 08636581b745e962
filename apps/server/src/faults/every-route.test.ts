import fc from 'fast-check';
import { afterAll, expect, it, vi } from 'vitest';
import { allRows } from '../testing/all-rows';
import { DREAM, PROFILE } from '../testing/client';
import { fillJournal } from '../testing/full-journal';
import { operationsOf } from '../testing/operations';
import { startTestServer } from '../testing/test-server';

const WORD = 'gizlisözüm';
const CALLS = Number(process.env.CALLS_PER_ROUTE ?? 30);

// Mail goes to the terminal.
vi.spyOn(console, 'log').mockReturnValue();
const test = await startTestServer();
afterAll(() => test.close());
const her = await test.guest.signUp({ displayName: WORD });
const herId = her.tokens.userId;
const ids = (await fillJournal(her, WORD)).map((path) => path.split('/')[2]);
const operations = await operationsOf(test.guest);

async function call({ tokens }, { method, url, body }) {
  const headers = {
    ...(body && { 'content-type': 'application/json' }),
    ...(tokens && { authorization: `Bearer ${tokens.accessToken}` }),
  };
  const reply = await fetch(test.server.url + url, { method, headers, body });
  return { status: reply.status, text: await reply.text(), about: `${method} ${url} ${body}`.slice(0, 600) };
}

/** Well-formed calls, with each of her records' ids wherever an id goes. */
const callsAboutHer = (operation, text = DREAM) =>
  (operation.takesInput ? ids : ids.slice(0, 1)).flatMap((id) =>
    fc.sample(
      operation.calls({ id: fc.constant(id), text: fc.constant(text) }, false),
      operation.namesRecord ? 1 : 3,
    ),
  );

it('has a record of hers for every route that reads one, so that the next test means something', async () => {
  const reads = operations.filter(
    ({ method, isPrivate, namesRecord }) => method === 'GET' && isPrivate && namesRecord,
  );
  expect(reads.length).toBeGreaterThan(5);
  for (const { path } of reads) {
    const replies = await Promise.all(
      ids.map((id) => call(her, { method: 'GET', url: path.replace(/{\w+}/, id) })),
    );
    expect(
      replies.map(({ status }) => status),
      `${path}: add one to fillJournal`,
    ).toContain(200);
  }
});

it('shows a stranger and a guest nothing of hers, and lets them change nothing', async () => {
  const herRows = async () => (await allRows(test.server.db)).filter((row) => row.includes(herId));
  const before = await herRows();
  let stranger = await test.guest.signUp();
  for (const operation of operations) {
    for (const request of callsAboutHer(operation)) {
      const [asStranger, asGuest] = [await call(stranger, request), await call(test.guest, request)];
      for (const { status, text, about } of [asStranger, asGuest]) {
        expect(status, about).toBeLessThan(500);
        if (operation.namesRecord) expect(status, about).toBeGreaterThanOrEqual(400);
        for (const hers of [WORD, herId, her.email]) expect(text, about).not.toContain(hers);
      }
      if (operation.isPrivate) expect(asGuest.status, asGuest.about).toBe(401);
    }
    // The stranger may have signed out, or made a record of their own under one of her ids.
    if (operation.method !== 'GET') stranger = await test.guest.signUp();
  }
  expect(await herRows()).toEqual(before);
}, 180_000);

it('answers generated bad input on every route with an error of its own, and never a 5xx', async () => {
  const [{ id: testId }] = (await her.get('/tests')).body.items;
  const fillings = {
    id: fc.oneof(fc.constantFrom(...ids), fc.uuid()),
    text: fc.oneof(
      fc.constantFrom(`${DREAM} ${WORD}`, WORD, 'true', testId),
      fc.string({ unit: 'binary' }).map((text) => `${DREAM} ${WORD}${text}`),
    ),
  };
  let seed = 1;
  const deletes = ({ method }) => Number(method === 'DELETE');
  for (const operation of operations.toSorted((a, b) => deletes(a) - deletes(b))) {
    // What takes no input may end a session or an archive, and hers must last.
    const user = operation.takesInput || operation.method === 'GET' ? her : await test.guest.signUp();
    const sample = { numRuns: operation.takesInput ? CALLS : 1, seed: seed++, unbiased: true };
    for (const request of fc.sample(operation.calls(fillings, true), sample)) {
      const { status, text, about } = await call(user, request);
      expect(status, about).toBeLessThan(500);
      if (status >= 400)
        expect(JSON.parse(text), about).toEqual({ code: expect.any(String), message: expect.any(String) });
    }
    // A generated profile may have withdrawn her consent, and then the next routes would refuse everything.
    expect((await her.put('/me', PROFILE)).status).toBe(200);
  }
}, 300_000);

it('has logged none of her words, even of a statement that failed on them', async () => {
  await test.server.db.execute('alter table dreams add check (title::int > 0) not valid');
  const user = await test.guest.signUp();
  expect((await user.sendDream({ text: `${DREAM} ${WORD}`, title: WORD })).status).toBe(500);
  const log = test.logged.join('');
  expect(log).toContain('A request failed');
  expect(log).not.toMatch(new RegExp(`${WORD}|${encodeURIComponent(WORD)}|Kıyıda|@example`));
});
