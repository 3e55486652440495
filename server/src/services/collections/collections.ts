import { NotFoundError } from '../../domain/errors.js';
import { mapPage, toPage, type Page, type PageRequest } from '../../domain/paging.js';
import {
  findCollectionMembers,
  findVisibleCollection,
  findVisibleCollections,
  type VisibleCollection,
} from '../../repositories/collections.js';
import type {
  Collection,
  CollectionHomesPage,
  CollectionsQuery,
} from '../../schemas/collections.js';
import type { ServiceContext } from '../context.js';
import { toListingSummary } from '../listings/listingSummary.js';
import { toImageSet } from '../photos/images.js';

function toCollection(collection: VisibleCollection): Collection {
  const { id, title, homeCount } = collection;
  return { id, title, homeCount, cover: toImageSet(collection) };
}

export async function listCollections(
  { db }: ServiceContext,
  { cityId, ...page }: CollectionsQuery
): Promise<Page<Collection>> {
  const rows = await findVisibleCollections(db, cityId, page);
  return mapPage(
    toPage(rows, page.limit, ({ position, id }) => [position, id]),
    toCollection
  );
}

export async function listCollectionHomes(
  { db }: ServiceContext,
  collectionId: string,
  page: PageRequest
): Promise<CollectionHomesPage> {
  const [collection, members] = await Promise.all([
    findVisibleCollection(db, collectionId),
    findCollectionMembers(db, collectionId, page),
  ]);
  if (!collection) throw new NotFoundError('collection');

  const memberPage = toPage(members, page.limit, ({ position, property }) => [
    position,
    property.id,
  ]);
  return {
    ...mapPage(memberPage, ({ property }) => toListingSummary(property)),
    collection: toCollection(collection),
  };
}
