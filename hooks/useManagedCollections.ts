import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { FORM_MUTATION_META } from '../services/formErrors';
import {
  createCollection,
  deleteCollection,
  updateCollection,
  listManagedCollections,
  reorderCollections,
  type CollectionSave,
} from '../services/managedCollections';
import type { ManagedCollection } from '../types/api';
import { useScreenQuery } from './useScreenQuery';

function getCollectionsKey(cityId: string): string[] {
  return ['admin', 'collections', cityId];
}

export function useManagedCollections(cityId: string): UseQueryResult<ManagedCollection[]> {
  return useScreenQuery({
    queryKey: getCollectionsKey(cityId),
    queryFn: () => listManagedCollections(cityId),
  });
}

export function useSaveCollection(
  isNew: boolean
): UseMutationResult<ManagedCollection, Error, CollectionSave> {
  return useMutation({
    meta: FORM_MUTATION_META,
    mutationFn: isNew ? createCollection : updateCollection,
  });
}

export function useDeleteCollection(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: deleteCollection });
}

/** Shows the new order at once. The refresh after a failure restores the stored order. */
export function useReorderCollections(
  cityId: string
): UseMutationResult<void, Error, ManagedCollection[]> {
  const queryClient = useQueryClient();
  const queryKey = getCollectionsKey(cityId);

  return useMutation({
    mutationFn: (collections) =>
      reorderCollections(
        cityId,
        collections.map(({ id }) => id)
      ),
    async onMutate(collections) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, collections);
    },
  });
}
