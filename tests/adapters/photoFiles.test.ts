import { photoFiles } from '../../adapters/photoFiles';

const mockFileUris = new Set<string>();

jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  Directory: class {
    create() {}
  },
  File: class {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get exists() {
      return mockFileUris.has(this.uri);
    }
    async copy(destination: { uri: string }) {
      if (!this.exists) throw new Error('Source does not exist');
      mockFileUris.add(destination.uri);
    }
    delete() {
      if (!mockFileUris.delete(this.uri)) throw new Error('File does not exist');
    }
  },
}));

beforeEach(() => {
  mockFileUris.clear();
  mockFileUris.add('file:///cache/picked.jpg');
});

it('copies a photo from the cache to the document directory', async () => {
  await photoFiles.saveFile('photo-1', 'file:///cache/picked.jpg');

  expect(await photoFiles.findFileUri('photo-1')).toBe('file:///documents/photos/photo-1.jpg');
});

it('rejects when the copy fails', async () => {
  await expect(photoFiles.saveFile('photo-1', 'file:///cache/gone.jpg')).rejects.toThrow(
    'Source does not exist'
  );
});

it('deletes a file once, also when asked twice', async () => {
  await photoFiles.saveFile('photo-1', 'file:///cache/picked.jpg');

  await photoFiles.deleteFile('photo-1');
  await photoFiles.deleteFile('photo-1');

  expect(await photoFiles.findFileUri('photo-1')).toBeNull();
});

it('describes a file for FormData with the type that Android requires', async () => {
  expect(await photoFiles.createFormPart('file:///a.jpg')).toEqual({
    uri: 'file:///a.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
