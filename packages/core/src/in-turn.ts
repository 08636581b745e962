/** The item whose turn it is. After the last, the first comes again. */
export function inTurn<T>(pool: readonly T[], turn: number): T {
  const item = pool.at(turn % pool.length);
  if (item === undefined) throw new RangeError('An empty pool');
  return item;
}
