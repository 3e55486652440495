import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setDraftValues } from '../../../services/drafts/draftEdits';
import { createDraftFromListing, createEmptyDraft } from '../../../services/drafts/draftState';
import { readStoredDrafts, writeStoredDraft } from '../../../services/drafts/draftStorage';
import type { OwnedListing } from '../../../types/api';
import type { ListingDraft } from '../../../types/listingDrafts';
import { pressButton } from '../../support/interactions';
import { buildEditableListing, buildVerifiedListing } from '../../support/records/editableListings';
import { buildListingCounts, buildOwnedListing } from '../../support/records/owners';
import { buildUser } from '../../support/records/users';
import { fakeApi, goOffline, renderApp } from '../../support/renderApp';

const user = buildUser();
/** Its title is too short to be sent. */
const unsentDraft = setDraftValues(createEmptyDraft('draft-1', null), { title: 'Loft' });

function serveListings(items: OwnedListing[]) {
  fakeApi.setResponse('get', '/owner/properties', {
    items,
    nextCursor: null,
    listingCounts: buildListingCounts({ verified: items.length }),
  });
}

async function openListings(storedDraft: ListingDraft) {
  await writeStoredDraft(user.id, storedDraft);
  await renderApp({ path: 'owner/listings', user });
}

async function deleteUnsentDraftOffline() {
  await screen.findByText('Sunlit 2 BHK with balcony');
  goOffline();
  await pressButton('Delete');
  await pressButton('Delete draft');
  await waitFor(() => expect(screen.queryByText('Loft')).not.toBeOnTheScreen());
}

beforeEach(() => serveListings([buildOwnedListing()]));

it('lists a draft that the server created after the list was loaded', async () => {
  serveListings([]);

  await openListings(
    setDraftValues(createDraftFromListing(buildEditableListing()), { tokenPaise: '' })
  );

  expect(await screen.findByText('Continue from step 4 of 6')).toBeOnTheScreen();
});

it("lists the phone's drafts when the server's list fails to load", async () => {
  fakeApi.setError('get', '/owner/properties', 429, { code: 'rate_limited', message: 'Wait.' });

  await openListings(unsentDraft);

  expect(await screen.findByText('Loft')).toBeOnTheScreen();
});

it('deletes an unsent draft while offline', async () => {
  await openListings(unsentDraft);

  await deleteUnsentDraftOffline();

  await waitFor(async () => expect(await readStoredDrafts(user.id)).toEqual([]));
});

it('does not offer to delete the next draft after one was deleted', async () => {
  await openListings(unsentDraft);
  await deleteUnsentDraftOffline();

  await pressButton('Add property');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Flat');
  await screen.findByText(/^(Draft saved|Saved)$/);

  expect(screen.queryByText('Delete this draft?')).not.toBeOnTheScreen();
});

it('says that the edits of a verified listing are not saved yet', async () => {
  await openListings(
    setDraftValues(createDraftFromListing(buildVerifiedListing()), { rentPaise: '22k' })
  );

  expect(await screen.findByText('You have changes that are not saved yet.')).toBeOnTheScreen();
});
