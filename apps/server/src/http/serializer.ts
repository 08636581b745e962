import { transcode } from 'node:buffer';
import type { onSendHookHandler } from 'fastify';
import { ResponseSerializationError } from 'fastify-type-provider-zod';
import * as z from 'zod';

interface Route {
  schema: z.ZodType;
  method: string;
  url: string;
}

/**
 * Checks a reply against its schema, drops what the schema does not name, and writes it as JSON.
 * A frozen reply is taken to be content that never changes, and is written only once.
 */
export function serializerOf({ schema, method, url }: Route): (reply: unknown) => string {
  const written = new WeakMap<object, string>();
  let compiled: z.ZodType | undefined;
  function write(reply: unknown): string {
    // Compiled at its first use, so that the server's start does not wait for every route.
    const { data, error } = (compiled ??= z.compile(schema)).safeParse(reply);
    if (error) throw new ResponseSerializationError(method, url, { cause: error });
    return JSON.stringify(data);
  }
  return (reply) => {
    if (!(reply instanceof Object && Object.isFrozen(reply))) return write(reply);
    const json = written.get(reply) ?? write(reply);
    written.set(reply, json);
    return json;
  };
}

/** Node 20 takes four times as long to measure and encode Turkish text that it is given as a string. */
export const sendAsBytes: onSendHookHandler = (_request, _reply, json, done) =>
  done(null, typeof json === 'string' ? transcode(Buffer.from(json, 'utf16le'), 'utf16le', 'utf8') : json);
