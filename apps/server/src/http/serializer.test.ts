import { expect, it } from 'vitest';
import * as z from 'zod';
import { serializerOf } from './serializer';

const serialize = serializerOf({
  schema: z.object({ items: z.array(z.object({ name: z.string() })) }),
  method: 'GET',
  url: '/',
});

it('drops what the schema does not name, and refuses what does not fit it', () => {
  const reply = { items: [{ name: 'ışık', secret: 1 }], secret: 2 };
  for (const each of [reply, Object.freeze({ ...reply })])
    expect(serialize(each)).toBe('{"items":[{"name":"ışık"}]}');
  expect(() => serialize({ items: [{ name: 1 }] })).toThrow(/schema/);
});

it('writes anew a reply that is not frozen', () => {
  const reply = { items: [] };
  serialize(reply);
  reply.items.push({ name: 'göl' });
  expect(serialize(reply)).toContain('göl');
});
