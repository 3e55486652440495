import type { ReactNode } from 'react';
import { FormSkeleton, QueryView, Screen, ScreenHeader } from '../../components/common';
import { ListingWizard } from '../../components/wizard/ListingWizard';
import { useOpenDraft } from '../../hooks/useOpenDraft';
import type { AppScreenProps } from '../../types/navigation';

export function ListingWizardScreen({ route }: AppScreenProps<'ListingWizard'>): ReactNode {
  const { propertyId, step } = route.params ?? {};
  const { draft, listingQuery } = useOpenDraft(propertyId);
  if (draft) return <ListingWizard key={draft.id} draft={draft} initialStep={step} />;

  // A new listing waits only for the phone's storage, which is too brief for a skeleton.
  if (propertyId === undefined) return <Screen />;

  return (
    <Screen>
      <ScreenHeader title="Edit property" />
      <QueryView query={listingQuery} skeleton={<FormSkeleton />}>
        {() => <FormSkeleton />}
      </QueryView>
    </Screen>
  );
}
