import { useIsFocused } from '@react-navigation/native';
import {
  useQuery,
  type QueryMeta,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

const SCREEN_QUERY_META: QueryMeta = { isScreenQuery: true };

type ScreenQueryOptions<Data> = Omit<UseQueryOptions<Data>, 'enabled' | 'meta'> & {
  enabled?: boolean;
};

/**
 * A covered screen stays mounted. With these options its query keeps its data but makes no request,
 * and refetches stale data when the user returns.
 */
export function useScreenQueryOptions(enabled = true): { enabled: boolean; meta: QueryMeta } {
  const isFocused = useIsFocused();
  return { enabled: enabled && isFocused, meta: SCREEN_QUERY_META };
}

/** `useQuery` for data that a screen displays. */
export function useScreenQuery<Data>(options: ScreenQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({ ...options, ...useScreenQueryOptions(options.enabled) });
}
