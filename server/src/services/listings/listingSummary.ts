import type { ListingCardRow } from '../../db/tables/properties.js';
import type { ListingSummary } from '../../schemas/listings.js';
import { toImageSet } from '../photos/images.js';

export function toListingSummary(property: ListingCardRow): ListingSummary {
  return {
    id: property.id,
    cityId: property.cityId,
    type: property.type,
    bhk: property.bhk,
    title: property.title,
    locality: property.locality,
    lat: property.approximateLat,
    lng: property.approximateLng,
    rentPaise: property.rentPaise,
    depositPaise: property.depositPaise,
    tokenPaise: property.tokenPaise,
    maintenancePaise: property.maintenancePaise,
    furnishing: property.furnishing,
    pgOccupants: property.pgOccupants,
    pgBedsPerRoom: property.pgBedsPerRoom,
    availableFrom: property.availableFrom,
    status: property.status,
    cover: toImageSet({ fileKey: property.coverFileKey, blurhash: property.coverBlurhash }),
  };
}
