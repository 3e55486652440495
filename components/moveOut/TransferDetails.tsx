import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Settlement } from '../../types/api';
import { AppText, Card, Notice } from '../common';

interface SelectableValueProps {
  label: string;
  value: string;
}

function SelectableValue({ label, value }: SelectableValueProps): ReactNode {
  return (
    <View>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable variant="subheading">
        {value}
      </AppText>
    </View>
  );
}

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
      {utr === null ? (
        <Notice message="The balance goes straight from the owner to the tenant, by UPI or bank transfer. It does not pass through Chaabi." />
      ) : (
        <SelectableValue label="UTR of the transfer" value={utr} />
      )}
    </Card>
  );
}
