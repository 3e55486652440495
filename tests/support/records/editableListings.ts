import type { EditableListing } from '../../../types/api';
import { buildPhotos } from './listings';

/** A complete draft with two photos. */
export function buildEditableListing(fields: Partial<EditableListing> = {}): EditableListing {
  return {
    id: 'property-1',
    ownerId: 'user-1',
    createdAt: '2027-01-08T04:30:00.000Z',
    version: 1,
    status: 'draft',
    rejectReason: null,
    type: 'flat',
    bhk: 2,
    title: 'Sunlit 2 BHK',
    description: '',
    areaSqft: null,
    bathroomCount: null,
    floor: null,
    pgOccupants: null,
    pgBedsPerRoom: null,
    cityId: 'city-1',
    address: '302, Kaveri Residency',
    locality: 'HSR Layout',
    lat: 12.9116,
    lng: 77.6474,
    rentPaise: 20_000_00,
    depositPaise: 60_000_00,
    tokenPaise: 5_000_00,
    maintenancePaise: 0,
    furnishing: 'semi',
    amenities: ['lift'],
    houseRules: [],
    availableFrom: '2027-02-01',
    photos: buildPhotos(2),
    nextStep: 6,
    reverifiedParts: [],
    canEdit: true,
    canSubmit: true,
    canArchive: true,
    canRelist: false,
    canDiscard: true,
    ...fields,
  };
}

export function buildVerifiedListing(fields: Partial<EditableListing> = {}): EditableListing {
  return buildEditableListing({
    status: 'verified',
    reverifiedParts: ['rentPaise', 'photos'],
    canSubmit: false,
    canDiscard: false,
    ...fields,
  });
}
