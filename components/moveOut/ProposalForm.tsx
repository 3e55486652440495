import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProposeSettlement } from '../../hooks/useMoveOut';
import { getErrorMessage, hasErrorCode } from '../../services/errors';
import type { Deduction, Settlement } from '../../types/api';
import { formatRupees } from '../../utils/money';
import { applyDeductions } from '../../utils/settlements';
import { ActionBar, Button, Notice, ScrollContent, UnsavedInputGuard } from '../common';
import { DeductionEditor } from './DeductionEditor';
import { SettlementBreakdown } from './SettlementBreakdown';
import { SettlementHomeCard } from './SettlementHomeCard';
import { DisputeNotice } from './SettlementNotices';

interface ProposalFormProps {
  settlement: Settlement;
}

export function ProposalForm({ settlement }: ProposalFormProps): ReactNode {
  const { bookingId, version } = settlement;
  const navigation = useAppNavigation();
  const proposal = useProposeSettlement(bookingId);
  const [editedDeductions, setEditedDeductions] = useState<Deduction[]>();
  const deductions = editedDeductions ?? settlement.deductions;
  const amounts = applyDeductions(settlement.amounts, deductions);

  function sendProposal(): void {
    proposal.mutate(
      { version, deductions },
      { onSuccess: () => navigation.popTo('Settlement', { bookingId }) }
    );
  }

  return (
    <>
      <ScrollContent>
        <SettlementHomeCard settlement={settlement} />
        <DisputeNotice settlement={settlement} />
        <DeductionEditor
          settlement={settlement}
          deductions={deductions}
          onChange={setEditedDeductions}
        />
        <SettlementBreakdown amounts={amounts} />
        <Notice message="You can revise this until the tenant accepts it." />
      </ScrollContent>
      <ActionBar
        offlineMessage="Reconnect to send your proposal."
        footnote={
          hasErrorCode(proposal.error, 'validation_failed') && (
            <Notice isAlert tone="danger" message={getErrorMessage(proposal.error)} />
          )
        }>
        <Button
          requiresConnection
          label={`Propose to return ${formatRupees(amounts.balancePaise)}`}
          isLoading={proposal.isPending}
          onPress={sendProposal}
          className="flex-1"
        />
      </ActionBar>
      <UnsavedInputGuard hasUnsavedInput={editedDeductions !== undefined} />
    </>
  );
}
