import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QueuedListingRow } from '../../components/admin/QueuedListingRow';
import {
  AppText,
  Card,
  ChipTabs,
  EmptyView,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { useCityFilterOptions } from '../../hooks/useManagedCities';
import { useVerificationQueue } from '../../hooks/useVerification';
import type { AppScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/money';

export function VerificationQueueScreen({
  navigation,
  route,
}: AppScreenProps<'VerificationQueue'>): ReactNode {
  const cityId = route.params?.cityId;
  const cityOptions = useCityFilterOptions();
  const queueQuery = useVerificationQueue(cityId);
  const totalCount = queueQuery.data?.firstPage?.totalCount ?? 0;

  return (
    <Screen>
      <ScreenHeader
        title="Listings to verify"
        trailing={
          totalCount > 0 && (
            <AppText
              variant="label"
              color="textSecondary">{`${formatCount(totalCount)} waiting`}</AppText>
          )
        }
      />
      <View className="px-gutter pb-2">
        <ChipTabs
          options={cityOptions}
          value={cityId}
          onChange={(chosenId) => navigation.setParams({ cityId: chosenId })}
        />
      </View>
      <PagedList
        query={queueQuery}
        renderItem={(listing) => (
          <Card className="px-4">
            <QueuedListingRow listing={listing} cityId={cityId} />
          </Card>
        )}
        emptyView={
          <EmptyView
            illustration="success"
            title="Nothing to verify"
            message="New and edited listings appear here."
          />
        }
      />
    </Screen>
  );
}
