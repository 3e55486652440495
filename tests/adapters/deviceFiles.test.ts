import { Directory } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { deviceFiles } from '../../adapters/deviceFiles';
import type { DownloadedFile } from '../../types/files';

const mockFile = { uri: 'file:///cache/agreement.pdf', create: jest.fn(), write: jest.fn() };
const mockExistingNames = new Set<string>();
const mockDirectory = { createFile: jest.fn(() => mockFile) };

jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn(async () => mockDirectory) },
  File: jest.fn((_directory, name) => ({ ...mockFile, exists: mockExistingNames.has(name) })),
  Paths: { cache: 'file:///cache', parse: jest.requireActual('node:path').parse },
}));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/preview.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE: DownloadedFile = {
  fileName: 'agreement.pdf',
  mimeType: 'application/pdf',
  content: new Uint8Array([37, 80, 68, 70]),
};

function createNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => mockExistingNames.clear());

describe('saveFile', () => {
  it('writes the content to the chosen directory', async () => {
    expect(await deviceFiles.saveFile(FILE)).toBe(true);
    expect(mockDirectory.createFile).toHaveBeenCalledWith('agreement.pdf', 'application/pdf');
    expect(mockFile.write).toHaveBeenCalledWith(FILE.content);
  });

  it('numbers the file on iOS when its name is taken', async () => {
    mockExistingNames.add('agreement.pdf').add('agreement (1).pdf');

    await deviceFiles.saveFile(FILE);

    expect(mockDirectory.createFile).toHaveBeenLastCalledWith('agreement (2).pdf', FILE.mimeType);
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'resolves to false for %s',
    async (code) => {
      jest.mocked(Directory.pickDirectoryAsync).mockRejectedValueOnce(createNativeError(code));

      expect(await deviceFiles.saveFile(FILE)).toBe(false);
    }
  );

  it("reports another failure in the user's words", async () => {
    jest
      .mocked(Directory.pickDirectoryAsync)
      .mockRejectedValueOnce(createNativeError('ERR_UNABLE_TO_WRITE'));

    await expect(deviceFiles.saveFile(FILE)).rejects.toThrow('We could not save the file there.');
  });
});

describe('shareFile', () => {
  it('shares a copy in the cache', async () => {
    await deviceFiles.shareFile(FILE);

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/agreement.pdf', {
      mimeType: 'application/pdf',
      dialogTitle: 'agreement.pdf',
    });
  });

  it("reports a failure in the user's words", async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Sharing failed'));

    await expect(deviceFiles.shareFile(FILE)).rejects.toThrow('We could not share the file.');
  });
});

describe('previewPdf', () => {
  it('shows the rendered PDF', async () => {
    await deviceFiles.previewPdf('<p>Terms</p>');

    expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///cache/preview.pdf' });
  });

  it('resolves when the preview is dismissed', async () => {
    jest.mocked(printAsync).mockRejectedValueOnce(createNativeError('ERR_PRINT_INCOMPLETE'));

    await expect(deviceFiles.previewPdf('<p>Terms</p>')).resolves.toBeUndefined();
  });

  it("reports a failure in the user's words", async () => {
    jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('Rendering failed'));

    await expect(deviceFiles.previewPdf('<p>Terms</p>')).rejects.toThrow(
      'We could not open the preview.'
    );
  });
});
