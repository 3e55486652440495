import type { ReactNode } from 'react';
import { useConnectivity } from '../../hooks/useConnectivity';
import { Notice } from './Notice';

interface OfflineNoticeProps {
  message: string;
}

/** Says why a control is disabled. Renders nothing while online. */
export function OfflineNotice({ message }: OfflineNoticeProps): ReactNode {
  return useConnectivity().isOffline && <Notice tone="warning" message={message} />;
}
