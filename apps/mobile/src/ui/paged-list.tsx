import type { FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { List } from './list';
import { Loaded, LoadingState } from './states';

interface PagedListProps<Row> extends Pick<FlashListProps<Row>, 'renderItem' | 'keyExtractor'> {
  pages: Pick<
    UseInfiniteQueryResult,
    'error' | 'refetch' | 'hasNextPage' | 'isFetchingNextPage' | 'fetchNextPage'
  >;
  /** Undefined while they are not known. */
  rows: Row[] | undefined;
  header?: ReactElement | null;
  /** Under the last row, except while the next page comes. */
  footer?: ReactElement;
  /** Once it is known that there is no row. */
  empty: ReactNode;
}

/** A `List` that fetches its next page as she nears the end, with its loading, error and empty states. */
export function PagedList<Row>({
  pages,
  rows,
  header,
  footer,
  empty,
  ...list
}: PagedListProps<Row>): ReactNode {
  const { error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = pages;
  return (
    <List
      {...list}
      data={rows ?? []}
      onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListFooterComponent={isFetchingNextPage && rows ? <LoadingState /> : footer}
      ListEmptyComponent={<Loaded query={{ data: rows, error, refetch }}>{() => empty}</Loaded>}
    />
  );
}
