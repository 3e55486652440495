import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

interface ImageRetry {
  /** The image's `key`. */
  attemptCount: number;
  /** The image's `onError`. */
  handleError: () => void;
}

/** Remounts an image that failed to load when the connection returns, which requests it again. */
export function useImageRetry(): ImageRetry {
  const [attemptCount, setAttemptCount] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) return undefined;
    return onlineManager.subscribe((isOnline) => {
      if (!isOnline) return;
      setHasFailed(false);
      setAttemptCount((count) => count + 1);
    });
  }, [hasFailed]);

  return { attemptCount, handleError: () => setHasFailed(true) };
}
