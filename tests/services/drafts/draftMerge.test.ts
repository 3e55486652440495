import {
  addDraftPhoto,
  moveDraftPhoto,
  removeDraftPhoto,
  setDraftValues,
} from '../../../services/drafts/draftEdits';
import {
  confirmChanges,
  mergeServerListing,
  resolveConflict,
} from '../../../services/drafts/draftMerge';
import {
  createDraftFromListing,
  createDraftPhoto,
  getPhotoIds,
  hasUnsyncedInput,
} from '../../../services/drafts/draftState';
import { buildEditableListing } from '../../support/records/editableListings';
import { buildPhotos } from '../../support/records/listings';

const syncedDraft = createDraftFromListing(buildEditableListing());
const editedDraft = setDraftValues(syncedDraft, { rentPaise: '22k' });

describe('fields', () => {
  it('combines edits of different fields', () => {
    const merged = mergeServerListing(
      editedDraft,
      buildEditableListing({ title: 'From the tablet' })
    );

    expect(merged).toMatchObject({
      values: { rentPaise: '22k', title: 'From the tablet' },
      conflictingFields: [],
    });
  });

  it('keeps the typed text of a field that both sides edited, as a conflict', () => {
    const merged = mergeServerListing(editedDraft, buildEditableListing({ rentPaise: 21_000_00 }));

    expect(merged).toMatchObject({
      values: { rentPaise: '22k' },
      conflictingFields: ['rentPaise'],
    });
  });

  it.each([
    ['local', '22k'],
    ['server', '21,000'],
  ] as const)('resolves a conflict to the %s value', (choice, expectedText) => {
    const merged = mergeServerListing(editedDraft, buildEditableListing({ rentPaise: 21_000_00 }));

    expect(resolveConflict(merged, choice)).toMatchObject({
      values: { rentPaise: expectedText },
      conflictingFields: [],
    });
  });

  it('recognizes its own earlier edit whose response was lost', () => {
    const draft = { ...editedDraft, unconfirmedChanges: { rentPaise: 21_000_00 } };

    const merged = mergeServerListing(draft, buildEditableListing({ rentPaise: 21_000_00 }));

    expect(merged).toMatchObject({ values: { rentPaise: '22k' }, conflictingFields: [] });
  });

  it('leaves text as typed when the server confirms it', () => {
    const draft = { ...editedDraft, unconfirmedChanges: { rentPaise: 22_000_00 } };

    const confirmed = confirmChanges(draft, buildEditableListing({ rentPaise: 22_000_00 }));

    expect(confirmed.values.rentPaise).toBe('22k');
  });

  it('has nothing left to send after the server normalizes the text', () => {
    const changes = { title: 'Airy\u200B flat' };
    const draft = { ...setDraftValues(syncedDraft, changes), unconfirmedChanges: changes };

    const confirmed = confirmChanges(draft, buildEditableListing({ title: 'Airy flat' }));

    expect(hasUnsyncedInput(confirmed)).toBe(false);
  });
});

describe('photos', () => {
  const draftWithNewPhoto = addDraftPhoto(syncedDraft, createDraftPhoto('new', 'file:///new.jpg'));

  it.each([
    ['adopts a remote order', syncedDraft, buildPhotos(2).reverse(), ['photo-2', 'photo-1']],
    [
      'keeps a local order',
      moveDraftPhoto(syncedDraft, 'photo-2', 0),
      buildPhotos(2),
      ['photo-2', 'photo-1'],
    ],
    [
      'keeps a local removal',
      removeDraftPhoto(syncedDraft, 'photo-1'),
      buildPhotos(2),
      ['photo-2'],
    ],
    ['applies a remote removal', draftWithNewPhoto, buildPhotos(1), ['photo-1', 'new']],
    [
      'combines additions',
      draftWithNewPhoto,
      buildPhotos(3),
      ['photo-1', 'photo-2', 'new', 'photo-3'],
    ],
  ])('%s', (_behaviour, draft, photos, expectedIds) => {
    const merged = mergeServerListing(draft, buildEditableListing({ photos }));

    expect(getPhotoIds(merged.photos)).toEqual(expectedIds);
  });
});
