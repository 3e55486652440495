import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { DeviceError } from '../services/errors';
import type { FileAdapter } from '../types/files';

/** In points. iOS takes its margins from here, and Android from the HTML's `@page` rule. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 48, right: 48, bottom: 48, left: 48 } };

/** The directory picker of Android, that of iOS, and the print preview of iOS reject when dismissed. */
const DISMISSAL_CODES = [
  'ERR_PICKER_CANCELLED',
  'ERR_FILE_PICKING_CANCELLED',
  'ERR_PRINT_INCOMPLETE',
];

function isDismissal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && DISMISSAL_CODES.includes(String(error.code));
}

/** Android numbers a second file of the same name by itself. iOS refuses to create one. */
function getUnusedName(directory: Directory, fileName: string): string {
  if (Platform.OS === 'android') return fileName;
  const { name, ext } = Paths.parse(fileName);
  let candidateName = fileName;
  for (let copyNumber = 1; new File(directory, candidateName).exists; copyNumber += 1) {
    candidateName = `${name} (${copyNumber})${ext}`;
  }
  return candidateName;
}

export const deviceFiles: FileAdapter = {
  // The app's own directories are hidden from the user, so the user picks the destination.
  async saveFile({ fileName, mimeType, content }) {
    try {
      const directory = await Directory.pickDirectoryAsync();
      directory.createFile(getUnusedName(directory, fileName), mimeType).write(content);
      return true;
    } catch (error) {
      if (isDismissal(error)) return false;
      throw new DeviceError('We could not save the file there. Try another folder.', {
        cause: error,
      });
    }
  },

  async shareFile({ fileName, mimeType, content }) {
    try {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    } catch (error) {
      throw new DeviceError('We could not share the file. Try again.', { cause: error });
    }
  },

  async previewPdf(html) {
    try {
      const { uri } = await printToFileAsync({ html, ...A4_PAGE });
      await printAsync({ uri });
    } catch (error) {
      if (isDismissal(error)) return;
      throw new DeviceError('We could not open the preview. Try again.', { cause: error });
    }
  },
};
