import { dehydrate, type DehydratedState, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { isGone } from './failure';

/** Browsers give an origin about 2.5 million characters, and drafts must always find room. */
const MAX_CHARACTERS = 2_000_000;
/** A long archive leaves room for her readings, results and moods. */
const MAX_LIST_CHARACTERS = 1_200_000;

export type SavedQuery = DehydratedState['queries'][number];

const sizeOf = (value: unknown): number => JSON.stringify(value).length;

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

/** Of a list that she has scrolled far, the first pages. */
function shortened(data: unknown, room: number): unknown {
  if (!isPaged(data)) return data;
  const overflowing = data.pages.findIndex((page) => (room -= sizeOf(page)) < 0);
  if (overflowing < 1) return data;
  return { pages: data.pages.slice(0, overflowing), pageParams: data.pageParams.slice(0, overflowing) };
}

/** Shown at once after a restart, and fetched again behind the scenes. */
function toSave(query: SavedQuery): SavedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: shortened(query.state.data, MAX_LIST_CHARACTERS),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** What is marked `KEEP_OFFLINE`, the most recently fetched first, as far as there is room. */
export function queriesToSave(client: QueryClient): SavedQuery[] {
  const { queries } = dehydrate(client, {
    shouldDehydrateQuery: ({ meta, state }) =>
      meta?.keepOffline === true && state.data !== undefined && !isGone(state.error),
  });
  let room = MAX_CHARACTERS;
  return queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(toSave)
    .filter((query) => {
      const size = sizeOf(query);
      if (size > room) return false;
      room -= size;
      return true;
    });
}
