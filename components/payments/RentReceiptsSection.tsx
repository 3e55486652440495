import type { ReactNode } from 'react';
import { useConnectivity } from '../../hooks/useConnectivity';
import { getRentReceiptsDownload } from '../../services/payments';
import type { RentReceiptYear } from '../../types/api';
import { formatRupees } from '../../utils/money';
import { formatQuantity } from '../../utils/text';
import { DownloadButton, IconTile, ListRow, RowGroup, Section } from '../common';

interface ReceiptYearRowProps {
  receiptYear: RentReceiptYear;
}

function ReceiptYearRow({ receiptYear }: ReceiptYearRowProps): ReactNode {
  const { isOffline } = useConnectivity();
  const { label, receiptCount, totalPaise } = receiptYear;
  const summary = `${formatQuantity(receiptCount, 'month')} · ${formatRupees(totalPaise)}`;

  return (
    <ListRow
      leading={<IconTile icon="document-text-outline" />}
      title={`FY ${label}`}
      subtitle={isOffline ? `${summary}\nReconnect to download` : summary}
      action={
        <DownloadButton
          variant="tonal"
          size="small"
          label="PDF"
          accessibilityLabel={`Download PDF of rent receipts for ${label}`}
          request={getRentReceiptsDownload(receiptYear)}
        />
      }
    />
  );
}

interface RentReceiptsSectionProps {
  receiptYears: RentReceiptYear[];
}

export function RentReceiptsSection({ receiptYears }: RentReceiptsSectionProps): ReactNode {
  if (receiptYears.length === 0) return null;

  return (
    <Section title="Rent receipts for HRA">
      <RowGroup>
        {receiptYears.map((receiptYear) => (
          <ReceiptYearRow key={receiptYear.year} receiptYear={receiptYear} />
        ))}
      </RowGroup>
    </Section>
  );
}
