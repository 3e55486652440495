import type { PhotoFiles } from '../../types/adapters';

export function createMemoryPhotoFiles(): PhotoFiles {
  const uris = new Map<string, string>();
  return {
    async saveFile(photoId) {
      const uri = `file:///documents/${photoId}.jpg`;
      uris.set(photoId, uri);
      return uri;
    },
    findFileUri: async (photoId) => uris.get(photoId) ?? null,
    deleteFile: async (photoId) => void uris.delete(photoId),
    createFormPart: async (uri) => new Blob([uri], { type: 'image/jpeg' }),
  };
}
