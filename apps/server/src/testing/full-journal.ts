import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { DREAM, type Client, type Reply } from './client';

function made({ status, body }: Reply): Reply['body'] {
  assert.ok(status < 300, JSON.stringify(body));
  return body;
}

/** Gives her one finished record of every kind, with `word` in all that she writes. Returns their paths. */
export async function fillJournal(user: Client, word: string): Promise<string[]> {
  const dream = await user.dream({ text: `${DREAM} ${word} ğüşİı 🌙`, title: word });
  const test = made(await user.get(`/tests/${made(await user.get('/tests')).items[0].id}`));
  const answers = { id: randomUUID(), version: test.version, answers: test.questions.map(() => 0) };
  const paths = [
    `/dreams/${dream.id}`,
    `/images/${made(await user.post(`/dreams/${dream.id}/images`, { style: 'soft_pastel' })).id}`,
    `/readings/${made(await user.post('/readings', { spread: 'three' })).id}`,
    `/moods/${made(await user.post('/moods', { mood: 'peaceful', note: word })).id}`,
    `/test-results/${made(await user.post(`/tests/${test.id}/results`, answers)).id}`,
  ];
  made(
    await user.post('/reports', { subject: { kind: 'dream', id: dream.id }, reason: 'other', comment: word }),
  );
  made(await user.put('/me/push-token', { token: `ExponentPushToken[${randomUUID()}]` }));
  for (const path of paths) assert.notEqual((await user.settled(path)).status, 'failed', path);
  return paths;
}
