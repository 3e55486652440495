import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { DraftStore } from '../../../services/drafts/DraftStore';
import { DraftSync } from '../../../services/drafts/DraftSync';
import { addDraftPhoto, setDraftValues } from '../../../services/drafts/draftEdits';
import { createDraftFromListing, createDraftPhoto } from '../../../services/drafts/draftState';
import { ApiError } from '../../../services/errors';
import * as listingEdits from '../../../services/listingEdits';
import { createMemoryPhotoFiles } from '../../support/memoryPhotoFiles';
import { buildEditableListing, buildVerifiedListing } from '../../support/records/editableListings';
import { buildPhotos } from '../../support/records/listings';

jest.mock('../../../services/listingEdits');

const api = jest.mocked(listingEdits);
const ID = 'property-1';
const TIMEOUT = new ApiError(null, { code: 'timeout', message: 'This is taking too long.' });

let store: DraftStore;
let sync: DraftSync;
let stopSync: () => void;

beforeEach(async () => {
  Object.values(api)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  api.getEditableListingKey.mockReturnValue(['editableListing']);
  api.getEditableListing.mockResolvedValue(buildEditableListing());
  onlineManager.setOnline(true);
  await AsyncStorage.clear();

  store = new DraftStore('user-1', createMemoryPhotoFiles());
  sync = new DraftSync(
    store,
    new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
  );
  stopSync = sync.startSync();
  await waitFor(() => expect(store.getState().isLoaded).toBe(true));
  store.addDraft(createDraftFromListing(buildEditableListing()));
});

afterEach(() => stopSync());

function editRent() {
  store.updateDraft(ID, (draft) => setDraftValues(draft, { rentPaise: '22k' }));
}

async function addThirdPhoto() {
  const localUri = await store.photoFiles.saveFile('photo-3', 'file:///cache/photo.jpg');
  store.updateDraft(ID, (draft) => addDraftPhoto(draft, createDraftPhoto('photo-3', localUri)));
}

async function loadDraftsOf(userId: string) {
  const newStore = new DraftStore(userId, store.photoFiles);
  await newStore.loadDrafts();
  return newStore.getState().drafts;
}

describe('storage', () => {
  it('restores the typed text and the photos after a restart', async () => {
    editRent();
    await addThirdPhoto();

    expect(await loadDraftsOf('user-1')).toMatchObject([
      {
        values: { rentPaise: '22k' },
        photos: [{}, {}, { localUri: 'file:///documents/photo-3.jpg' }],
      },
    ]);
  });

  it('shows no draft to another user', async () => {
    expect(await loadDraftsOf('user-2')).toEqual([]);
  });

  it.each(['{"formatVersion":99,"draft":{}}', '{"formatV'])('skips the entry %s', async (entry) => {
    await AsyncStorage.setItem('chaabi.listingDraft.user-1.other', entry);

    expect(await loadDraftsOf('user-1')).toMatchObject([{ id: ID }]);
  });
});

