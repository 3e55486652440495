import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { useAppearance } from '../../contexts/AppearanceContext';
import { loadNextPage, type PagedQuery } from '../../hooks/usePagedQuery';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { Button } from './Button';
import { FadeInView } from './FadeInView';
import { QueryView } from './QueryView';

const ITEM_OFFSET_Y = 8;
const STAGGER_MS = 40;
/** About one screen of items. Later ones mount out of view. */
const STAGGERED_ITEM_COUNT = 8;

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Usually an `EmptyView`. */
  emptyView: ReactElement;
  /** Scrolls with the items. It is hidden in the loading, empty and error states. */
  header?: ReactElement;
  /** Follows the last item. */
  footer?: ReactNode;
  skeleton?: ReactNode;
  /** Extra space after the last item, for a button that floats over the list. */
  bottomClearance?: number;
}

function ItemSeparator(): ReactNode {
  return <View className="h-3" />;
}

function NextPageFooter({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { colors } = useAppearance();
  if (!query.hasNextPage) return null;

  return (
    <View className="items-center pt-5">
      {query.isFetchingNextPage ? (
        <ActivityIndicator aria-label="Loading more" color={colors.primary} className="h-11" />
      ) : (
        <Button
          requiresConnection
          variant="tonal"
          size="small"
          label="Load more"
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );
}

/** A screen's main list, with paging, pull to refresh, and the loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyView,
  header,
  footer,
  skeleton,
  bottomClearance = 0,
}: PagedListProps<Item>): ReactNode {
  const insets = useScreenInsets();
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <QueryView query={query} skeleton={skeleton}>
      {({ items }) =>
        items.length === 0 ? (
          <ScrollView
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow">
            {emptyView}
          </ScrollView>
        ) : (
          <FlashList
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) => (
              <FadeInView
                offsetY={ITEM_OFFSET_Y}
                delayMs={index < STAGGERED_ITEM_COUNT ? index * STAGGER_MS : 0}>
                {renderItem(item, index)}
              </FadeInView>
            )}
            ItemSeparatorComponent={ItemSeparator}
            ListHeaderComponent={header}
            ListFooterComponent={
              <>
                <NextPageFooter query={query} />
                {footer}
              </>
            }
            onEndReached={() => loadNextPage(query)}
            onEndReachedThreshold={1}
            refreshControl={refreshControl}
            // An item that a refresh adds at the top must come into view.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            contentContainerStyle={{
              paddingHorizontal: GUTTER,
              paddingTop: 4,
              paddingBottom: insets.bottom + GUTTER + bottomClearance,
            }}
          />
        )
      }
    </QueryView>
  );
}
