import { NotFoundError } from '../../domain/errors.js';
import { mapPage, type Page, type PageRequest } from '../../domain/paging.js';
import {
  findCollectionHomePage,
  findVisibleCollection,
  findVisibleCollectionPage,
  type VisibleCollection,
} from '../../repositories/visibleCollections.js';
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
  { cityId, ...pageRequest }: CollectionsQuery
): Promise<Page<Collection>> {
  return mapPage(await findVisibleCollectionPage(db, cityId, pageRequest), toCollection);
}

export async function listCollectionHomes(
  { db }: ServiceContext,
  collectionId: string,
  pageRequest: PageRequest
): Promise<CollectionHomesPage> {
  const [collection, page] = await Promise.all([
    findVisibleCollection(db, collectionId),
    findCollectionHomePage(db, collectionId, pageRequest),
  ]);
  if (!collection) throw new NotFoundError('collection');
  return { ...mapPage(page, toListingSummary), collection: toCollection(collection) };
}
