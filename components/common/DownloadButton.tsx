import type { ReactNode } from 'react';
import { useSaveDownload } from '../../hooks/useSaveDownload';
import type { DownloadRequest } from '../../services/downloads';
import { Button, type ButtonProps } from './Button';

interface DownloadButtonProps extends Pick<
  ButtonProps,
  'label' | 'accessibilityLabel' | 'variant' | 'size' | 'className'
> {
  /** Null disables the button, for a file that does not exist yet. */
  request: DownloadRequest | null;
}

export function DownloadButton({ request, ...buttonProps }: DownloadButtonProps): ReactNode {
  const download = useSaveDownload();

  return (
    <Button
      {...buttonProps}
      requiresConnection
      icon={request ? 'download-outline' : undefined}
      disabled={request === null}
      isLoading={download.isPending}
      onPress={() => request && download.mutate(request)}
    />
  );
}
