import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListingOverview } from './ListingOverview';
import { ListingSections, type ListingContent } from './ListingSections';

interface ListingDetailsProps {
  listing: ListingContent;
}

/** A home's page as tenants read it, without its photos, its actions or any padding. */
export function ListingDetails({ listing }: ListingDetailsProps): ReactNode {
  return (
    <View className="gap-5">
      <ListingOverview listing={listing} />
      <ListingSections listing={listing} />
    </View>
  );
}
