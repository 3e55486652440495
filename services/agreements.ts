import type { Agreement, Signature } from '../types/api';
import type { DownloadRequest } from './downloads';
import { callApi } from './httpClient';

export function getAgreement(agreementId: string): Promise<Agreement> {
  return callApi('get', '/agreements/{id}', { params: { id: agreementId } });
}

export function signAgreement(agreementId: string, signature: Signature): Promise<Agreement> {
  return callApi('post', '/agreements/{id}/sign', { params: { id: agreementId }, body: signature });
}

/** Null until both parties have signed. */
export function getAgreementDownload({ pdfUrl, pdfFileName }: Agreement): DownloadRequest | null {
  return pdfUrl === null
    ? null
    : { path: pdfUrl, fileName: pdfFileName, mimeType: 'application/pdf' };
}
