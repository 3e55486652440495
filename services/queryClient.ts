import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { showToast } from '../utils/toast';
import { recheckConnectivity } from './connectivity';
import { ApiError, getErrorMessage, hasErrorCode } from './errors';
import { PUBLIC_SCOPE } from './queryFilters';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isScreenQuery?: true };
    mutationMeta: {
      /** Error codes that the screen displays itself, so they get no toast. */
      handledErrorCodes?: string[];
      /** For a mutation that updates the cache itself. Any other one invalidates every query. */
      skipsRefresh?: true;
    };
  }
}

const STALE_TIME_MS = 30_000;

/** A refetch reloads every loaded page, which must not follow each return from a home's page. */
const SEARCH_STALE_TIME_MS = 5 * 60_000;

function isServerFailure(error: Error): boolean {
  return error instanceof ApiError && error.status !== null && error.status >= 500;
}

function showRetryToast(error: Error, retry: () => Promise<unknown>): void {
  // The cache's `onError` reports a failed retry.
  const onPress = (): void => void retry().catch(() => undefined);
  showToast('error', getErrorMessage(error), { label: 'Retry', onPress });
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failureCount, error) => failureCount < 1 && isServerFailure(error),
        refetchOnReconnect: 'always',
      },
      // An offline write fails at once. It is never queued to run later without the user.
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        if (hasErrorCode(error, 'unreachable')) recheckConnectivity();
        if (hasErrorCode(error, 'timeout')) showRetryToast(error, () => query.fetch());
      },
    }),
    mutationCache: new MutationCache({
      onError(error, variables, _result, mutation) {
        if (hasErrorCode(error, 'unreachable')) recheckConnectivity();
        if (mutation.meta?.handledErrorCodes?.some((code) => hasErrorCode(error, code))) return;

        if (hasErrorCode(error, 'timeout'))
          showRetryToast(error, () => mutation.execute(variables));
        else showToast('error', getErrorMessage(error));
      },
      // A refusal refreshes too: a conflict means that the screen is out of date.
      onSettled(_data, _error, _variables, _result, mutation) {
        if (!mutation.meta?.skipsRefresh) void queryClient.invalidateQueries();
      },
    }),
  });

  // Private data changes through other people's actions, so it is refetched whenever a screen opens.
  queryClient.setQueryDefaults([PUBLIC_SCOPE], { staleTime: STALE_TIME_MS });
  queryClient.setQueryDefaults([PUBLIC_SCOPE, 'search'], { staleTime: SEARCH_STALE_TIME_MS });
  return queryClient;
}
