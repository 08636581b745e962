import type { TestList, TestSummary } from '@ruya/core';

/** One row of the list: up to two tests, under their group's name if they are its first. */
export interface Shelf {
  heading?: string;
  tests: TestSummary[];
}

export const PER_SHELF = 2;

/** The shelves of one group, or of all. */
export function shelvesOf({ items, groups }: TestList, chosen: string | null): Shelf[] {
  return groups
    .filter(({ id }) => chosen === null || id === chosen)
    .flatMap(({ id, name }) => {
      const tests = items.filter(({ group }) => group === id);
      return Array.from({ length: Math.ceil(tests.length / PER_SHELF) }, (_, row) => ({
        heading: row === 0 ? name : undefined,
        tests: tests.slice(row * PER_SHELF, (row + 1) * PER_SHELF),
      }));
    });
}
