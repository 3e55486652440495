import { sql, type SQL } from 'drizzle-orm';
import {
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  point,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { APPROXIMATE_GRID_DEGREES } from '../../domain/geo.js';
import {
  FURNISHINGS,
  PG_OCCUPANTS,
  PROPERTY_STATUSES,
  PROPERTY_TYPES,
  type Amenity,
} from '../../domain/listings.js';
import { defineId, defineInstant, definePaise } from '../columns.js';
import { buildAmenityMask, buildMapPoint, buildSearchText } from '../searchExpressions.js';
import { cities } from './cities.js';
import { users } from './users.js';

export const propertyTypeEnum = pgEnum('property_type', PROPERTY_TYPES);
export const propertyStatusEnum = pgEnum('property_status', PROPERTY_STATUSES);
export const furnishingEnum = pgEnum('furnishing', FURNISHINGS);
export const pgOccupantsEnum = pgEnum('paying_guest_occupants', PG_OCCUPANTS);

function snapToGrid(columnName: 'lat' | 'lng'): SQL {
  return sql.raw(
    `round(${columnName}::numeric / ${APPROXIMATE_GRID_DEGREES}) * ${APPROXIMATE_GRID_DEGREES}`
  );
}

/** A draft is saved step by step, so the fields of the later steps are nullable. */
export const properties = pgTable(
  'properties',
  {
    id: defineId(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    cityId: uuid().references(() => cities.id),
    type: propertyTypeEnum().notNull(),
    bhk: smallint().notNull(),
    title: text().notNull(),
    description: text().notNull().default(''),
    areaSqft: integer(),
    bathroomCount: smallint(),
    floor: smallint(),
    pgOccupants: pgOccupantsEnum(),
    pgBedsPerRoom: smallint(),
    address: text(),
    locality: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    approximateLat: doublePrecision().generatedAlwaysAs(snapToGrid('lat')),
    approximateLng: doublePrecision().generatedAlwaysAs(snapToGrid('lng')),
    rentPaise: definePaise(),
    depositPaise: definePaise(),
    tokenPaise: definePaise(),
    maintenancePaise: definePaise().notNull().default(0),
    furnishing: furnishingEnum().notNull().default('unfurnished'),
    amenities: text().array().$type<Amenity[]>().notNull().default([]),
    houseRules: text().array().notNull().default([]),
    availableFrom: date(),
    /** Copied from the photo at position 0, so that a list of cards needs no join. */
    coverFileKey: text(),
    coverBlurhash: text(),
    /** Derived for search. Drizzle cannot declare their indexes: see the `search_indexes` migration. */
    amenityMask: integer().generatedAlwaysAs(buildAmenityMask()),
    searchText: text().generatedAlwaysAs(buildSearchText()),
    mapPoint: point().generatedAlwaysAs(buildMapPoint(snapToGrid('lat'), snapToGrid('lng'))),
    status: propertyStatusEnum().notNull().default('draft'),
    rejectReason: text(),
    /** Increases with each edit. A write that names an older version gets a conflict. */
    version: integer().notNull().default(1),
    createdAt: defineInstant().notNull(),
    /** The time of the owner's last edit or status change. */
    updatedAt: defineInstant().notNull().defaultNow(),
    /** The time at which the listing last became `pending`. Null if it was never submitted. */
    submittedAt: defineInstant(),
  },
  (table) => [
    index('properties_owner_idx').on(table.ownerId, table.createdAt, table.id),
    index('properties_queue_idx')
      .on(sql`coalesce(submitted_at, created_at)`, table.id)
      .where(sql`status = 'pending'`),
    check('properties_bhk_check', sql`bhk BETWEEN 0 AND 5`),
    check('properties_rent_check', sql`rent_paise BETWEEN 100000 AND 50000000`),
    check('properties_deposit_check', sql`deposit_paise BETWEEN 0 AND 12 * rent_paise`),
    check('properties_token_check', sql`token_paise BETWEEN 50000 AND rent_paise`),
    check(
      'properties_complete_check',
      sql`status IN ('draft', 'archived') OR num_nulls(city_id, address, locality, lat, lng, rent_paise, deposit_paise, token_paise, available_from, cover_file_key, cover_blurhash) = 0`
    ),
  ]
);

export type PropertyRow = typeof properties.$inferSelect;

/** The nullable fields that `properties_complete_check` requires of a submitted listing. */
const SUBMISSION_FIELDS = [
  'cityId',
  'address',
  'locality',
  'lat',
  'lng',
  'approximateLat',
  'approximateLng',
  'rentPaise',
  'depositPaise',
  'tokenPaise',
  'availableFrom',
  'coverFileKey',
  'coverBlurhash',
] as const;

export type CompletePropertyRow = PropertyRow & {
  [Field in (typeof SUBMISSION_FIELDS)[number]]: NonNullable<PropertyRow[Field]>;
};

export function isCompleteProperty(property: PropertyRow): property is CompletePropertyRow {
  return SUBMISSION_FIELDS.every((field) => property[field] !== null);
}

/** The columns that a listing's card shows. */
export const listingCardColumns = {
  id: properties.id,
  cityId: properties.cityId,
  type: properties.type,
  bhk: properties.bhk,
  title: properties.title,
  locality: properties.locality,
  approximateLat: properties.approximateLat,
  approximateLng: properties.approximateLng,
  rentPaise: properties.rentPaise,
  depositPaise: properties.depositPaise,
  tokenPaise: properties.tokenPaise,
  maintenancePaise: properties.maintenancePaise,
  furnishing: properties.furnishing,
  pgOccupants: properties.pgOccupants,
  pgBedsPerRoom: properties.pgBedsPerRoom,
  availableFrom: properties.availableFrom,
  status: properties.status,
  coverFileKey: properties.coverFileKey,
  coverBlurhash: properties.coverBlurhash,
};

export type ListingCardRow = Pick<CompletePropertyRow, keyof typeof listingCardColumns>;
