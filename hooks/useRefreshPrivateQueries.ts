import { useQueryClient } from '@tanstack/react-query';
import { isPrivateQuery } from '../services/queryFilters';

/** Pull to refresh for a screen whose sections each run a query of their own. */
export function useRefreshPrivateQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({ predicate: isPrivateQuery }, { cancelRefetch: false });
}
