/** The indexes of a list that pass a test. `flatMap` does the same several times more slowly. */
export function indexesWhere(list: readonly unknown[], passes: (at: number) => boolean): number[] {
  const indexes: number[] = [];
  for (let at = 0; at < list.length; at++) if (passes(at)) indexes.push(at);
  return indexes;
}
