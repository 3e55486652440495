import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePayDue } from '../../hooks/usePayDue';
import { Button } from '../common';
import type { ButtonProps } from '../common/Button';

interface PayDueButtonProps extends Omit<ButtonProps, 'onPress'> {
  paymentId: string;
}

/** Pays a due from a list or a card, then opens its receipt. */
export function PayDueButton({ paymentId, ...buttonProps }: PayDueButtonProps): ReactNode {
  const navigation = useAppNavigation();
  const { payDue, payingId } = usePayDue();

  async function payAndOpenReceipt(): Promise<void> {
    const outcome = await payDue(paymentId);
    if (outcome === 'paid') navigation.navigate('PaymentReceipt', { paymentId });
  }

  return (
    <Button
      requiresConnection
      size="small"
      isLoading={payingId === paymentId}
      onPress={payAndOpenReceipt}
      {...buttonProps}
    />
  );
}
