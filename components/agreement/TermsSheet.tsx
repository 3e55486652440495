import type { ReactNode } from 'react';
import { usePreviewTermsPdf } from '../../hooks/useAgreement';
import type { Clause } from '../../types/api';
import { Button, Sheet } from '../common';
import { ClauseList } from './ClauseList';

interface TermsSheetProps {
  isOpen: boolean;
  homeTitle: string;
  clauses: Clause[];
  onClose: () => void;
}

export function TermsSheet({ isOpen, homeTitle, clauses, onClose }: TermsSheetProps): ReactNode {
  const pdfPreview = usePreviewTermsPdf(homeTitle, clauses);

  return (
    <Sheet
      isOpen={isOpen}
      title="Terms and house rules"
      onClose={onClose}
      footer={
        <Button
          variant="tonal"
          icon="document-outline"
          label="Preview as PDF"
          isLoading={pdfPreview.isPending}
          onPress={pdfPreview.mutate}
          className="flex-1"
        />
      }>
      <ClauseList clauses={clauses} />
    </Sheet>
  );
}
