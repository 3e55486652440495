import type { ReactNode } from 'react';
import { CityScope } from '../../components/admin/CityScope';
import { ManagedCollectionList } from '../../components/admin/collections/ManagedCollectionList';
import { Screen, ScreenHeader } from '../../components/common';
import type { AppScreenProps } from '../../types/navigation';

export function ManagedCollectionsScreen({
  route,
}: AppScreenProps<'ManagedCollections'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Collections" />
      <CityScope initialCityId={route.params?.cityId}>
        {(cityId) => <ManagedCollectionList cityId={cityId} />}
      </CityScope>
    </Screen>
  );
}
