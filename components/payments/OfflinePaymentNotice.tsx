import type { ReactNode } from 'react';
import { useConnectivity } from '../../hooks/useConnectivity';
import type { Payment } from '../../types/api';
import { Notice } from '../common';

interface OfflinePaymentNoticeProps {
  payments: Payment[];
}

/** Says why the Pay buttons of `payments` are disabled. */
export function OfflinePaymentNotice({ payments }: OfflinePaymentNoticeProps): ReactNode {
  const { isOffline } = useConnectivity();
  if (!isOffline || !payments.some((payment) => payment.canPay)) return null;
  return <Notice tone="warning" icon="cloud-offline-outline" message="Reconnect to pay." />;
}
