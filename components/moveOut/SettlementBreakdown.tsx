import type { ReactNode } from 'react';
import type { SettlementAmounts } from '../../types/api';
import { formatRupees } from '../../utils/money';
import { Card, DetailRow, Divider, Notice, Section } from '../common';

interface SettlementBreakdownProps {
  amounts: SettlementAmounts;
}

export function SettlementBreakdown({ amounts }: SettlementBreakdownProps): ReactNode {
  const { prepaidRentPaise, coveredArrearsPaise, uncoveredArrearsPaise, deductionPaise } = amounts;

  return (
    <Section title="How it adds up">
      <Card className="gap-2.5 p-4">
        <DetailRow label="Security deposit" value={formatRupees(amounts.depositPaise)} />
        {prepaidRentPaise > 0 && (
          <DetailRow
            label="Rent paid ahead"
            value={`+${formatRupees(prepaidRentPaise)}`}
            valueColor="success"
          />
        )}
        {coveredArrearsPaise > 0 && (
          <DetailRow label="Unpaid rent" value={`−${formatRupees(coveredArrearsPaise)}`} />
        )}
        {deductionPaise > 0 && (
          <DetailRow label="Deductions" value={`−${formatRupees(deductionPaise)}`} />
        )}
        <Divider />
        <DetailRow isTotal label="Balance" value={formatRupees(amounts.balancePaise)} />
        {uncoveredArrearsPaise > 0 && (
          <Notice
            tone="warning"
            message={`The deposit leaves ${formatRupees(uncoveredArrearsPaise)} of rent uncovered, which the tenant pays in the app.`}
          />
        )}
      </Card>
    </Section>
  );
}
