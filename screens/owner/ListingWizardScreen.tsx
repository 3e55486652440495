import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QueryView, Screen, ScreenHeader, Skeleton } from '../../components/common';
import { ListingWizard } from '../../components/wizard/ListingWizard';
import { useOpenDraft } from '../../hooks/useOpenDraft';
import type { AppScreenProps } from '../../types/navigation';

function FormSkeleton(): ReactNode {
  return (
    <View className="gap-5 px-gutter pt-3">
      <Skeleton className="h-7 w-3/4 rounded-full" />
      {[1, 2, 3, 4].map((row) => (
        <View key={row} className="gap-2">
          <Skeleton className="h-4 w-24 rounded-full" />
          <Skeleton className="h-[50px] rounded-input" />
        </View>
      ))}
    </View>
  );
}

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
