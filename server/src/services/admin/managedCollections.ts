import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../../db/client.js';
import type { CollectionRow } from '../../db/tables/collections.js';
import type { PropertyRow } from '../../db/tables/properties.js';
import type { AdminActionKind } from '../../domain/adminActions.js';
import { MAX_COLLECTIONS_PER_CITY } from '../../domain/collections.js';
import { ConflictError, NotFoundError, ValidationError } from '../../domain/errors.js';
import type { Page } from '../../domain/paging.js';
import type { Caller } from '../../domain/users.js';
import { lockCity } from '../../repositories/cities.js';
import {
  deleteCollection,
  findCityCollections,
  insertCollection,
  lockCollection,
  updateCollection,
} from '../../repositories/collections.js';
import { findCityProperties } from '../../repositories/properties.js';
import type {
  CollectionInput,
  ManagedCollection,
  NewCollection,
} from '../../schemas/adminCollections.js';
import type { ServiceContext } from '../context.js';
import { toListingEntry } from '../listings/listingEntry.js';
import { recordAdminAction } from './adminActions.js';

function toManagedCollection(
  collection: CollectionRow,
  propertiesById: Map<string, PropertyRow>
): ManagedCollection {
  const homes = collection.propertyIds.flatMap((id) => propertiesById.get(id) ?? []);
  return { ...collection, homes: homes.map(toListingEntry) };
}

function assertVerifiedHomes(
  propertyIds: string[],
  propertiesById: Map<string, PropertyRow>
): void {
  const unavailableId = propertyIds.find((id) => propertiesById.get(id)?.status !== 'verified');
  if (unavailableId === undefined) return;

  const title = propertiesById.get(unavailableId)?.title;
  throw new ValidationError({
    propertyIds: title
      ? `Remove “${title}”, which is no longer available.`
      : 'Choose only homes in this city.',
  });
}

function recordCollectionAction(
  tx: Transaction,
  caller: Caller,
  kind: AdminActionKind,
  { id, title, active }: CollectionRow,
  now: Date
): Promise<void> {
  const detail = active ? title : `${title} · inactive`;
  return recordAdminAction(tx, { adminId: caller.id, kind, targetId: id, detail }, now);
}

export async function listManagedCollections(
  { db }: ServiceContext,
  cityId: string
): Promise<Page<ManagedCollection>> {
  const rows = await findCityCollections(db, cityId);
  const propertiesById = await findCityProperties(
    db,
    cityId,
    rows.flatMap((row) => row.propertyIds)
  );
  return { items: rows.map((row) => toManagedCollection(row, propertiesById)), nextCursor: null };
}

export async function createCollection(
  { db, clock }: ServiceContext,
  caller: Caller,
  input: NewCollection
): Promise<ManagedCollection> {
  return db.transaction(async (tx) => {
    if (!(await lockCity(tx, input.cityId))) throw new NotFoundError('city');
    const siblings = await findCityCollections(tx, input.cityId);
    const existing = siblings.find(({ id }) => id === input.id);
    const propertiesById = await findCityProperties(
      tx,
      input.cityId,
      (existing ?? input).propertyIds
    );
    if (existing) return toManagedCollection(existing, propertiesById);

    if (siblings.length >= MAX_COLLECTIONS_PER_CITY) {
      throw new ConflictError(
        'collection_limit',
        `A city can have ${MAX_COLLECTIONS_PER_CITY} collections. Delete one first.`
      );
    }
    assertVerifiedHomes(input.propertyIds, propertiesById);

    const position = (siblings.at(-1)?.position ?? -1) + 1;
    const collection = await insertCollection(tx, { ...input, position });
    await recordCollectionAction(tx, caller, 'collection_created', collection, clock.now());
    return toManagedCollection(collection, propertiesById);
  });
}

export async function editCollection(
  { db, clock }: ServiceContext,
  caller: Caller,
  collectionId: string,
  input: CollectionInput
): Promise<ManagedCollection> {
  return db.transaction(async (tx) => {
    const stored = await lockCollection(tx, collectionId);
    if (!stored) throw new NotFoundError('collection');

    const propertiesById = await findCityProperties(tx, stored.cityId, input.propertyIds);
    const addedIds = input.propertyIds.filter((id) => !stored.propertyIds.includes(id));
    assertVerifiedHomes(addedIds, propertiesById);

    const collection = { ...stored, ...input };
    if (!isDeepStrictEqual(collection, stored)) {
      await updateCollection(tx, collectionId, input);
      await recordCollectionAction(tx, caller, 'collection_updated', collection, clock.now());
    }
    return toManagedCollection(collection, propertiesById);
  });
}

export async function removeCollection(
  { db, clock }: ServiceContext,
  caller: Caller,
  collectionId: string
): Promise<void> {
  await db.transaction(async (tx) => {
    const collection = await deleteCollection(tx, collectionId);
    if (!collection) return;
    await recordCollectionAction(tx, caller, 'collection_deleted', collection, clock.now());
  });
}

export async function reorderCollections(
  { db, clock }: ServiceContext,
  caller: Caller,
  cityId: string,
  collectionIds: string[]
): Promise<void> {
  await db.transaction(async (tx) => {
    const city = await lockCity(tx, cityId);
    if (!city) throw new NotFoundError('city');

    const storedIds = (await findCityCollections(tx, cityId)).map(({ id }) => id);
    if (isDeepStrictEqual(storedIds, collectionIds)) return;
    if (!isDeepStrictEqual(storedIds.toSorted(), collectionIds.toSorted())) {
      throw new ConflictError('collections_changed', 'The collections have changed. Try again.');
    }

    for (const [position, id] of collectionIds.entries()) {
      await updateCollection(tx, id, { position });
    }
    await recordAdminAction(
      tx,
      { adminId: caller.id, kind: 'collections_reordered', targetId: cityId, detail: city.name },
      clock.now()
    );
  });
}
