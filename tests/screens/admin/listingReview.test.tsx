import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../support/interactions';
import { buildAdmin, buildListingReview } from '../../support/records/admin';
import { buildListing } from '../../support/records/listings';
import { buildUser } from '../../support/records/users';
import { fakeApi, renderApp } from '../../support/renderApp';

const REASON_LABEL = 'Reason (needed to reject)';

function renderReview(review = buildListingReview()) {
  fakeApi.setResponse('get', '/admin/properties/{id}', review);
  return renderApp({ path: 'admin/listings/property-1', user: buildAdmin() });
}

it('does not open for a user who is not an admin', async () => {
  await renderApp({ path: 'admin/listings/property-1', user: buildUser() });

  expect(await screen.findByText('For admins only')).toBeOnTheScreen();
  expect(fakeApi.getRequests('get', '/admin/properties/property-1')).toEqual([]);
});

it('opens the next listing after an approval', async () => {
  fakeApi.setResponse('post', '/admin/properties/{id}/approve', { nextPropertyId: 'property-2' });
  await renderReview();

  await pressButton('Approve');

  await waitFor(() =>
    expect(fakeApi.getRequests('get', '/admin/properties/property-2')).not.toEqual([])
  );
});

it('returns to the queue after the last decision', async () => {
  fakeApi.setResponse('post', '/admin/properties/{id}/approve', { nextPropertyId: null });
  fakeApi.setResponse('get', '/admin/verification-queue', {
    items: [],
    nextCursor: null,
    totalCount: 0,
  });
  await renderReview();

  await pressButton('Approve');

  expect(await screen.findByText('Nothing to verify')).toBeOnTheScreen();
});

it('rejects the reviewed version with a preset reason', async () => {
  fakeApi.setResponse('post', '/admin/properties/{id}/reject', { nextPropertyId: null });
  await renderReview();
  await userEvent.press(await screen.findByRole('radio', { name: 'Wrong pin' }));

  await pressButton('Reject');

  await screen.findByText('Listings to verify');
  expect(fakeApi.getRequests('post', '/admin/properties/property-1/reject')).toMatchObject([
    { body: { version: 3, reason: 'The address and map pin don’t match.' } },
  ]);
});

it('keeps the typed reason when the listing has changed meanwhile', async () => {
  fakeApi.setError('post', '/admin/properties/{id}/reject', 409, {
    code: 'version_conflict',
    message: 'Check it again.',
  });
  await renderReview();
  await userEvent.paste(await screen.findByLabelText(REASON_LABEL), 'Blurred photos');

  await pressButton('Reject');

  await screen.findByText('Check it again.');
  expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue('Blurred photos');
});

it("warns when a return to the app loads the owner's newer edit", async () => {
  const review = buildListingReview();
  await renderReview(review);
  await screen.findByLabelText(REASON_LABEL);
  fakeApi.setResponse('get', '/admin/properties/{id}', {
    ...review,
    listing: { ...review.listing, version: 4 },
  });

  act(() => focusManager.onFocus());

  expect(await screen.findByText(/^The owner edited this listing/)).toBeOnTheScreen();
});

it('unpublishes a live listing with a reason', async () => {
  fakeApi.setResponse('post', '/admin/properties/{id}/unpublish', undefined);
  await renderReview(
    buildListingReview({
      listing: buildListing(),
      queue: null,
      canDecide: false,
      canUnpublish: true,
    })
  );
  await userEvent.press(await screen.findByRole('radio', { name: 'Duplicate' }));

  await pressButton('Unpublish');

  await screen.findByText('Live listings');
  expect(fakeApi.getRequests('post', '/admin/properties/property-1/unpublish')).toMatchObject([
    { body: { reason: 'This home is already listed on Chaabi.' } },
  ]);
});
