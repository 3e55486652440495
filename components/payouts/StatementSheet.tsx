import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useSaveDownload } from '../../hooks/useSaveDownload';
import { buildStatementRequest, type StatementYear } from '../../services/payouts';
import { AppText, Button, IconTile, ListRow, Notice, Sheet } from '../common';

interface StatementRowProps {
  statementYear: StatementYear;
}

function StatementRow({ statementYear }: StatementRowProps): ReactNode {
  const download = useSaveDownload();

  return (
    <ListRow
      leading={<IconTile icon="document-text-outline" />}
      title={`FY ${statementYear.label}`}
      subtitle="April to March"
      action={
        <Button
          requiresConnection
          variant="tonal"
          size="small"
          icon="download-outline"
          label="CSV"
          accessibilityLabel={`Download the CSV for ${statementYear.label}`}
          isLoading={download.isPending}
          onPress={() => download.mutate(buildStatementRequest(statementYear))}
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
  const { isOffline } = useConnectivity();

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
      {isOffline && <Notice tone="warning" message="Reconnect to download a statement." />}
    </Sheet>
  );
}
