import {
  keepPreviousData,
  useMutation,
  useQueryClient,
  type FetchQueryOptions,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { PUBLIC_SCOPE } from '../services/queryFilters';
import { getSearchSuggestions } from '../services/search';
import type { SearchSuggestions } from '../types/api';
import { useDebouncedValue } from './useDebouncedValue';
import { useScreenQuery } from './useScreenQuery';

const TYPING_DELAY_MS = 200;

function createSuggestionQuery(cityId: string, text: string): FetchQueryOptions<SearchSuggestions> {
  return {
    queryKey: [PUBLIC_SCOPE, 'search', 'suggestions', cityId, text],
    queryFn: () => getSearchSuggestions(cityId, text),
  };
}

export function useSearchSuggestions(
  cityId: string,
  text: string
): UseQueryResult<SearchSuggestions> {
  const debouncedText = useDebouncedValue(text, TYPING_DELAY_MS);
  return useScreenQuery({
    ...createSuggestionQuery(cityId, debouncedText),
    placeholderData: keepPreviousData,
  });
}

/** Has the server read the submitted text, unless it has already done so for the suggestions. */
export function useParseSearchText(
  cityId: string
): UseMutationResult<SearchSuggestions, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { skipsRefresh: true },
    mutationFn: (text) => queryClient.fetchQuery(createSuggestionQuery(cityId, text)),
  });
}
