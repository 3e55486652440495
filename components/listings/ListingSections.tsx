import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Listing } from '../../types/api';
import { openDialer } from '../../utils/links';
import { listOtherFacts } from '../../utils/listingFacts';
import { formatPhone } from '../../utils/text';
import { AppText, Avatar, Icon, IconButton, ListRow, Notice, Section } from '../common';
import { LocationMap } from '../map/LocationMap';
import { AmenitiesSection } from './AmenitiesSection';
import { FactTiles } from './FactTiles';

/** The part of a listing that the page's text shows. A draft on the phone can supply it too. */
export type ListingContent = Omit<
  Listing,
  'id' | 'cityId' | 'version' | 'cover' | 'photos' | 'isOwnListing' | 'bookingId' | 'canBook'
>;

interface ListingSectionsProps {
  listing: ListingContent;
}

function AboutSection({ listing }: ListingSectionsProps): ReactNode {
  const facts = listOtherFacts(listing);
  if (facts.length === 0 && listing.description === '') return null;

  return (
    <Section title="About this home">
      {facts.length > 0 && <FactTiles facts={facts} />}
      {listing.description !== '' && <AppText color="textSecondary">{listing.description}</AppText>}
    </Section>
  );
}

function HouseRulesSection({ listing }: ListingSectionsProps): ReactNode {
  if (listing.houseRules.length === 0) return null;

  return (
    <Section title="House rules">
      {listing.houseRules.map((rule, index) => (
        <View key={index} className="flex-row gap-2.5">
          <Icon name="checkmark-circle-outline" color="primary" />
          <AppText className="flex-1">{rule}</AppText>
        </View>
      ))}
    </Section>
  );
}

function LocationSection({ listing }: ListingSectionsProps): ReactNode {
  const { lat, lng, address, locality, cityName, isLocationExact } = listing;
  const locationText = [address, locality, cityName].filter(Boolean).join(', ');

  return (
    <Section title="Location">
      <LocationMap point={{ lat, lng }} isExact={isLocationExact} placeholderText={locationText} />
      {isLocationExact ? (
        <AppText selectable>{locationText}</AppText>
      ) : (
        <Notice
          icon="lock-closed-outline"
          message="This is the approximate area. You get the exact address once your booking is confirmed."
        />
      )}
    </Section>
  );
}

function OwnerSection({ listing }: ListingSectionsProps): ReactNode {
  const { ownerFirstName, ownerPhone, maintenancePaise } = listing;

  return (
    <Section title="Direct from the owner">
      <View className="rounded-card border border-border px-4">
        <ListRow
          leading={<Avatar name={ownerFirstName} tone="success" />}
          title={ownerFirstName}
          subtitle={ownerPhone ? formatPhone(ownerPhone) : 'Phone number shared after booking'}
          action={
            ownerPhone && (
              <IconButton
                variant="primary"
                icon="call"
                label={`Call ${ownerFirstName}`}
                onPress={() => openDialer(ownerPhone)}
              />
            )
          }
        />
      </View>
      <Notice message="The token is not a fee. It counts towards what you pay before move-in." />
      {maintenancePaise > 0 && (
        <Notice message="Maintenance is paid directly to the owner or the society." />
      )}
    </Section>
  );
}

/** Everything below `ListingOverview`. */
export function ListingSections({ listing }: ListingSectionsProps): ReactNode {
  return (
    <View className="gap-6">
      {listing.amenities.length > 0 && <AmenitiesSection amenities={listing.amenities} />}
      <AboutSection listing={listing} />
      <HouseRulesSection listing={listing} />
      <LocationSection listing={listing} />
      <OwnerSection listing={listing} />
    </View>
  );
}
