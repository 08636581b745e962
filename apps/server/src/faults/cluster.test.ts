import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { Client } from '../testing/client';
import { startOwnPostgres } from '../testing/own-postgres';
import { createScratch } from '../testing/scratch';
import { spawnServer } from '../testing/server-process';

describe.runIf(process.env.TEST_DATABASE_URL)('two API and two worker processes on one PostgreSQL', () => {
  let postgres, scratch, apis, workers, here, there;
  const operatorPort = (server, path) => fetch(server.logged().match(/"url":"([^"]+)"/)[1] + path);
  const readiness = () =>
    Promise.all([...apis, ...workers].map(async (server) => (await operatorPort(server, '/ready')).status));
  async function dreamsRead(worker) {
    const metrics = await (await operatorPort(worker, '/metrics')).text();
    return Number(metrics.match(/^ruya_job_seconds_count{queue="lexicon",outcome="done"} (\d+)/m)?.[1] ?? 0);
  }

  beforeAll(async () => {
    postgres = await startOwnPostgres();
    scratch = await createScratch(postgres.url);
    const start = (role) => spawnServer({ ...scratch.env, METRICS_PORT: '0' }, undefined, ['--role', role]);
    // All at once, on an empty database and data folder.
    const started = await Promise.all(['api', 'api', 'worker', 'worker'].map(start));
    [apis, workers] = [started.slice(0, 2), started.slice(2)];
    here = await new Client(() => apis[0].url).signUp();
    there = new Client(() => apis[1].url, here.tokens);
  });
  afterAll(async () => {
    await Promise.all([...apis, ...workers].map((server) => server.stop('SIGKILL')));
    await scratch.remove().finally(postgres.close);
  });

  it('share her session, her limit, the jobs and the pictures', async () => {
    const sent = await Promise.all(Array.from({ length: 14 }, (_, i) => (i % 2 ? here : there).sendDream()));
    const taken = sent.filter(({ status }) => status === 201).map(({ body }) => body.id);
    expect(taken).toHaveLength(10);
    for (const id of taken) expect((await there.settled(`/dreams/${id}`)).status).toBe('ready');
    await expect.poll(async () => (await dreamsRead(workers[0])) + (await dreamsRead(workers[1]))).toBe(10);
    expect(await dreamsRead(apis[0])).toBe(0);

    const { id } = (await here.post(`/dreams/${taken[0]}/images`, { style: 'soft_pastel' })).body;
    const { pathname, search } = new URL((await here.settled(`/images/${id}`)).url, apis[0].url);
    expect((await fetch(apis[1].url + pathname + search)).headers.get('content-type')).toBe('image/jpeg');
  });

  it('answer 503 while PostgreSQL is away, lose nothing, and recover by themselves', async () => {
    const users = await Promise.all([here, there, here, there].map((api) => api.signUp()));
    const replies = [];
    const load = users.map(async (user) => {
      for (let i = 0; i < 9; i++, await sleep(60)) replies.push({ user, ...(await user.sendDream()) });
    });
    await expect.poll(() => replies.length, { interval: 5, timeout: 20_000 }).toBeGreaterThan(4);
    await postgres.control('stop -m immediate');
    await Promise.all(load);
    expect(await here.get('/dreams')).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    expect((await here.get('/health')).status).toBe(200);
    expect(await readiness()).toEqual([503, 503, 503, 503]);

    await postgres.control('start');
    await expect.poll(readiness, { timeout: 30_000 }).toEqual([200, 200, 200, 200]);
    expect(replies.filter(({ status }) => status !== 201 && status !== 503)).toEqual([]);
    for (const { user, body } of replies.filter(({ status }) => status === 201))
      expect((await user.settled(`/dreams/${body.id}`)).status).toBe('ready');
    expect((await users[0].dream()).status).toBe('ready');
  }, 120_000);

  it('carry on when one of each has stopped, and all stop cleanly', async () => {
    expect(await Promise.all([apis[0].stop(), workers[0].stop()])).toEqual([0, 0]);
    expect((await (await there.signUp()).dream()).status).toBe('ready');
    expect(await Promise.all([apis[1].stop(), workers[1].stop()])).toEqual([0, 0]);
    const lines = [...apis, ...workers].flatMap((server) => server.logged().trim().split('\n'));
    for (const line of lines)
      expect(JSON.parse(line)).toMatchObject({ level: expect.any(Number), msg: expect.any(String) });
  });
});
