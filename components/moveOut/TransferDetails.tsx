import type { ReactNode } from 'react';
import type { Settlement } from '../../types/api';
import { Card, Notice, SelectableValue } from '../common';

const MISSING_UPI_ID_MESSAGES: Record<Settlement['role'], string> = {
  tenant: 'You gave no UPI ID. Tell the owner where to send the balance.',
  owner: 'The tenant gave no UPI ID. Ask them where to send the balance.',
  admin: 'The tenant gave no UPI ID.',
};

interface TransferDetailsProps {
  settlement: Settlement;
}

export function TransferDetails({
  settlement: { status, role, upiId, utr },
}: TransferDetailsProps): ReactNode {
  if (status !== 'accepted' && utr === null) return null;

  return (
    <Card className="gap-3 p-4">
      {upiId !== null && (
        <SelectableValue
          label={role === 'tenant' ? 'Your UPI ID' : 'Tenant’s UPI ID'}
          value={upiId}
        />
      )}
      {upiId === null && utr === null && (
        <Notice tone="warning" message={MISSING_UPI_ID_MESSAGES[role]} />
      )}
      {utr === null ? (
        <Notice message="The balance goes straight from the owner to the tenant, by UPI or bank transfer. It does not pass through Chaabi." />
      ) : (
        <SelectableValue label="UTR of the transfer" value={utr} />
      )}
    </Card>
  );
}
