import type { Db } from '../../db/database';
import type { Part } from './part';

/** Rises when a field is removed or changes its meaning. */
const FORMAT = 1;

/** One object, with a key for each part and a line for each record. */
export async function* jsonOf(parts: Part[], db: Db, userId: string, now: Date): AsyncGenerator<string> {
  yield `{\n"format": ${FORMAT},\n"exportedAt": ${JSON.stringify(now)}`;
  for (const { name, read, single } of parts) {
    yield `,\n"${name}": ${single ? '' : '['}`;
    let separator = '';
    for await (const items of read(db, userId)) {
      yield separator + items.map((item) => `\n  ${JSON.stringify(item)}`).join(',');
      separator = ',';
    }
    if (!single) yield '\n]';
    else if (!separator) yield 'null';
  }
  yield '\n}\n';
}
