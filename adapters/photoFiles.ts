import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../types/adapters';

const DIRECTORY_NAME = 'photos';

function getFile(photoId: string): File {
  return new File(Paths.document, DIRECTORY_NAME, `${photoId}.jpg`);
}

export const photoFiles: PhotoFiles = {
  async saveFile(photoId, sourceUri) {
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    const file = getFile(photoId);
    await new File(sourceUri).copy(file);
    return file.uri;
  },
  async findFileUri(photoId) {
    const file = getFile(photoId);
    return file.exists ? file.uri : null;
  },
  async deleteFile(photoId) {
    const file = getFile(photoId);
    if (file.exists) file.delete();
  },
  // React Native's FormData streams a file from this descriptor. Android requires `type`.
  createFormPart: async (uri) =>
    ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
};
