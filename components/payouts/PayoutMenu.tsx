import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { PayoutSummary } from '../../types/api';
import { MenuRow, RowGroup, StatusBadge } from '../common';
import { PayoutGuideSheet } from './PayoutGuideSheet';
import { StatementSheet } from './StatementSheet';

interface PayoutMenuProps {
  summary: PayoutSummary;
}

export function PayoutMenu({ summary }: PayoutMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'statements' | 'guide' | null>(null);
  const { account, statementYears, holdDays } = summary;

  return (
    <>
      <RowGroup>
        <MenuRow
          icon="card-outline"
          label="Payout details"
          value={account?.maskedAccountNumber}
          badge={account === null && <StatusBadge tone="warning" label="Missing" />}
          onPress={() => navigation.navigate('PayoutDetails')}
        />
        {statementYears.length > 0 && (
          <MenuRow
            icon="download-outline"
            label="Yearly statements"
            onPress={() => setOpenSheet('statements')}
          />
        )}
        <MenuRow
          icon="help-circle-outline"
          label="How payouts work"
          onPress={() => setOpenSheet('guide')}
        />
      </RowGroup>
      <StatementSheet
        years={statementYears}
        isOpen={openSheet === 'statements'}
        onClose={() => setOpenSheet(null)}
      />
      <PayoutGuideSheet
        holdDays={holdDays}
        isOpen={openSheet === 'guide'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
