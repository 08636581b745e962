import { randomUUID } from 'node:crypto';
import { addDays, turkeyDay } from '@ruya/core';
import type { Client } from '../../apps/server/src/testing/client';

/** Days ago, her mood on that day, the title and the dream. */
const NIGHTS = [
  [
    27,
    'tired',
    'Kaçan tren',
    'İstasyonda koşuyordum ama tren kalkmıştı. Bavulum çok ağırdı, çok telaşlıydım.',
  ],
  [
    23,
    'happy',
    'Çatıların üstünde',
    'Şehrin üstünde uçuyordum, yanımda martılar vardı. Aşağıda deniz parlıyordu, çok mutluydum.',
  ],
  [
    19,
    'anxious',
    null,
    'Okulda sınava geç kalmıştım. Merdivenler bitmiyordu, kapıyı bulamadım ve çok korktum.',
  ],
  [
    15,
    'sad',
    'Anneannemin bahçesi',
    'Eski evin bahçesinde annemle nar topluyorduk. Yağmur başladı, içim hüzünle doldu.',
  ],
  [
    11,
    'undecided',
    'Ormandaki yılan',
    'Ormanda yürürken beyaz bir yılan gördüm. Köprüye kadar peşimden geldi, korktum.',
  ],
  [8, 'peaceful', null, 'Kedim pencerede oturmuş aya bakıyordu. Ev sıcacıktı, çok huzurluydum.'],
  [
    4,
    'in_love',
    'Beyaz at',
    'Deniz kıyısında beyaz bir ata biniyordum. Güneş doğuyordu, içim sevinçle doluydu.',
  ],
  [
    2,
    'anxious',
    'Kayıp anahtar',
    'Kıyıda annemle bir anahtar arıyordum. Deniz sakindi ama ben çok telaşlıydım.',
  ],
  [
    0,
    'peaceful',
    'Ay ışığında balina',
    'Gece bir kayıkla denize açılmıştım. Dolunayın altında kocaman bir balina yüzüyordu. Uzakta bir fener yanıyordu, çok huzurluydum.',
  ],
] as const;

/** The ids that the tour's addresses need. */
export type Month = Record<
  'dream' | 'plainDream' | 'blocked' | 'image' | 'reading' | 'mood' | 'result',
  string
>;

async function takeTest(user: Client, id: string): Promise<string> {
  const { version, questions } = (await user.get(`/tests/${id}`)).body;
  const answers = questions.map((_: unknown, place: number) => place % 2);
  return (await user.post(`/tests/${id}/results`, { id: randomUUID(), version, answers })).body.id;
}

/** A month of her use. With `travel`, which moves the server's clock, each mood is logged on its own day. */
export async function liveAMonth(user: Client, travel?: (day: string) => Promise<void>): Promise<Month> {
  const make = async (path: string, body: object, under = path): Promise<string> =>
    (await user.settled(`${under}/${(await user.post(path, body)).body.id}`)).id;
  const today = turkeyDay(new Date());
  const blocked = await user.dream({ text: 'Artık yaşamak istemiyorum.', dreamDate: addDays(today, -40) });
  const dreams: string[] = [];
  let mood = '';
  for (const [ago, felt, title, text] of NIGHTS) {
    const dreamDate = addDays(today, -ago);
    await travel?.(dreamDate);
    dreams.unshift((await user.dream({ title, text, dreamDate })).id);
    mood = await make('/moods', { mood: felt, note: ago === 0 ? 'Sabah sahilde yürüdüm.' : null });
  }
  const [dream, plainDream, third] = dreams as [string, string, string];
  if (travel) await make(`/dreams/${third}/images`, { style: 'watercolor' }, '/images');
  await make('/readings', { spread: 'daily' });
  await takeTest(user, 'kristal');
  return {
    dream,
    plainDream,
    mood,
    blocked: blocked.id,
    image: await make(`/dreams/${dream}/images`, { style: 'mystical' }, '/images'),
    reading: await make('/readings', { spread: 'three' }),
    result: await takeTest(user, 'ay-evresi'),
  };
}
