import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import type { Agreement } from '../../../types/api';
import { pressButton } from '../../support/interactions';
import { buildAgreement } from '../../support/records/bookings';
import { buildUser } from '../../support/records/users';
import { fakeApi, goOffline, renderApp } from '../../support/renderApp';

async function openAgreement(fields: Partial<Agreement> = {}) {
  fakeApi.setResponse('get', '/agreements/{id}', buildAgreement(fields));
  const adapters = await renderApp({ path: 'agreements/agreement-1', user: buildUser() });
  await screen.findByText('Read all terms and house rules');
  return adapters;
}

it('sends no signature without consent', async () => {
  await openAgreement();
  fireEvent.changeText(screen.getByLabelText('Type your full name'), 'Ananya Rao');

  await pressButton('Sign');

  expect(await screen.findByText('Tick the box to agree to the terms.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/agreements/agreement-1/sign')).toEqual([]);
});

it('closes the keyboard that covers the missing consent', async () => {
  await openAgreement();
  fireEvent.changeText(screen.getByLabelText('Type your full name'), 'Ananya Rao');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Sign');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it("shows the server's message below the name", async () => {
  fakeApi.setError('post', '/agreements/{id}/sign', 422, {
    code: 'validation_failed',
    message: 'Invalid.',
    fieldErrors: { signName: 'Enter your name.' },
  });
  await openAgreement();
  await userEvent.press(screen.getByRole('checkbox'));

  await pressButton('Sign');

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
});

it('disables signing while offline and says why', async () => {
  await openAgreement();

  goOffline();

  expect(await screen.findByText('Reconnect to sign.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled();
});

it('disables the download until both parties have signed', async () => {
  await openAgreement({ status: 'tenant_signed', canSign: false });

  expect(screen.getByRole('button', { name: 'Download PDF' })).toBeDisabled();
});

it("shows the server's message and saves nothing when the download is refused", async () => {
  fakeApi.setError('get', '/agreements/{id}/pdf', 503, {
    code: 'unavailable',
    message: 'Storage is down.',
  });
  const { files } = await openAgreement({
    status: 'fully_signed',
    canSign: false,
    pdfUrl: '/agreements/agreement-1/pdf',
  });

  await pressButton('Download PDF');

  expect(await screen.findByText('Storage is down.')).toBeOnTheScreen();
  expect(files.saveFile).not.toHaveBeenCalled();
});

it.each([
  ['tenant', 1],
  ['owner', 0],
] as const)(
  'gives the %s of a fully signed agreement %i link to the dues',
  async (role, linkCount) => {
    await openAgreement({
      role,
      status: 'fully_signed',
      bookingStatus: 'agreement_signed',
      canSign: false,
    });

    expect(screen.queryAllByText('See dues')).toHaveLength(linkCount);
  }
);

it('explains that a cancelled booking has no agreement', async () => {
  fakeApi.setError('get', '/agreements/{id}', 409, {
    code: 'booking_cancelled',
    message: 'No agreement.',
  });

  await renderApp({ path: 'agreements/agreement-1', user: buildUser() });

  expect(await screen.findByText('Booking cancelled')).toBeOnTheScreen();
});
