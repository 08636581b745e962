import fs from 'node:fs';
import { sql } from 'drizzle-orm';
import { afterAll, expect, it, vi } from 'vitest';
import { startTestServer } from '../testing/test-server';

const test = await startTestServer();
const user = await test.guest.signUp();
afterAll(() => test.close());

/** The embedded database writes through `fs.writeSync`. Returns what gives the space back. */
function fillDisk() {
  const { writeSync } = fs;
  const spy = vi.spyOn(fs, 'writeSync').mockImplementation((fd, ...rest) => {
    if (fd > 2) throw Object.assign(new Error('ENOSPC: no space left on device'), { code: 'ENOSPC' });
    return writeSync(fd, ...rest);
  });
  return () => spy.mockRestore();
}

it.skipIf(test.databaseUrl)('says so while the disk is full, and recovers with every dream', async () => {
  const before = await user.dream();
  const free = fillDisk();
  const refused = await user.sendDream();
  expect(refused).toMatchObject({ status: 503, body: { message: expect.stringContaining('yeniden dene') } });
  expect(refused.headers.get('retry-after')).toBe('5');
  await expect.poll(() => test.logged.join(), { timeout: 30_000 }).toContain('can’t be opened yet');
  expect((await user.get('/ready')).status).toBe(503);
  expect((await user.get('/health')).status).toBe(200);

  free();
  await expect.poll(async () => (await user.get('/ready')).status, { timeout: 30_000 }).toBe(200);
  const after = await user.dream();
  expect(after.status).toBe('ready');
  expect((await user.get('/dreams')).body.items.map(({ id }) => id)).toEqual([after.id, before.id]);
  expect((await user.get(`/dreams/${before.id}`)).body).toMatchObject({
    text: before.text,
    summary: before.summary,
  });
});

it('names the cause when the database can’t extend a table, and counts nothing against her', async () => {
  const run = (statement) => test.server.db.execute(sql.raw(statement));
  const usage = (await run('select * from usage')).rows;
  await run(`create function no_space() returns trigger language plpgsql as 'begin raise disk_full; end'`);
  await run('create trigger no_space before insert on pgboss.job for each row execute function no_space()');
  expect(await user.sendDream()).toMatchObject({ status: 503, body: { code: 'disk_full' } });
  expect((await run('select * from usage')).rows).toEqual(usage);
  await run('drop function no_space cascade');
  expect((await user.dream()).status).toBe('ready');
});
