import type { ReactNode } from 'react';
import { usePayDue } from '../../hooks/usePayDue';
import { getReceiptDownload } from '../../services/payments';
import type { PaymentDetail } from '../../types/api';
import { formatRupees } from '../../utils/money';
import { ActionBar, Button, DownloadButton } from '../common';
import { SecurePaymentNote } from './SecurePaymentNote';

interface PaymentActionBarProps {
  payment: PaymentDetail;
}

export function PaymentActionBar({ payment }: PaymentActionBarProps): ReactNode {
  const { payDue, payingId } = usePayDue();

  if (payment.canPay) {
    return (
      <ActionBar offlineMessage="Reconnect to pay." footnote={<SecurePaymentNote />}>
        <Button
          requiresConnection
          label={`Pay ${formatRupees(payment.amountPaise)}`}
          isLoading={payingId !== null}
          onPress={() => payDue(payment.id)}
          className="flex-1"
        />
      </ActionBar>
    );
  }
  if (!payment.hasReceipt) return null;

  return (
    <ActionBar offlineMessage="Reconnect to download the receipt.">
      <DownloadButton
        label="Download PDF"
        request={getReceiptDownload(payment)}
        className="flex-1"
      />
    </ActionBar>
  );
}
