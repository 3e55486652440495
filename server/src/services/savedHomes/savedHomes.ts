import { ConflictError, NotFoundError } from '../../domain/errors.js';
import { mapPage, type Page, type PageRequest } from '../../domain/paging.js';
import { MAX_SAVED_HOME_COUNT } from '../../domain/savedHomes.js';
import type { Caller } from '../../domain/users.js';
import { findPropertiesInActiveCities } from '../../repositories/properties.js';
import {
  deleteSavedHome,
  findSavedHomePage,
  findSavedPropertyIds,
  insertSavedHome,
  type SavedHomeRecord,
} from '../../repositories/savedHomes.js';
import type { SavedHome } from '../../schemas/savedHomes.js';
import { lockCaller } from '../accounts/callerLock.js';
import type { ServiceContext } from '../context.js';
import { isPublicListing } from '../listings/listingAccess.js';
import { toListingSummary } from '../listings/listingSummary.js';

function toSavedHome({ savedHome, property, isCityActive }: SavedHomeRecord): SavedHome {
  // A listing that is not public can hold edits that no admin has approved.
  const listing = isCityActive && isPublicListing(property) ? toListingSummary(property) : null;
  const { title, locality } = listing ?? savedHome;
  return { id: property.id, title, locality, listing };
}

export async function listSavedHomes(
  { db }: ServiceContext,
  caller: Caller,
  pageRequest: PageRequest
): Promise<Page<SavedHome>> {
  return mapPage(await findSavedHomePage(db, caller.id, pageRequest), toSavedHome);
}

export async function listSavedHomeIds(
  { db }: ServiceContext,
  caller: Caller
): Promise<Page<string>> {
  return { items: await findSavedPropertyIds(db, caller.id), nextCursor: null };
}

export async function saveHome(
  { db, clock }: ServiceContext,
  caller: Caller,
  propertyId: string
): Promise<void> {
  await db.transaction(async (tx) => {
    await lockCaller(tx, caller);
    const savedIds = await findSavedPropertyIds(tx, caller.id);
    if (savedIds.includes(propertyId)) return;

    const [property] = await findPropertiesInActiveCities(tx, [propertyId]);
    if (!property || !isPublicListing(property)) throw new NotFoundError('home');
    if (savedIds.length >= MAX_SAVED_HOME_COUNT) {
      throw new ConflictError(
        'saved_home_limit',
        `You have saved ${MAX_SAVED_HOME_COUNT} homes. Remove one to save another.`
      );
    }

    const { title, locality } = property;
    await insertSavedHome(tx, {
      userId: caller.id,
      propertyId,
      title,
      locality,
      createdAt: clock.now(),
    });
  });
}

export function removeSavedHome(
  { db }: ServiceContext,
  caller: Caller,
  propertyId: string
): Promise<void> {
  return deleteSavedHome(db, caller.id, propertyId);
}
