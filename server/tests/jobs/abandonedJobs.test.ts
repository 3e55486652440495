import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { getAgreementPdfPath } from '../../src/domain/agreements.js';
import { createSignedBooking } from '../support/factories/bookings.js';
import { runJobs, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

/** Returns the path of the PDF that the job stores. */
async function createLockedPdfJob(lockAge: string) {
  const { booking } = await createSignedBooking();
  await testServer.context.db.execute(sql`
    UPDATE graphile_worker._private_jobs
    SET locked_by = 'killed-worker', locked_at = now() - ${lockAge}::interval, attempts = 1
  `);
  return getAgreementPdfPath(String(booking.agreementId));
}

it('runs a job again 10 minutes after a killed worker locked it', async () => {
  const pdfPath = await createLockedPdfJob('10 minutes');

  await runJobs();

  expect(await testServer.context.fileStorage.readFile(pdfPath)).toBeInstanceOf(Buffer);
});

it('leaves a job to the worker that locked it 9 minutes ago', async () => {
  const pdfPath = await createLockedPdfJob('9 minutes');

  await runJobs();

  expect(await testServer.context.fileStorage.readFile(pdfPath)).toBeFalsy();
});
