import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useImageRetry } from '../../hooks/useImageRetry';

/** expo-image's `Image`, which also retries a failed load when the connection returns. */
export function NetworkImage(props: Omit<ImageProps, 'onError'>): ReactNode {
  const { attemptCount, handleError } = useImageRetry();
  return <Image key={attemptCount} {...props} onError={handleError} />;
}
