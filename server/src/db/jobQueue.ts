import { sql } from 'drizzle-orm';
import type { PhotoRoot } from '../domain/photos.js';
import type { Queryable } from './client.js';

/** The payload of each queued job, by job name. Payloads hold ids only, never personal data. */
export interface JobPayloads {
  storeAgreementPdf: { agreementId: string };
  deleteUnreferencedImage: { fileKey: string; root?: PhotoRoot };
  pushNotifications: { notificationIds: string[] };
  syncRefund: { refundId: string };
}

export type JobName = keyof JobPayloads;

/** Inside a transaction, the job exists only if that transaction commits. A failed job is retried. */
export async function enqueueJob<Name extends JobName>(
  db: Queryable,
  name: Name,
  payload: JobPayloads[Name]
): Promise<void> {
  await db.execute(sql`SELECT graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)`);
}
