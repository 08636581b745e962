import { afterAll, expect, it, vi } from 'vitest';
import { createScratch } from '../testing/scratch';
import { clusterFolder } from './database';
import { Engine } from './engine';

// With no address it is the embedded database, also in the run on PostgreSQL.
const scratch = await createScratch('');
const engine = await Engine.open(clusterFolder(scratch.env.DATA_DIR));
await engine.exec('create table notes (id int primary key, body text)');
afterAll(() => engine.close().then(scratch.remove));

const kept = async () =>
  (await engine.query('select count(*)::int from pg_prepared_statements')).rows[0].count;
const add = (db, id) => db.query('insert into notes values ($1, $2)', [id, 'ışık']);

it('gives back what was sent, in rows of any length', async () => {
  const sent = {
    long: 'ğüş 🌙'.repeat(20_000),
    json: { a: ['İ'] },
    list: ['a,"b'],
    none: null,
    at: new Date(0),
  };
  const text =
    'select $1::text as long, $2::jsonb as json, $3::text[] as list, $4::int as none, $5::timestamptz as at';
  for (let run = 0; run < 2; run++)
    expect((await engine.query(text, Object.values(sent))).rows).toEqual([sent]);
});

it('goes on after a failed statement, and undoes the transaction that it was in', async () => {
  await expect(engine.transaction((tx) => add(tx, 1).then(() => add(tx, 1)))).rejects.toMatchObject({
    code: '23505',
  });
  await expect(add(engine, 'one')).rejects.toMatchObject({ code: '22P02' });
  await expect(engine.query('select $1 from nowhere', [1])).rejects.toMatchObject({ code: '42P01' });
  expect((await add(engine, 1)).affectedRows).toBe(1);
});

it('keeps a query out of a transaction that is under way', async () => {
  let outside;
  await engine.transaction(async (tx) => {
    outside = add(engine, 2);
    await add(tx, 3);
    await tx.rollback();
  });
  await outside;
  expect((await engine.query('select id from notes where id > $1', [1])).rows).toEqual([{ id: 2 }]);
});

it('delivers a notification', async () => {
  const hear = vi.fn();
  await engine.listen('news', hear);
  await engine.query('select pg_notify($1, $2)', ['news', 'hazır']);
  await vi.waitFor(() => expect(hear).toHaveBeenCalledWith('hazır'));
});

it('keeps a bounded number of statements, each for a bounded number of runs', async () => {
  for (let n = 0; n < 450; n++) await engine.query(`select ${n} + $1::int`, [1]);
  expect(await kept()).toBe(400);
  for (let n = 0; n < 1000; n++) await engine.query('select $1::int', [n]);
  expect(await kept()).toBe(399);
  expect((await engine.query('select $1::int as n', [7])).rows).toEqual([{ n: 7 }]);
});
