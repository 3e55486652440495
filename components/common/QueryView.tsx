import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { isAccessLost } from '../../services/errors';
import { ErrorView } from './ErrorView';
import { ListSkeleton } from './ListSkeleton';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused' | 'isFetching'> & {
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  /** For content low on its screen, where an illustration would push the error out of view. */
  isSection?: boolean;
  /** Says why the user can no longer see the record. */
  accessLostMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, error and offline states. Cached data stays visible if a refetch fails. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  isSection = false,
  accessLostMessage,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined && !isAccessLost(query.error)) return children(query.data);

  if (query.isPaused || (query.error && !query.isFetching)) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
        <ErrorView
          error={query.error}
          onRetry={query.refetch}
          hasIllustration={!isSection}
          accessLostMessage={accessLostMessage}
        />
      </ScrollView>
    );
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className="shrink grow overflow-hidden">
      {skeleton}
    </View>
  );
}
