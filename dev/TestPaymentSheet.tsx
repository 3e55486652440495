import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Button, Notice, Sheet } from '../components/common';
import type { PaymentOrder } from '../types/api';
import { formatRupees } from '../utils/money';
import { checkoutPrompt } from './checkout.fake';

/** Plays Razorpay Checkout. */
export function TestPaymentSheet(): ReactNode {
  const prompt = checkoutPrompt.useOpenPrompt();
  // The last order stays visible while the sheet slides out.
  const [order, setOrder] = useState<PaymentOrder>();
  if (prompt && prompt.input !== order) setOrder(prompt.input);

  return (
    <Sheet
      isOpen={prompt !== null}
      title="Test payment"
      onClose={() => prompt?.resolve('cancelled')}>
      {order && (
        <View className="items-center rounded-card bg-surface-muted p-4">
          <AppText color="textSecondary">{order.description}</AppText>
          <AppText variant="display">{formatRupees(order.amountPaise)}</AppText>
        </View>
      )}
      <Notice icon="flask-outline" message="This sheet stands in for Razorpay. No money moves." />
      <View className="gap-2.5">
        <Button label="Pay successfully" onPress={() => prompt?.resolve('captured')} />
        <Button
          variant="destructive"
          label="Fail the payment"
          onPress={() => prompt?.resolve('failed')}
        />
        <Button
          variant="neutral"
          label="Cancel payment"
          onPress={() => prompt?.resolve('cancelled')}
        />
      </View>
    </Sheet>
  );
}
