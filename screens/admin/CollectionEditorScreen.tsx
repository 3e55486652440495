import { useState, type ReactNode } from 'react';
import { CollectionForm } from '../../components/admin/collections/CollectionForm';
import {
  ConfirmDialog,
  EmptyView,
  FormSkeleton,
  IconButton,
  ListSkeleton,
  QueryView,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { useDeleteCollection, useManagedCollections } from '../../hooks/useManagedCollections';
import type { AppScreenProps } from '../../types/navigation';
import { showToast } from '../../utils/toast';

function EditorSkeleton(): ReactNode {
  return (
    <>
      <FormSkeleton fieldCount={2} />
      <ListSkeleton rowCount={3} className="px-gutter pt-5" />
    </>
  );
}

export function CollectionEditorScreen({
  navigation,
  route,
}: AppScreenProps<'CollectionEditor'>): ReactNode {
  const { cityId, collectionId } = route.params;
  const collectionsQuery = useManagedCollections(cityId);
  const deletion = useDeleteCollection();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isPickingHomes, setIsPickingHomes] = useState(false);
  const formTitle = collectionId ? 'Edit collection' : 'New collection';
  const collection = collectionsQuery.data?.find(({ id }) => id === collectionId);

  function closeEditor(message: string): void {
    setIsConfirmingDeletion(false);
    showToast('success', message);
    navigation.popTo('ManagedCollections', { cityId });
  }

  function renderForm(): ReactNode {
    if (collectionId && !collection) {
      return (
        <EmptyView
          illustration="noResults"
          title="Not available"
          message="This collection has been deleted."
        />
      );
    }
    return (
      <CollectionForm
        cityId={cityId}
        collection={collection}
        isPickingHomes={isPickingHomes}
        onPickingChange={setIsPickingHomes}
        onSaved={() => closeEditor('The collection is saved.')}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={isPickingHomes ? 'Choose homes' : formTitle}
        trailing={
          collection &&
          !isPickingHomes && (
            <IconButton
              icon="trash-outline"
              color="danger"
              label="Delete collection"
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )
        }
      />
      <QueryView query={collectionsQuery} skeleton={<EditorSkeleton />}>
        {renderForm}
      </QueryView>
      {collection && (
        <ConfirmDialog
          isOpen={isConfirmingDeletion}
          title={`Delete “${collection.title}”?`}
          message="Its homes stay in search. To hide the collection for a while, make it inactive instead."
          confirmButton={{
            label: 'Delete',
            variant: 'destructive',
            requiresConnection: true,
            isLoading: deletion.isPending,
            onPress: () =>
              deletion.mutate(collection.id, {
                onSuccess: () => closeEditor('The collection is deleted.'),
              }),
          }}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
