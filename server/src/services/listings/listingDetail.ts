import { isCompleteProperty } from '../../db/tables/properties.js';
import { NotFoundError } from '../../domain/errors.js';
import { getFirstName, type Caller } from '../../domain/users.js';
import { getCity } from '../../repositories/cities.js';
import { findPhotos } from '../../repositories/photos.js';
import { findProperty } from '../../repositories/properties.js';
import { getUser } from '../../repositories/users.js';
import type { Listing } from '../../schemas/listings.js';
import type { ServiceContext } from '../context.js';
import { toPhoto } from '../photos/images.js';
import { getListingAccess } from './listingAccess.js';
import { toListingSummary } from './listingSummary.js';

export async function getListing(
  { db }: ServiceContext,
  viewer: Caller | null,
  propertyId: string
): Promise<Listing> {
  const property = await findProperty(db, propertyId);
  if (!property || !isCompleteProperty(property)) throw new NotFoundError('home');

  const [access, owner, city, photos] = await Promise.all([
    getListingAccess(db, viewer, property),
    getUser(db, property.ownerId),
    getCity(db, property.cityId),
    findPhotos(db, property.id),
  ]);
  if (!access.canView) throw new NotFoundError('home');

  const location = access.canSeeExactLocation
    ? { address: property.address, lat: property.lat, lng: property.lng }
    : { address: null, lat: property.approximateLat, lng: property.approximateLng };

  return {
    ...toListingSummary(property),
    ...location,
    isLocationExact: access.canSeeExactLocation,
    version: property.version,
    cityName: city.name,
    description: property.description,
    areaSqft: property.areaSqft,
    bathroomCount: property.bathroomCount,
    floor: property.floor,
    amenities: property.amenities,
    houseRules: property.houseRules,
    photos: photos.map(toPhoto),
    ownerFirstName: getFirstName(owner.name),
    ownerPhone: access.canSeeOwnerPhone ? owner.phone : null,
    isOwnListing: access.isOwner,
    bookingId: access.bookingId,
    canBook: access.canBook,
  };
}
