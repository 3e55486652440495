import type { Transaction } from '../../db/client.js';
import { enqueueJob } from '../../db/jobQueue.js';
import type { MoveInPhotoRow } from '../../db/tables/moveIn.js';
import { eraseOwnerComments, eraseTenantNotesAndPhotos } from '../../repositories/moveInErasure.js';

export async function enqueueFileDeletions(
  tx: Transaction,
  deletedPhotos: MoveInPhotoRow[]
): Promise<void> {
  for (const { fileKey } of deletedPhotos) {
    await enqueueJob(tx, 'deleteUnreferencedImage', { fileKey, root: 'move-in-photos' });
  }
}

/** Erases only what the user wrote or uploaded, so that the other party keeps their own evidence. */
export async function eraseMoveInContent(tx: Transaction, userId: string): Promise<void> {
  await enqueueFileDeletions(tx, await eraseTenantNotesAndPhotos(tx, userId));
  await eraseOwnerComments(tx, userId);
}
