import type { DownloadedFile, FileAdapter } from '../../types/files';

async function downloadInBrowser({ fileName, mimeType, content }: DownloadedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** Saving and sharing start a browser download, and a preview opens in a new tab. */
export const fakeFiles: FileAdapter = {
  async saveFile(file) {
    await downloadInBrowser(file);
    return true;
  },
  shareFile: downloadInBrowser,
  async previewPdf(html) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  },
};
