import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAdapters } from '../contexts/AdaptersContext';
import { downloadFile, type DownloadRequest } from '../services/downloads';
import type { DownloadedFile } from '../types/files';
import { showToast } from '../utils/toast';

/** Downloads a private file and saves it where the user chooses. It shows its own toasts. */
export function useSaveDownload(): UseMutationResult<void, Error, DownloadRequest> {
  const { files } = useAdapters();
  const fileShare = useMutation({
    meta: { skipsRefresh: true },
    mutationFn: (file: DownloadedFile) => files.shareFile(file),
  });

  return useMutation({
    meta: { skipsRefresh: true },
    async mutationFn(request) {
      const file = await downloadFile(request);
      if (!(await files.saveFile(file))) return;
      showToast('success', `Saved ${file.fileName}`, {
        label: 'Share',
        onPress: () => fileShare.mutate(file),
      });
    },
  });
}
