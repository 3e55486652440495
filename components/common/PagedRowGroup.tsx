import { Fragment, type ReactNode } from 'react';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { IconName } from '../../types/display';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { RowGroupSkeleton } from './ListSkeleton';
import { QueryView } from './QueryView';
import { RowGroup } from './RowGroup';

interface PagedRowGroupProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  emptyState: { icon: IconName; title: string; message: string };
  /** Replaces `query.refetch` for the error state's button. */
  onRetry?: () => unknown;
}

/** A short paged list inside a scrolling screen, where `PagedList` cannot be nested. */
export function PagedRowGroup<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  onRetry = query.refetch,
}: PagedRowGroupProps<Item>): ReactNode {
  return (
    <QueryView
      isSection
      query={{ ...query, refetch: onRetry }}
      skeleton={<RowGroupSkeleton rowCount={2} className="" />}>
      {({ items }) => (
        <RowGroup>
          {items.length === 0 && (
            <ListRow
              leading={<IconTile icon={emptyState.icon} tone="muted" />}
              title={emptyState.title}
              subtitle={emptyState.message}
            />
          )}
          {items.map((item) => (
            <Fragment key={item.id}>{renderItem(item)}</Fragment>
          ))}
          {query.hasNextPage && (
            <Button
              requiresConnection
              variant="text"
              label="Show more"
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </RowGroup>
      )}
    </QueryView>
  );
}
