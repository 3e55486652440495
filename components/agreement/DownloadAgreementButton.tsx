import type { ReactNode } from 'react';
import { useSaveDownload } from '../../hooks/useSaveDownload';
import type { Agreement } from '../../types/api';
import { Button } from '../common';

interface DownloadAgreementButtonProps {
  agreement: Agreement;
}

/** Disabled until both parties have signed. */
export function DownloadAgreementButton({
  agreement: { pdfUrl, pdfFileName },
}: DownloadAgreementButtonProps): ReactNode {
  const download = useSaveDownload();

  function savePdf(): void {
    if (pdfUrl)
      download.mutate({ path: pdfUrl, fileName: pdfFileName, mimeType: 'application/pdf' });
  }

  return (
    <Button
      requiresConnection
      label="Download PDF"
      icon={pdfUrl ? 'download-outline' : undefined}
      disabled={pdfUrl === null}
      isLoading={download.isPending}
      onPress={savePdf}
      className="flex-1"
    />
  );
}
