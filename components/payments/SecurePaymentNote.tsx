import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Icon } from '../common';

export function SecurePaymentNote(): ReactNode {
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon name="lock-closed" size={12} color="textSecondary" />
      <AppText variant="micro" color="textSecondary">
        Secure payment with Razorpay
      </AppText>
    </View>
  );
}
