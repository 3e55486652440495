import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { RoomDraftStore } from '../../../services/RoomDraftStore';
import { pressButton } from '../../support/interactions';
import { createMemoryPhotoFiles } from '../../support/memoryPhotoFiles';
import { buildMoveInRecord, buildRoom, buildSubmittedRecord } from '../../support/records/moveIn';
import { buildUser } from '../../support/records/users';
import { fakeApi, goOffline, renderApp } from '../../support/renderApp';

const RECORD_PATH = '/bookings/booking-1/move-in-record';
const ROOM_OPERATION = '/bookings/{id}/move-in-record/rooms/{roomId}';
const ROOM_KEY = { bookingId: 'booking-1', roomId: 'room-1' };

const store = new RoomDraftStore(buildUser().id, createMemoryPhotoFiles());

async function openRecord(record = buildMoveInRecord(), subpath = '') {
  fakeApi.setResponse('get', '/bookings/{id}/move-in-record', record);
  fakeApi.setResponse('put', ROOM_OPERATION, record);
  await renderApp({ path: `bookings/booking-1/move-in${subpath}`, user: buildUser() });
}

async function openNotesField() {
  await openRecord(buildMoveInRecord(), '/rooms/room-1');
  return screen.findByLabelText('Notes');
}

function getSavedFindings() {
  return fakeApi.getRequests('put', `${RECORD_PATH}/rooms/room-1`).at(-1)?.body;
}

it('saves notes after a pause in typing', async () => {
  const notesField = await openNotesField();

  await userEvent.paste(notesField, 'Broken hinge');

  await screen.findByText('Saved as you type.');
  expect(getSavedFindings()).toEqual({ condition: null, notes: 'Broken hinge' });
});

it('saves notes that were typed offline after reconnecting', async () => {
  const notesField = await openNotesField();
  goOffline();
  await userEvent.paste(notesField, 'Broken hinge');

  act(() => onlineManager.setOnline(true));

  await screen.findByText('Saved as you type.');
  expect(getSavedFindings()).toEqual({ condition: null, notes: 'Broken hinge' });
});

it('keeps the notes when saving fails', async () => {
  const notesField = await openNotesField();
  fakeApi.setError('put', ROOM_OPERATION, 500, { code: 'internal_error', message: 'Try again.' });
  await userEvent.paste(notesField, 'Broken hinge');

  await pressButton('Done');

  expect(await screen.findByText('Not saved yet.')).toBeOnTheScreen();
  expect(notesField).toHaveDisplayValue('Broken hinge');
});

it('asks before going back from unsaved notes', async () => {
  const notesField = await openNotesField();
  goOffline();
  await userEvent.paste(notesField, 'Broken hinge');

  await pressButton('Go back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('saves notes that were stored before a restart', async () => {
  await store.saveFindings(ROOM_KEY, { condition: 'worn', notes: 'Broken hinge' });

  await openNotesField();

  await screen.findByText('Saved as you type.');
  expect(getSavedFindings()).toEqual({ condition: 'worn', notes: 'Broken hinge' });
});

it('deletes the stored notes when they are discarded', async () => {
  const notesField = await openNotesField();
  goOffline();
  await userEvent.paste(notesField, 'Broken hinge');
  await pressButton('Go back');

  await pressButton('Discard');

  await waitFor(async () => expect(await store.listRoomIds()).toEqual([]));
});

it('deletes the stored notes of a closed record at launch', async () => {
  await store.saveFindings(ROOM_KEY, { condition: 'worn', notes: 'Broken hinge' });
  fakeApi.setResponse('get', '/bookings/{id}/move-in-record', buildSubmittedRecord());

  await renderApp({ path: 'profile', user: buildUser() });

  await waitFor(async () => expect(await store.listRoomIds()).toEqual([]));
});

it('cannot send a record while a room is only stored on the phone', async () => {
  await store.saveFindings(ROOM_KEY, { condition: 'worn', notes: '' });

  await openRecord(buildMoveInRecord({ canSubmit: true }));

  await screen.findByText('Open Kitchen to finish saving it.');
  expect(screen.getByRole('button', { name: 'Send to owner' })).toBeDisabled();
});

it('lets the tenant go on to the next room while offline', async () => {
  const notesField = await openNotesField();
  goOffline();
  await userEvent.paste(notesField, 'Broken hinge');

  await pressButton('Keep on this phone');

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
});

it('warns of unchecked rooms before sending', async () => {
  await openRecord(buildMoveInRecord({ canSubmit: true }));

  await pressButton('Send to owner');

  expect(await screen.findByText('You have not checked 1 room.')).toBeOnTheScreen();
});

it('offers no room form once the record is submitted', async () => {
  await openRecord(buildSubmittedRecord(), '/rooms/room-1');

  expect(await screen.findByText('This cannot be changed now')).toBeOnTheScreen();
});

it("sends the owner's comment with its room", async () => {
  const record = buildSubmittedRecord({ role: 'owner', canReview: true });
  fakeApi.setResponse('post', '/bookings/{id}/move-in-record/comments', record);
  await openRecord(record, '/comments');
  await userEvent.paste(await screen.findByLabelText('Comment on Kitchen'), 'It was new');

  await pressButton('Send comments');

  await screen.findByText('Sent by the tenant');
  expect(fakeApi.getRequests('post', `${RECORD_PATH}/comments`)).toMatchObject([
    { body: { comment: '', rooms: [{ id: 'room-1', comment: 'It was new' }] } },
  ]);
});

it('loads a photo with the session header and without the disk cache', async () => {
  const photo = { id: 'photo-1', position: 0, url: '/full', thumbnailUrl: '/card', blurhash: '' };
  await openRecord(buildSubmittedRecord({ rooms: [buildRoom({ photos: [photo] })] }));

  const button = await screen.findByRole('button', { name: 'View Kitchen photo 1' });

  expect(button.findByType(Image).props).toMatchObject({
    source: { headers: { Authorization: 'Bearer session-token' } },
    cachePolicy: 'memory',
  });
});
