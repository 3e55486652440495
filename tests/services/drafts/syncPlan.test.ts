import {
  addDraftPhoto,
  moveDraftPhoto,
  removeDraftPhoto,
  setDraftValues,
} from '../../../services/drafts/draftEdits';
import {
  createDraftFromListing,
  createDraftPhoto,
  createEmptyDraft,
} from '../../../services/drafts/draftState';
import { planSyncOperation } from '../../../services/drafts/syncPlan';
import { buildEditableListing, buildVerifiedListing } from '../../support/records/editableListings';
import { buildPhotos } from '../../support/records/listings';

const syncedDraft = createDraftFromListing(buildEditableListing());

function replaceFirstPhoto(photoCount: number) {
  const draft = createDraftFromListing(buildVerifiedListing({ photos: buildPhotos(photoCount) }));
  return addDraftPhoto(
    removeDraftPhoto(draft, 'photo-1'),
    createDraftPhoto('new', 'file:///new.jpg')
  );
}

it('creates nothing while the first step is invalid', () => {
  const draft = setDraftValues(createEmptyDraft('property-1', null), { title: 'Fl' });

  expect(planSyncOperation(draft)).toBeNull();
});

it('sends the edits of valid steps and holds back an invalid step', () => {
  const draft = setDraftValues(syncedDraft, {
    title: 'Airy flat',
    rentPaise: '22k',
    tokenPaise: '5',
  });

  expect(planSyncOperation(draft)).toEqual({
    kind: 'update',
    version: 1,
    changes: { title: 'Airy flat' },
  });
});

it('sends nothing for the same amount in other words', () => {
  expect(planSyncOperation(setDraftValues(syncedDraft, { rentPaise: '20k' }))).toBeNull();
});

it('sends nothing while a conflict is open', () => {
  const draft = setDraftValues(syncedDraft, { title: 'Airy flat' });

  expect(planSyncOperation({ ...draft, conflictingFields: ['title'] })).toBeNull();
});

it('uploads a replacement before it removes the old photo', () => {
  expect(planSyncOperation(replaceFirstPhoto(1))).toMatchObject({ kind: 'uploadPhoto' });
});

it('removes the old photo first if the listing has 10', () => {
  expect(planSyncOperation(replaceFirstPhoto(10))).toEqual({
    kind: 'removePhoto',
    photoId: 'photo-1',
  });
});

it('sends a new order', () => {
  expect(planSyncOperation(moveDraftPhoto(syncedDraft, 'photo-2', 0))).toEqual({
    kind: 'reorderPhotos',
    photoIds: ['photo-2', 'photo-1'],
  });
});
