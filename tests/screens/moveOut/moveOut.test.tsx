import { screen, userEvent } from '@testing-library/react-native';
import type { Settlement } from '../../../types/api';
import { pressButton } from '../../support/interactions';
import { buildBooking } from '../../support/records/bookings';
import { buildNoticePreview, buildSettlement } from '../../support/records/settlements';
import { buildUser } from '../../support/records/users';
import { fakeApi, goOffline, renderApp } from '../../support/renderApp';

const SETTLEMENT_PATH = 'bookings/booking-1/settlement';
const REPAINTING = { roomId: null, reason: 'Repainting', amountPaise: 30_000_00 };

async function openSettlement(fields: Partial<Settlement>, path = SETTLEMENT_PATH) {
  fakeApi.setResponse('get', '/bookings/{id}/settlement', buildSettlement(fields));
  await renderApp({ path, user: buildUser() });
  await screen.findByText('How it adds up');
}

function openProposalForm(fields: Partial<Settlement> = {}) {
  return openSettlement(
    { role: 'owner', canPropose: true, ...fields },
    `${SETTLEMENT_PATH}/proposal`
  );
}

async function addDeduction(reason: string, amount: string) {
  await pressButton('Add a deduction');
  await userEvent.paste(await screen.findByLabelText('Reason'), reason);
  await userEvent.paste(screen.getByLabelText('Amount'), amount);
  await pressButton('Save deduction');
}

it('gives notice for the last day that the preview showed', async () => {
  const booking = buildBooking({
    status: 'active',
    endDate: '2027-03-31',
    notice: { givenBy: 'tenant', givenAt: '2027-02-15T04:30:00.000Z' },
  });
  fakeApi.setResponse('get', '/bookings/{id}/notice-preview', buildNoticePreview());
  fakeApi.setResponse('post', '/bookings/{id}/notice', booking);
  fakeApi.setResponse('get', '/bookings/{id}', booking);
  await renderApp({ path: 'bookings/booking-1/notice', user: buildUser() });

  await pressButton('Give notice');
  await pressButton('Yes, give notice');

  expect(await screen.findByText('You gave notice on 15 Feb')).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/bookings/booking-1/notice')).toMatchObject([
    { body: { endDate: '2027-03-31' } },
  ]);
});

it('proposes a typed deduction in paise', async () => {
  fakeApi.setResponse('post', '/bookings/{id}/settlement/propose', buildSettlement());
  await openProposalForm();

  await addDeduction(' Broken tap ', '2.5k');
  await pressButton('Propose to return ₹37,500');

  await screen.findByText('Proposed');
  expect(fakeApi.getRequests('post', `/${SETTLEMENT_PATH}/propose`)).toMatchObject([
    {
      body: {
        version: 1,
        deductions: [{ roomId: null, reason: 'Broken tap', amountPaise: 2_500_00 }],
      },
    },
  ]);
});

it('refuses a deduction above what is left', async () => {
  await openProposalForm({ deductions: [REPAINTING] });

  await addDeduction('Broken tap', '10,001');

  expect(await screen.findByText('Only ₹10,000 is left to deduct from.')).toBeOnTheScreen();
});

it('replaces an edited deduction', async () => {
  await openProposalForm({ deductions: [REPAINTING] });

  await pressButton('Edit Repainting');
  await userEvent.paste(await screen.findByDisplayValue('30,000'), '35000');
  await pressButton('Save deduction');

  expect(await screen.findByLabelText('Balance: ₹5,000')).toBeOnTheScreen();
});

it('adds a removed deduction back to the balance', async () => {
  await openProposalForm({ deductions: [REPAINTING] });

  await pressButton('Remove Repainting');

  expect(screen.getByLabelText('Balance: ₹40,000')).toBeOnTheScreen();
});

it('offers the new amount after a stale acceptance', async () => {
  const amounts = { ...buildSettlement().amounts, balancePaise: 10_000_00 };
  await openSettlement({ canAccept: true });
  fakeApi.setError('post', '/bookings/{id}/settlement/accept', 409, {
    code: 'settlement_changed',
    message: 'This settlement has changed.',
  });
  fakeApi.setResponse(
    'get',
    '/bookings/{id}/settlement',
    buildSettlement({ canAccept: true, version: 2, amounts })
  );

  await pressButton('Accept');
  await pressButton('Accept ₹40,000');

  expect(await screen.findByRole('button', { name: 'Accept ₹10,000' })).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', `/${SETTLEMENT_PATH}/accept`)).toMatchObject([
    { body: { version: 1, arrearsPaise: 20_000_00 } },
  ]);
});

it('disables accepting while offline', async () => {
  await openSettlement({ canAccept: true });

  goOffline();

  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});

it('does not present a closed, unaccepted proposal as the final balance', async () => {
  await openSettlement({
    status: 'closed',
    proposedAt: '2027-08-02T04:30:00.000Z',
    acceptedAt: null,
  });

  expect(screen.getByText('Owner’s last proposal')).toBeOnTheScreen();
});

it('tells the owner to ask a tenant who gave no UPI ID', async () => {
  await openSettlement({ role: 'owner', status: 'accepted', upiId: null });

  expect(screen.getByText(/Ask them where to send the balance/)).toBeOnTheScreen();
});
