import type { Readable } from 'node:stream';

/** A CR at the very end may be half of a CRLF. */
const LINE_END = /\r?\n|\r(?!$)/;

/** Node's readline also ends a line at U+2028 and U+2029 in its newer releases, and JSON may hold those in a string. */
export async function* linesOf(input: Readable): AsyncGenerator<string> {
  let rest = '';
  for await (const chunk of input.setEncoding('utf8')) {
    const lines = (rest + chunk).split(LINE_END);
    rest = lines.pop() ?? '';
    yield* lines;
  }
  yield rest;
}
