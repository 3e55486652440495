import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { fakeMaps } from '../../../dev/maps.fake';
import type { DeviceAdapters } from '../../../types/adapters';
import type { EditableListing } from '../../../types/api';
import { setDevicePosition } from '../../support/deviceLocation';
import { pressButton } from '../../support/interactions';
import { buildEditableListing, buildVerifiedListing } from '../../support/records/editableListings';
import { buildPhotos } from '../../support/records/listings';
import { buildUser } from '../../support/records/users';
import { fakeApi, goOffline, renderApp } from '../../support/renderApp';

/** The fake API applies each edit to `listing`. */
function serveListing(listing: EditableListing) {
  fakeApi.setResponse('get', '/properties/{id}/editable', listing);
  fakeApi.setResponse('patch', '/properties/{id}', ({ body }) => {
    const editedListing = { ...listing, ...body, version: listing.version + 1 };
    serveListing(editedListing);
    return editedListing;
  });
}

async function openWizard(
  listing: EditableListing,
  step?: number,
  adapters?: Partial<DeviceAdapters>
) {
  serveListing(listing);
  await renderApp({ path: `listings/edit/property-1?step=${step}`, user: buildUser(), adapters });
  await screen.findByRole('button', { name: /^Step/ });
}

function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
}

function getSentEdits() {
  return fakeApi.getRequests('patch', '/properties/property-1').map(({ body }) => body);
}

describe('a draft', () => {
  it('opens on its first incomplete step', async () => {
    await openWizard(buildEditableListing({ photos: [] }));

    expect(screen.getByText('Step 3 of 6 · Photos')).toBeOnTheScreen();
  });

  it('shows what an abbreviated amount means while it is typed', async () => {
    await openWizard(buildEditableListing(), 4);

    fireEvent.changeText(screen.getByLabelText('Security deposit'), '1.5 lakh');

    expect(screen.getByText('₹1,50,000')).toBeOnTheScreen();
  });

  it('formats an amount when its field loses focus', async () => {
    await openWizard(buildEditableListing(), 4);

    enterText('Monthly rent', 'Rs. 25000/-');

    expect(screen.getByLabelText('Monthly rent')).toHaveDisplayValue('25,000');
  });

  it('stays on an invalid step and shows its error while offline', async () => {
    await openWizard(buildEditableListing({ tokenPaise: null }), 4);
    goOffline();

    await pressButton('Next: amenities');

    expect(screen.getByText('Enter the booking token.')).toBeOnTheScreen();
  });

  it("shows the server's error below its field", async () => {
    await openWizard(buildEditableListing(), 1);
    fakeApi.setError('patch', '/properties/{id}', 422, {
      code: 'validation_failed',
      message: 'Check your input.',
      fieldErrors: { description: 'Remove the phone number.' },
    });

    enterText('Description', 'Call 9 8 7 6 5 4 3 2 1 0');

    expect(await screen.findByText('Remove the phone number.')).toBeOnTheScreen();
  });

  it("sets the pin to the phone's position when there is no map", async () => {
    await openWizard(buildEditableListing(), 2, {
      maps: { ...fakeMaps, isConfigured: () => false },
    });
    setDevicePosition({ lat: 12.93, lng: 77.62 });

    await pressButton('Use my location');

    await waitFor(() => expect(getSentEdits()).toEqual([{ version: 1, lat: 12.93, lng: 77.62 }]));
  });

  it('changes the cover without a drag', async () => {
    await openWizard(buildEditableListing(), 3);
    fakeApi.setResponse(
      'put',
      '/properties/{id}/photos/order',
      buildEditableListing({ photos: buildPhotos(2).reverse() })
    );

    await pressButton('Photo 2');
    await pressButton('Make it the cover');

    await waitFor(() =>
      expect(fakeApi.getRequests('put', '/properties/property-1/photos/order')).toMatchObject([
        { body: { photoIds: ['photo-2', 'photo-1'] } },
      ])
    );
  });

  it('leaves the address out of the preview', async () => {
    await openWizard(buildEditableListing(), 6);

    await pressButton('Preview as a tenant');

    expect(screen.getByRole('heading', { name: 'Sunlit 2 BHK' })).toBeOnTheScreen();
    expect(screen.queryByText(/Kaveri Residency/)).not.toBeOnTheScreen();
  });

  it('keeps the chosen size after a switch to PG and back', async () => {
    await openWizard(buildEditableListing({ bhk: 3 }), 1);

    await userEvent.press(screen.getByRole('radio', { name: 'PG' }));
    await userEvent.press(screen.getByRole('radio', { name: 'Flat' }));

    expect(screen.getByRole('radio', { name: '3 BHK' })).toBeChecked();
  });

  it('asks who a PG is for', async () => {
    await openWizard(buildEditableListing(), 1);

    await userEvent.press(screen.getByRole('radio', { name: 'PG' }));
    await pressButton('Next: address');

    expect(screen.getByText('Choose who this PG is for.')).toBeOnTheScreen();
  });
});

describe('a verified listing', () => {
  it('warns before it sends a new rent', async () => {
    await openWizard(buildVerifiedListing(), 4);
    enterText('Monthly rent', '22k');
    await pressButton('Next: amenities');

    await pressButton('Save');

    expect(await screen.findByText('Send for verification again?')).toBeOnTheScreen();
    expect(getSentEdits()).toEqual([]);
  });

  it('saves a new title with no warning', async () => {
    await openWizard(buildVerifiedListing(), 1);
    enterText('Title', 'Airy 2 BHK');

    await pressButton('Save');

    expect(await screen.findByText('Changes saved')).toBeOnTheScreen();
    expect(getSentEdits()).toEqual([{ version: 1, title: 'Airy 2 BHK' }]);
  });

  it('sends the rent that the owner keeps in a conflict, as an edit of the newer version', async () => {
    await openWizard(buildVerifiedListing(), 4);
    enterText('Monthly rent', '22k');
    await pressButton('Save');
    await screen.findByText('Send for verification again?');
    serveListing(
      buildVerifiedListing({
        status: 'pending',
        reverifiedParts: [],
        rentPaise: 21_000_00,
        version: 2,
      })
    );
    await pressButton('Save and send');

    await pressButton('Keep mine');
    await pressButton('Save');

    expect(await screen.findByText('Sent for verification')).toBeOnTheScreen();
    expect(getSentEdits()).toEqual([{ version: 2, rentPaise: 22_000_00 }]);
  });
});

it('shows why a listing was rejected', async () => {
  await openWizard(
    buildEditableListing({ status: 'rejected', rejectReason: 'The photos are dark.' })
  );

  expect(screen.getByText('To fix: The photos are dark.')).toBeOnTheScreen();
});

it('offers no form for a listing that has a booking', async () => {
  serveListing(buildVerifiedListing({ canEdit: false }));

  await renderApp({ path: 'listings/edit/property-1', user: buildUser() });

  expect(await screen.findByText('This home has a booking')).toBeOnTheScreen();
});
