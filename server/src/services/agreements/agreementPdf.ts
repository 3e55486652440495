import { renderAgreementPdf } from '../../documents/agreementDocument.js';
import { getAgreementPdfPath } from '../../domain/agreements.js';
import { ConflictError } from '../../domain/errors.js';
import type { FileContent } from '../../domain/files.js';
import type { Caller } from '../../domain/users.js';
import { getAgreement } from '../../repositories/agreements.js';
import { getBooking } from '../../repositories/bookings.js';
import type { ServiceContext } from '../context.js';
import { getAgreementDetail } from './agreementDetail.js';

/** Renders and stores the PDF of a fully signed agreement unless it exists, and returns its content. */
export async function storeAgreementPdf(
  { db, fileStorage }: ServiceContext,
  agreementId: string
): Promise<Buffer> {
  const path = getAgreementPdfPath(agreementId);
  const storedContent = await fileStorage.readFile(path);
  if (storedContent) return storedContent;

  const agreement = await getAgreement(db, agreementId);
  const content = await renderAgreementPdf(agreement, await getBooking(db, agreement.bookingId));
  await fileStorage.writeFile(path, content);
  return content;
}

/** Does not wait for the job: a download that comes first renders the PDF itself. */
export async function downloadAgreementPdf(
  context: ServiceContext,
  caller: Caller,
  agreementId: string
): Promise<FileContent> {
  const { status, pdfFileName } = await getAgreementDetail(context, caller, agreementId);
  if (status !== 'fully_signed') {
    throw new ConflictError(
      'agreement_not_signed',
      'The PDF is ready after both of you have signed.'
    );
  }
  return { content: await storeAgreementPdf(context, agreementId), fileName: pdfFileName };
}
