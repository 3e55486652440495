import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ListingResults } from '../../hooks/useListingResults';
import { loadNextPage } from '../../hooks/usePagedQuery';
import type { ListingSummary } from '../../types/api';
import type { LabelledAction } from '../../types/display';
import { Button, Card, IconTile, ListRow } from '../common';
import { CompactListingCardSkeleton } from '../listings/CompactListingCard';
import { MapCardStrip } from './MapCardStrip';

export interface MapMessageProps {
  title: string;
  subtitle: string;
  action?: LabelledAction;
}

interface MapFooterProps {
  homes: ListingSummary[] | undefined;
  results: ListingResults;
  resetKey: string;
  /** True if the markers or the cards failed to load. */
  hasFailed: boolean;
  emptyMessage: MapMessageProps;
  onRetry: () => void;
  onActiveChange: (index: number) => void;
}

function MapMessage({ action, ...rowProps }: MapMessageProps): ReactNode {
  return (
    <Card className="mx-gutter my-3 min-h-[104px] justify-center px-4">
      <ListRow
        {...rowProps}
        leading={<IconTile icon="search-outline" />}
        action={action && <Button {...action} variant="tonal" size="small" />}
      />
    </Card>
  );
}

/** The card strip, or the reason that there is none. */
export function MapFooter({
  homes,
  results,
  resetKey,
  hasFailed,
  emptyMessage,
  onRetry,
  onActiveChange,
}: MapFooterProps): ReactNode {
  if (results.isPaused && (!homes || results.isPlaceholderData)) {
    return <MapMessage title="No connection" subtitle="Reconnect to see the homes in this area." />;
  }
  if (hasFailed) {
    return (
      <MapMessage
        title="That did not load"
        subtitle="We could not get the homes in this area."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  if (!homes) {
    return (
      <View accessible role="progressbar" aria-label="Loading" className="px-gutter py-3">
        <CompactListingCardSkeleton />
      </View>
    );
  }
  if (homes.length === 0) return <MapMessage {...emptyMessage} />;

  return (
    <MapCardStrip
      homes={homes}
      resetKey={resetKey}
      onActiveChange={onActiveChange}
      onEndReached={() => loadNextPage(results)}
    />
  );
}
