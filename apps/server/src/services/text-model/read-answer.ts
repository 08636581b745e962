import { Allow, parse } from 'partial-json';
import { ModelFailure } from './text-model';

/** A passage as far as it has been written. */
export interface Progress<Name> {
  name: Name;
  text: string;
  whole: boolean;
}

/** Some servers ignore the schema, and their models put a code fence around the object. */
const fromBrace = (answer: string): string => answer.slice(answer.search(/\{|$/));

function soFar(answer: string, allowed: number): Record<string, unknown> {
  return parse(fromBrace(answer) || '{', allowed) as Record<string, unknown>;
}

function finished(answer: string): Record<string, unknown> {
  try {
    return JSON.parse(fromBrace(answer.slice(0, answer.lastIndexOf('}') + 1))) as Record<string, unknown>;
  } catch {
    throw new ModelFailure('invalid_json');
  }
}

/**
 * Follows a streamed JSON object through the strings `names`, in that order, and ignores its other fields.
 * The last is whole only once the object is, so an answer that breaks off is never complete.
 */
export async function* readAnswer<Name extends string>(
  pieces: AsyncIterable<string>,
  names: Name[],
): AsyncGenerator<Progress<Name>> {
  const awaited = [...names];
  let answer = '';
  for await (const piece of pieces) {
    answer += piece;
    const closed = soFar(answer, Allow.COLLECTION);
    for (const name of awaited.slice(0, -1)) {
      const text = closed[name];
      if (typeof text !== 'string') break;
      awaited.shift();
      yield { name, text, whole: true };
    }
    const name = awaited[0] as Name;
    const text = soFar(answer, Allow.COLLECTION | Allow.STR)[name];
    if (typeof text === 'string') yield { name, text, whole: false };
  }
  const object = finished(answer);
  for (const name of awaited) {
    const text = object[name];
    if (typeof text !== 'string') throw new ModelFailure('missing_section');
    yield { name, text, whole: true };
  }
}