describe('background sync', () => {
  it('does not send an edit again after its response was lost', async () => {
    editRent();
    api.updateListing.mockRejectedValue(TIMEOUT);
    await sync.syncDraft(ID);
    api.getEditableListing.mockResolvedValue(
      buildEditableListing({ rentPaise: 22_000_00, version: 2 })
    );

    await sync.syncDraft(ID);

    expect(api.updateListing).toHaveBeenCalledTimes(1);
    expect(store.findDraft(ID)).toBeUndefined();
  });

  it('retries a failed upload with the same id, then deletes the file', async () => {
    await addThirdPhoto();
    api.uploadListingPhoto.mockRejectedValueOnce(TIMEOUT).mockImplementationOnce(async () => {
      api.getEditableListing.mockResolvedValue(buildEditableListing({ photos: buildPhotos(3) }));
      return buildPhotos(3)[2]!;
    });
    await sync.syncDraft(ID);

    await sync.syncDraft(ID);

    expect(api.uploadListingPhoto.mock.calls.map(([, { id }]) => id)).toEqual([
      'photo-3',
      'photo-3',
    ]);
    expect(await store.photoFiles.findFileUri('photo-3')).toBeNull();
  });

  it('does not retry a photo that the server refused', async () => {
    await addThirdPhoto();
    api.uploadListingPhoto.mockRejectedValue(
      new ApiError(422, { code: 'validation_failed', message: 'Damaged' })
    );
    await sync.syncDraft(ID);

    await sync.syncDraft(ID);

    expect(api.uploadListingPhoto).toHaveBeenCalledTimes(1);
  });

  it('turns a 409 into a conflict and keeps the input', async () => {
    editRent();
    api.updateListing.mockImplementation(async () => {
      api.getEditableListing.mockResolvedValue(
        buildEditableListing({ rentPaise: 21_000_00, version: 2 })
      );
      throw new ApiError(409, { code: 'version_conflict', message: 'Changed' });
    });

    await sync.syncDraft(ID);

    expect(store.findDraft(ID)).toMatchObject({
      values: { rentPaise: '22k' },
      conflictingFields: ['rentPaise'],
    });
  });

  it('drops the refusal of text that was corrected while its request ran', async () => {
    store.updateDraft(ID, (draft) => setDraftValues(draft, { description: 'Call nine eight' }));
    api.updateListing.mockRejectedValue(TIMEOUT).mockImplementationOnce(async () => {
      store.updateDraft(ID, (draft) => setDraftValues(draft, { description: 'Near the lake' }));
      throw new ApiError(422, {
        code: 'validation_failed',
        message: 'Check your input.',
        fieldErrors: { description: 'Remove the phone number.' },
      });
    });

    await sync.syncDraft(ID);

    expect(store.findDraft(ID)?.serverErrors).toEqual({});
  });

  it('keeps a synced draft on the phone while offline', async () => {
    onlineManager.setOnline(false);

    await sync.syncDraft(ID);

    expect(await loadDraftsOf('user-1')).toMatchObject([{ id: ID }]);
  });

  it('keeps a photo that is ready only after the closed draft has synced', async () => {
    await sync.syncDraft(ID);

    sync.editDraft(ID, (draft) =>
      addDraftPhoto(draft, createDraftPhoto('photo-3', 'file:///3.jpg'))
    );

    expect(store.findDraft(ID)?.photos).toMatchObject([{}, {}, { id: 'photo-3' }]);
  });

  it('uploads nothing to a listing that was verified in the meantime', async () => {
    await addThirdPhoto();
    api.getEditableListing.mockResolvedValue(buildVerifiedListing());

    await sync.syncDraft(ID);

    expect(api.uploadListingPhoto).not.toHaveBeenCalled();
  });

  it('creates the listing again if another device discarded it', async () => {
    editRent();
    api.getEditableListing.mockRejectedValue(
      new ApiError(404, { code: 'not_found', message: 'Gone' })
    );
    api.createListing.mockRejectedValue(TIMEOUT);

    await sync.syncDraft(ID);

    expect(api.createListing).toHaveBeenCalledWith(
      expect.objectContaining({ id: ID, title: 'Sunlit 2 BHK' })
    );
  });

  it('sends nothing after sign-out and keeps the draft', async () => {
    editRent();
    stopSync();

    await sync.syncDraft(ID);

    expect(api.updateListing).not.toHaveBeenCalled();
    expect(await loadDraftsOf('user-1')).toHaveLength(1);
  });

  it('makes no request in the next session when an upload ends after sign-out', async () => {
    await addThirdPhoto();
    api.uploadListingPhoto.mockImplementation(async () => {
      stopSync();
      api.getEditableListing.mockClear();
      return buildPhotos(3)[2]!;
    });

    await sync.syncDraft(ID);

    expect(api.getEditableListing).not.toHaveBeenCalled();
  });
});
