import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MaskedPayoutAccount } from '../../types/api';
import { formatBusinessDate } from '../../utils/dates';
import {
  ActionBar,
  Button,
  Card,
  DetailRow,
  Divider,
  IconTile,
  ListRow,
  Notice,
  ScrollContent,
} from '../common';

interface SavedPayoutAccountProps {
  account: MaskedPayoutAccount;
  onEdit: () => void;
}

export function SavedPayoutAccount({ account, onEdit }: SavedPayoutAccountProps): ReactNode {
  return (
    <>
      <ScrollContent>
        <Card size="large" className="px-4 pb-4 pt-1">
          <ListRow
            leading={<IconTile icon="shield-checkmark-outline" tone="success" />}
            title="Payouts go to this account"
            subtitle={`Saved on ${formatBusinessDate(account.updatedAt)}`}
          />
          <Divider />
          <View className="gap-2.5 pt-4">
            <DetailRow label="Account holder" value={account.holderName} />
            <DetailRow label="Account number" value={account.maskedAccountNumber} />
            <DetailRow label="IFSC" value={account.ifsc} />
            <DetailRow label="PAN" value={account.maskedPan} />
          </View>
        </Card>
        <Notice
          icon="lock-closed-outline"
          message="We notify you of every change. A payout that is already on its way goes to the account it started with."
        />
      </ScrollContent>
      <ActionBar>
        <Button
          variant="outline"
          icon="create-outline"
          label="Change details"
          onPress={onEdit}
          className="flex-1"
        />
      </ActionBar>
    </>
  );
}
