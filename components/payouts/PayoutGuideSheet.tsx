import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatQuantity } from '../../utils/text';
import { IconTile, ListRow, Notice, Sheet } from '../common';

interface PayoutGuideSheetProps {
  holdDays: number;
  isOpen: boolean;
  onClose: () => void;
}

export function PayoutGuideSheet({ holdDays, ...sheetProps }: PayoutGuideSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps} title="How payouts work">
      <View>
        <ListRow
          leading={<IconTile icon="lock-closed-outline" tone="warning" />}
          title="Held"
          subtitle={`Kept safe until ${formatQuantity(holdDays, 'day')} after move-in, once the deposit and first rent are paid.`}
        />
        <ListRow
          leading={<IconTile icon="wallet-outline" />}
          title="Payable"
          subtitle="Yours, and next to be sent. Later rent is payable at once."
        />
        <ListRow
          leading={<IconTile icon="checkmark-circle-outline" tone="success" />}
          title="Paid out"
          subtitle="Sent to your bank, with a UTR that your bank can trace."
        />
      </View>
      <Notice
        tone="success"
        icon="pricetag-outline"
        message="You receive every rupee. Chaabi takes no fee."
      />
    </Sheet>
  );
}
