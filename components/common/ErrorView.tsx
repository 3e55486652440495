import type { ReactNode } from 'react';
import { useConnectivity } from '../../hooks/useConnectivity';
import { recheckConnectivity } from '../../services/connectivity';
import { getErrorMessage, isAccessLost } from '../../services/errors';
import { EmptyView } from './EmptyView';

interface ErrorViewProps {
  error: Error | null;
  onRetry: () => void;
  hasIllustration?: boolean;
  /** Says why the user can no longer see the record. */
  accessLostMessage?: string;
}

/** Shown in place of content that failed to load, or that is not cached while offline. */
export function ErrorView({
  error,
  onRetry,
  hasIllustration = true,
  accessLostMessage = 'It has been removed, or your account no longer has access to it.',
}: ErrorViewProps): ReactNode {
  const { isOffline } = useConnectivity();

  if (isAccessLost(error)) {
    return (
      <EmptyView illustration="noResults" title="No longer available" message={accessLostMessage} />
    );
  }

  return (
    <EmptyView
      illustration={hasIllustration ? 'offlineError' : undefined}
      title={isOffline ? 'No connection' : 'That did not load'}
      message={isOffline ? 'This loads once you’re back online.' : getErrorMessage(error)}
      action={{
        label: 'Try again',
        icon: 'refresh',
        onPress: isOffline ? recheckConnectivity : onRetry,
      }}
    />
  );
}
