export interface DownloadedFile {
  fileName: string;
  mimeType: 'application/pdf' | 'text/csv';
  content: Uint8Array<ArrayBuffer>;
}

export interface FileAdapter {
  /** Saves the file where the user can find it. Resolves to false if the user cancels. */
  saveFile(file: DownloadedFile): Promise<boolean>;
  /** Opens the system's share sheet. */
  shareFile(file: DownloadedFile): Promise<void>;
  /** Renders `html` as an A4 PDF and shows it in the system's print preview. */
  previewPdf(html: string): Promise<void>;
}
