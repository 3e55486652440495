import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../support/interactions';
import { buildTicket } from '../../support/records/tickets';
import { buildUser } from '../../support/records/users';
import { fakeApi, goOffline, renderApp } from '../../support/renderApp';

async function typeReply(text: string) {
  fakeApi.setResponse('get', '/tickets/{id}', buildTicket());
  await renderApp({ path: 'tickets/ticket-1', user: buildUser() });
  await userEvent.paste(await screen.findByLabelText('Your reply'), text);
}

function getSentReplies() {
  return fakeApi.getRequests('post', '/tickets/ticket-1/replies').map(({ body }) => body);
}

it('sends the booking that the form was opened from', async () => {
  fakeApi.setResponse('post', '/tickets', buildTicket());
  fakeApi.setResponse('get', '/tickets/{id}', buildTicket());
  await renderApp({ path: 'support/new?bookingId=booking-1', user: buildUser() });
  await userEvent.paste(await screen.findByLabelText('Subject'), 'Keys');
  await userEvent.paste(screen.getByLabelText('Message'), 'When do I get them?');

  await pressButton('Send ticket');

  expect(await screen.findByLabelText('Your reply')).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/tickets')).toMatchObject([
    { body: { subject: 'Keys', message: 'When do I get them?', bookingId: 'booking-1' } },
  ]);
});

it("shows the server's message beside an invalid field", async () => {
  fakeApi.setError('post', '/tickets', 422, {
    code: 'validation_failed',
    message: 'Check your input.',
    fieldErrors: { subject: 'Enter a subject.' },
  });
  await renderApp({ path: 'support/new', user: buildUser() });

  await pressButton('Send ticket');

  expect(await screen.findByText('Enter a subject.')).toBeOnTheScreen();
});

it('sends a failed reply again with the same id and text', async () => {
  fakeApi.setError('post', '/tickets/{id}/replies', 500, {
    code: 'internal_error',
    message: 'Try again.',
  });
  await typeReply('Any news?');
  await pressButton('Send reply');
  await screen.findByText('Try again.');

  await userEvent.press(await screen.findByRole('button', { name: 'Send reply', disabled: false }));

  const [firstReply] = getSentReplies();
  await waitFor(() => expect(getSentReplies()).toEqual([firstReply, firstReply]));
});

it('disables sending while offline and says why', async () => {
  await typeReply('Any news?');

  goOffline();

  expect(screen.getByRole('button', { name: 'Send reply' })).toBeDisabled();
  expect(screen.getByText('Reconnect to send your reply.')).toBeOnTheScreen();
});

it.each([
  ['reuses the id of a failed ticket that is sent again unchanged', 'Keys', 1],
  ['gives a failed ticket a new id after an edit', 'Keys and parking', 2],
])('%s', async (_name, subject, idCount) => {
  fakeApi.setError('post', '/tickets', 504, { code: 'gateway_timeout', message: 'Try again.' });
  await renderApp({ path: 'support/new', user: buildUser() });
  await userEvent.paste(await screen.findByLabelText('Subject'), 'Keys');
  await pressButton('Send ticket');
  await screen.findByText('Try again.');
  fakeApi.setResponse('post', '/tickets', buildTicket());
  fakeApi.setResponse('get', '/tickets/{id}', buildTicket());

  await userEvent.paste(screen.getByLabelText('Subject'), subject);
  await userEvent.press(
    await screen.findByRole('button', { name: 'Send ticket', disabled: false })
  );

  await screen.findByLabelText('Your reply');
  const sentIds = fakeApi.getRequests('post', '/tickets').map(({ body }) => body.id);
  expect(new Set(sentIds).size).toBe(idCount);
});
