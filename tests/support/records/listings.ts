import type { ImageSet, Listing, ListingSummary, Photo } from '../../../types/api';

function buildImageSet(fileKey = 'file-1'): ImageSet {
  return {
    url: `/photos/${fileKey}/full.webp`,
    thumbnailUrl: `/photos/${fileKey}/card.webp`,
    blurhash: 'LEHV6nWB2yk8pyo0adR*.7kCMdnj',
  };
}

export function buildPhotos(count: number): Photo[] {
  return Array.from({ length: count }, (_, position) => ({
    id: `photo-${position + 1}`,
    position,
    ...buildImageSet(`file-${position + 1}`),
  }));
}

export function buildListingSummary(fields: Partial<ListingSummary> = {}): ListingSummary {
  return {
    id: 'property-1',
    cityId: 'city-1',
    type: 'flat',
    bhk: 2,
    title: 'Sunlit 2 BHK with balcony',
    locality: 'HSR Layout, Sector 2',
    lat: 12.91,
    lng: 77.645,
    rentPaise: 20_000_00,
    depositPaise: 60_000_00,
    tokenPaise: 5_000_00,
    maintenancePaise: 1_500_00,
    furnishing: 'full',
    pgOccupants: null,
    pgBedsPerRoom: null,
    availableFrom: '2027-01-01',
    status: 'verified',
    cover: buildImageSet(),
    ...fields,
  };
}

/** A verified listing as a guest sees it. */
export function buildListing(fields: Partial<Listing> = {}): Listing {
  return {
    ...buildListingSummary(),
    version: 1,
    cityName: 'Bengaluru',
    description: 'A corner flat with morning sun.',
    areaSqft: 1150,
    bathroomCount: 2,
    floor: 3,
    amenities: ['lift', 'parking'],
    houseRules: ['No smoking indoors'],
    photos: buildPhotos(3),
    ownerFirstName: 'Meera',
    ownerPhone: null,
    address: null,
    isLocationExact: false,
    isOwnListing: false,
    bookingId: null,
    canBook: true,
    ...fields,
  };
}
