import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ListingReview } from '../../../types/api';
import { openDialer } from '../../../utils/links';
import { describeListingFields } from '../../../utils/listingReview';
import { formatPhone, formatQuantity } from '../../../utils/text';
import { AppText, IconButton, IconTile, ListRow, RowGroup, Sheet } from '../../common';
import { LocationMap } from '../../map/LocationMap';

interface ReviewDetailsProps {
  review: ListingReview;
}

export function ReviewDetails({ review: { listing, ownerName } }: ReviewDetailsProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'pin' | 'fields' | null>(null);
  const { ownerPhone, locality, cityName, amenities, houseRules } = listing;
  const fullAddress = [listing.address, locality, cityName].join(', ');
  const filledFields = Object.entries(describeListingFields(listing)).filter(
    ([, value]) => value !== null
  );

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="person-outline" />}
          title={ownerName}
          subtitle={ownerPhone ? `Owner · ${formatPhone(ownerPhone)}` : 'Owner'}
          action={
            ownerPhone !== null && (
              <IconButton
                variant="plain"
                color="primary"
                icon="call-outline"
                label={`Call ${ownerName}`}
                onPress={() => openDialer(ownerPhone)}
              />
            )
          }
        />
        <ListRow
          leading={<IconTile icon="location-outline" />}
          title={listing.address ?? locality}
          subtitle={`${locality} · check the map pin`}
          onPress={() => setOpenSheet('pin')}
        />
        <ListRow
          leading={<IconTile icon="list-outline" />}
          title={`${formatQuantity(amenities.length, 'amenity', 'amenities')}, ${formatQuantity(houseRules.length, 'house rule')}`}
          subtitle="Description and all other details"
          onPress={() => setOpenSheet('fields')}
        />
      </RowGroup>
      <Sheet isOpen={openSheet === 'pin'} onClose={() => setOpenSheet(null)} title="Exact pin">
        <LocationMap
          isExact
          point={listing}
          placeholderText={fullAddress}
          className="h-72 rounded-card"
        />
        <AppText selectable weight="bold">
          {fullAddress}
        </AppText>
      </Sheet>
      <Sheet isOpen={openSheet === 'fields'} onClose={() => setOpenSheet(null)} title="All details">
        <View className="flex-row flex-wrap gap-y-3">
          {filledFields.map(([label, value]) => (
            <View key={label} accessible className="min-w-[50%] max-w-full pr-3">
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
              <AppText weight="bold">{value}</AppText>
            </View>
          ))}
        </View>
      </Sheet>
    </>
  );
}
