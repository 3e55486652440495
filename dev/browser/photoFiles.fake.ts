import type { PhotoFiles } from '../../types/adapters';

function openCache(): Promise<Cache> {
  return caches.open('chaabi.photos');
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Keeps photos in the browser's Cache Storage, which survives a reload as the phone's files do. */
export const fakePhotoFiles: PhotoFiles = {
  async saveFile(photoId, sourceUri) {
    const blob = await readBlob(sourceUri);
    await (await openCache()).put(`/${photoId}`, new Response(blob));
    return URL.createObjectURL(blob);
  },
  async findFileUri(photoId) {
    const response = await (await openCache()).match(`/${photoId}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  async deleteFile(photoId) {
    await (await openCache()).delete(`/${photoId}`);
  },
  createFormPart: readBlob,
};
