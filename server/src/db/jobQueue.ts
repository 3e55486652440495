import { sql } from 'drizzle-orm';
import type { PhotoRoot } from '../domain/photos.js';
import type { Queryable } from './client.js';

const LOCK_TIMEOUT_MINUTES = 10;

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

/**
 * Frees the jobs of a worker that was killed, which graphile-worker leaves locked for 4 hours. A job
 * that is merely slow runs twice, which every task allows. The queue uses PostgreSQL's clock.
 */
export async function unlockAbandonedJobs(db: Queryable): Promise<void> {
  await db.execute(sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
    FROM graphile_worker.jobs
    WHERE locked_at < now() - make_interval(mins => ${LOCK_TIMEOUT_MINUTES})
  `);
}
