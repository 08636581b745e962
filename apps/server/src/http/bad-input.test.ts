import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { DREAM, PROFILE } from '../testing/client';
import { startTestServer } from '../testing/test-server';

const test = await startTestServer();
const user = await test.guest.signUp();
const profile = (await user.get('/me')).body;
afterAll(() => test.close());

const dream = (fields) => ({ id: randomUUID(), text: DREAM, dreamDate: '2026-01-05', ...fields });

it.each([
  ['malformed JSON', 'POST /dreams', '{"text": ', 400, 'geçerli bir JSON değil'],
  ['no body', 'POST /dreams', undefined, 400, 'İstek: Geçersiz'],
  ['a list for a body', 'POST /dreams', [], 400, 'İstek: Geçersiz'],
  ['a number for the text', 'POST /dreams', dream({ text: 7 }), 400, 'Rüya metni: Metin olmalı'],
  ['NUL', 'POST /dreams', dream({ text: `${DREAM}\0.` }), 400, 'Geçersiz bir karakter'],
  [
    'half a surrogate pair',
    'POST /dreams',
    dream({ title: 'ay \ud83c' }),
    400,
    'Başlık: Geçersiz bir karakter',
  ],
  [
    '19 characters in spaces',
    'POST /dreams',
    dream({ text: `  ${'🌙'.repeat(19)}  ` }),
    400,
    'En az 20 karakter',
  ],
  ['3001 characters', 'POST /dreams', dream({ text: 'a'.repeat(3001) }), 400, 'En fazla 3000 karakter'],
  [
    'an impossible date',
    'POST /dreams',
    dream({ dreamDate: '2026-02-30' }),
    400,
    'Rüya tarihi: Geçerli bir tarih',
  ],
  ['the year 0', 'POST /dreams', dream({ dreamDate: '0000-01-01' }), 400, '1900’den önce'],
  ['a future date', 'POST /dreams', dream({ dreamDate: '2999-01-01' }), 400, 'Rüya tarihi: Gelecekte olamaz'],
  ['a huge body', 'POST /dreams', dream({ text: 'a'.repeat(100_000) }), 413, 'çok büyük'],
  ['a bad id', 'GET /dreams/7', undefined, 400, 'Kimlik: Geçerli bir UUID'],
  ['a bad cursor', 'GET /dreams?cursor=x_y', undefined, 400, 'Sayfa imleci'],
  ['a bad month', 'POST /dreams/search', { month: '2026-13' }, 400, 'YYYY-AA'],
  ['NUL in a search', 'POST /dreams/search', { query: 'a\0b' }, 400, 'Arama: Geçersiz'],
  ['a future birth date', 'PUT /me', { ...PROFILE, birthDate: '2999-01-01' }, 400, 'Doğum tarihi: Gelecekte'],
  ['a blank name', 'PUT /me', { ...PROFILE, displayName: '  ' }, 400, 'Ad: Boş bırakılamaz'],
  ['an invisible name', 'PUT /me', { ...PROFILE, displayName: '\u200b \u3164' }, 400, 'Ad: Boş bırakılamaz'],
  ['a search in the address', 'GET /dreams?query=deniz', undefined, 400, 'POST /api/dreams/search'],
  ['a word for a boolean', 'PUT /me', { ...PROFILE, notifyDaily: 'evet' }, 400, 'Bildirim tercihi: Geçersiz'],
  [
    'a header in an address',
    'POST /auth/link',
    { email: 'a@b.test\nBcc: c@d.test' },
    400,
    'Geçerli bir e-posta',
  ],
  ['a short password', 'POST /auth/sign-up', { email: 'a@b.test', password: 'kısa' }, 400, 'Şifre: En az 8'],
  ['a broken address', 'GET /dreams/%zz', undefined, 400, 'İstek okunamadı'],
  ['an unknown route', 'GET /yok', undefined, 404, 'Böyle bir adres yok'],
])('refuses %s in Turkish, and changes nothing', async (_name, route, body, status, cause) => {
  const reply = await user.send(...route.split(' '), body);
  expect(reply).toMatchObject({
    status,
    body: { code: expect.any(String), message: expect.stringContaining(cause) },
  });
  expect((await user.get('/dreams')).body.items).toEqual([]);
  expect((await user.get('/me')).body).toEqual(profile);
});

it('refuses a body that is not sent as JSON', async () => {
  expect((await user.send('POST', '/dreams', dream({}), { 'content-type': 'text/plain' })).status).toBe(415);
});

it('refuses every route that the OpenAPI document marks as private to a guest', async () => {
  const { paths } = (await test.guest.get('/openapi.json')).body;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods)
      .filter(([, { security }]) => security.length > 0)
      .map(([method]) => [method.toUpperCase(), path.replace('/api', '').replace(/{\w+}/g, randomUUID())]),
  );
  expect(routes).toEqual(
    expect.arrayContaining([
      ['POST', '/dreams'],
      ['DELETE', '/me'],
    ]),
  );
  for (const [method, path] of routes) expect((await test.guest.send(method, path)).status, path).toBe(401);
});
