import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getStatementDownload, type StatementYear } from '../../services/payouts';
import { AppText, DownloadButton, IconTile, ListRow, OfflineNotice, Sheet } from '../common';

interface StatementRowProps {
  statementYear: StatementYear;
}

function StatementRow({ statementYear }: StatementRowProps): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon="document-text-outline" />}
      title={`FY ${statementYear.label}`}
      subtitle="April to March"
      action={
        <DownloadButton
          variant="tonal"
          size="small"
          label="CSV"
          accessibilityLabel={`Download the CSV for ${statementYear.label}`}
          request={getStatementDownload(statementYear)}
        />
      }
    />
  );
}

interface StatementSheetProps {
  years: StatementYear[];
  isOpen: boolean;
  onClose: () => void;
}

export function StatementSheet({ years, ...sheetProps }: StatementSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps} title="Yearly statements">
      <AppText color="textSecondary">
        Each rent and deposit credited to you, and each payout. It opens in Excel and Google Sheets.
      </AppText>
      <View>
        {years.map((statementYear) => (
          <StatementRow key={statementYear.year} statementYear={statementYear} />
        ))}
      </View>
      <OfflineNotice message="Reconnect to download a statement." />
    </Sheet>
  );
}
