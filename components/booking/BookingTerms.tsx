import { useState, type ReactNode } from 'react';
import type { BookingPreview } from '../../types/api';
import { TermsSheet } from '../agreement/TermsSheet';
import { AppText, MenuRow, Notice, RowGroup, Section, Sheet } from '../common';

interface BookingTermsProps {
  preview: BookingPreview;
}

export function BookingTerms({ preview }: BookingTermsProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'terms' | 'refundPolicy' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Section title="Before you pay">
      <RowGroup>
        <MenuRow
          icon="document-text-outline"
          label="Terms and house rules"
          onPress={() => setOpenSheet('terms')}
        />
        <MenuRow
          icon="arrow-undo-outline"
          label="Refund policy"
          onPress={() => setOpenSheet('refundPolicy')}
        />
      </RowGroup>
      <Notice
        tone={preview.isRegistrationCompulsory ? 'warning' : undefined}
        message={preview.legalNotice}
      />
      {preview.tdsNotice !== null && <Notice tone="warning" message={preview.tdsNotice} />}
      <TermsSheet
        isOpen={openSheet === 'terms'}
        homeTitle={preview.title}
        clauses={preview.clauses}
        onClose={closeSheet}
      />
      <Sheet isOpen={openSheet === 'refundPolicy'} title="Refund policy" onClose={closeSheet}>
        {preview.refundPolicy.map((paragraph) => (
          <AppText key={paragraph} color="textSecondary">
            {paragraph}
          </AppText>
        ))}
      </Sheet>
    </Section>
  );
}
