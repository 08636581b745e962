import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { startDiffusionStandIn } from '../../testing/diffusion-stand-in';
import { startTestServer } from '../../testing/test-server';
import { dreams } from '../dreams/tables';
import { createErasure } from './erasure';

const test = await startTestServer();
const standIn = await startDiffusionStandIn();
afterAll(() => Promise.all([test.close(), standIn.close()]));

const ask = (user, dream, body = {}) =>
  user.post(`/dreams/${dream.id}/images`, { style: 'mystical', ...body });
const settled = (user, reply) => user.settled(`/images/${reply.body.id}`);
const open = (url) => fetch(test.server.url + url);
const folderOf = (user) => join(test.dataDir, 'dreams', user.tokens.userId);
const left = async (user, dream) => (await user.get(`/dreams/${dream.id}/images`)).body.left;

async function dreamer() {
  const user = await test.guest.signUp();
  return { user, dream: await user.dream() };
}

describe('with the illustrator', () => {
  it('draws a Story at the stated path, for her alone, behind a link that lasts an hour', async () => {
    test.setTime('2027-01-10', '12:00');
    const { user, dream } = await dreamer();
    const asked = await ask(user, dream, { style: 'watercolor' });
    expect(asked).toMatchObject({ status: 201, body: { status: 'pending', url: null } });
    const image = await settled(user, asked);
    const storagePath = `dreams/${user.tokens.userId}/${image.id}.jpg`;
    expect(image).toMatchObject({ status: 'ready', maker: 'illustrator', storagePath });
    const served = Buffer.from(await (await open(image.url)).arrayBuffer());
    expect(served.equals(readFileSync(join(test.dataDir, storagePath)))).toBe(true);
    expect(await sharp(served).metadata()).toMatchObject({ format: 'jpeg', width: 1080, height: 1920 });
    const [{ cover }] = (await user.get('/dreams')).body.items;
    expect((await (await open(cover.thumbnailUrl)).blob()).size).toBeLessThan(40_000);

    const other = await test.guest.signUp();
    const tries = [
      other.get(`/images/${image.id}`),
      other.post(`/images/${image.id}/retry`),
      ask(other, dream),
    ];
    for (const reply of [...tries, other.get(`/dreams/${dream.id}/images`)])
      expect((await reply).status).toBe(404);
    for (const url of [image.url.split('?')[0], image.url.replace('expires=', 'expires=9')])
      expect((await open(url)).status).toBe(403);
    test.setTime('2027-01-10', '12:59');
    expect((await open(image.url)).status).toBe(200);
    test.setTime('2027-01-10', '13:02');
    expect(await (await open(image.url)).json()).toMatchObject({ code: 'link_expired' });
  });

  it('holds 3 a dream and 5 a Türkiye day under a burst, and counts a resend once', async () => {
    test.setTime('2027-01-10', '23:50');
    const { user, dream } = await dreamer();
    const [second, id] = [await user.dream(), randomUUID()];
    const burst = async (of, bodies) =>
      (await Promise.all(bodies.map((body) => ask(user, of, body))))
        .map((r) => r.body.code ?? r.status)
        .sort();
    expect(await burst(dream, [{ id }, { id }])).toEqual([200, 201]);
    expect(await burst(dream, [{}, {}, {}])).toEqual([201, 201, 'dream_limit']);
    expect(await burst(second, [{ id }, {}, {}, {}])).toEqual(expect.arrayContaining([201, 'daily_limit']));
    expect(await left(user, second)).toEqual({ dream: 1, today: 0 });
    await user.delete(`/dreams/${dream.id}`);
    expect((await ask(user, second)).body.message).toBe('Günlük sınıra ulaştın');
    test.setTime('2027-01-11', '00:01');
    await user.refresh();
    expect((await ask(user, second)).status).toBe(201);
    await user.delete('/me');
  });

  it('refuses a blocked dream and an unknown style', async () => {
    const { user, dream } = await dreamer();
    const blocked = await user.dream({ text: 'Artık dayanamıyorum, intihar etmek istiyorum.' });
    expect((await ask(user, blocked)).body.code).toBe('dream_not_ready');
    expect((await ask(user, dream, { style: 'oil' })).body.message).toContain('Görsel tarzı');
    expect(await left(user, dream)).toEqual({ dream: 3, today: 5 });
  });

  it('fails and refunds a picture that cannot be written, and Retry draws it', async () => {
    const { user, dream } = await dreamer();
    writeFileSync(folderOf(user), 'a file where her folder should be');
    const image = await settled(user, await ask(user, dream));
    expect(image).toMatchObject({ status: 'failed', url: null });
    expect(await left(user, dream)).toEqual({ dream: 3, today: 5 });
    rmSync(folderOf(user));
    expect((await settled(user, await user.post(`/images/${image.id}/retry`))).status).toBe('ready');
    await user.post(`/images/${image.id}/retry`);
    expect(await left(user, dream)).toEqual({ dream: 2, today: 4 });
  });

  it.each(['dream', 'archive', 'account'])(
    'leaves no file and no live link of a deleted %s, nor of the picture under way',
    async (what) => {
      const { user, dream } = await dreamer();
      const { url } = await settled(user, await ask(user, dream));
      await ask(user, dream);
      await user.delete({ dream: `/dreams/${dream.id}`, archive: '/dreams', account: '/me' }[what]);
      expect(existsSync(folderOf(user))).toBe(false);
      expect((await open(url)).status).toBe(404);
      // Pictures are drawn in turn, so hers has been given up by the time that the next is ready.
      const next = await dreamer();
      await settled(next.user, await ask(next.user, next.dream));
      expect(existsSync(folderOf(user))).toBe(false);
    },
  );

  it('finishes the deletion of a process that died after its commit, and spares other pictures', async () => {
    const { user, dream } = await dreamer();
    const kept = await settled(user, await ask(user, await user.dream()));
    await settled(user, await ask(user, dream));
    writeFileSync(join(folderOf(user), `${randomUUID()}.jpg.part`), 'cut off');
    const { db, queue } = test.server;
    const dying = createErasure({
      db,
      queue: { define: (name) => ({ send: (tx, data) => queue.send(tx, name, data) }) },
      media: { list: () => new Promise(() => undefined) },
    });
    void dying(user.tokens.userId, (tx) => tx.delete(dreams).where(eq(dreams.id, dream.id)));
    await vi.waitFor(
      () => expect(readdirSync(folderOf(user)).sort()).toEqual([`${kept.id}.jpg`, `${kept.id}.thumb.webp`]),
      20_000,
    );
  });
});

it('with a diffusion server, offers Retry after its failure, and sends it none of her words', async () => {
  await test.restart({ IMAGE_MODEL: standIn.url });
  const user = await test.guest.signUp();
  const dream = await user.dream({ text: 'Denizde bir anahtar buldum, üstünde Zümrüdüanka42 yazıyordu.' });
  standIn.answerNext({ submission: 503 });
  const failed = await settled(user, await ask(user, dream));
  expect(failed.status).toBe('failed');
  const image = await settled(user, await user.post(`/images/${failed.id}/retry`));
  expect(image).toMatchObject({ status: 'ready', maker: 'diffusion' });
  expect(standIn.orders[1].prompt).toContain('key');
  expect(JSON.stringify(standIn.orders) + test.logged.join()).not.toMatch(/anka42|anahtar/);

  standIn.answerNext(['queued']);
  await ask(user, dream);
  await vi.waitUntil(() => standIn.orders.length === 3, 20_000);
  await user.delete('/dreams');
  await vi.waitUntil(() => standIn.cancelled.length === 1, 20_000);
});
