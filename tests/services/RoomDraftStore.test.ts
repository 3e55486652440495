import { RoomDraftStore } from '../../services/RoomDraftStore';
import { createMemoryPhotoFiles } from '../support/memoryPhotoFiles';
import { buildMoveInRecord, buildSubmittedRecord } from '../support/records/moveIn';

async function createStoreWithPhoto() {
  const photoFiles = createMemoryPhotoFiles();
  const store = new RoomDraftStore('user-1', photoFiles);
  const key = { bookingId: 'booking-1', roomId: 'room-1' };
  await store.savePhoto(key, { id: 'photo-1', uri: 'file:///cache/photo.jpg' });
  return { store, photoFiles };
}

it.each([
  ['its record is closed', buildSubmittedRecord()],
  ['its room is removed', buildMoveInRecord({ rooms: [] })],
])("deletes a draft's photo file when %s", async (_description, record) => {
  const { store, photoFiles } = await createStoreWithPhoto();

  await store.deleteObsoleteDrafts(record);

  expect(await photoFiles.findFileUri('photo-1')).toBeNull();
});

it.each([
  ['its record is editable', buildMoveInRecord()],
  ['another record is closed', buildSubmittedRecord({ bookingId: 'booking-2' })],
])('keeps a draft when %s', async (_description, record) => {
  const { store } = await createStoreWithPhoto();

  await store.deleteObsoleteDrafts(record);

  expect(await store.listRoomIds()).toEqual(['room-1']);
});
