import { screen } from '@testing-library/react-native';
import type { DeletionPreview } from '../../../types/api';
import { pressButton } from '../../support/interactions';
import { buildDeletionPreview, buildUser } from '../../support/records/users';
import { fakeApi, renderApp } from '../../support/renderApp';

async function openDeletionDialog(fields: Partial<DeletionPreview>) {
  fakeApi.setResponse('get', '/me/deletion', buildDeletionPreview(fields));
  await renderApp({ path: 'profile', user: buildUser() });
  await pressButton('Delete my account');
}

it('says why the account cannot be deleted', async () => {
  await openDeletionDialog({ blockedReason: 'You have an active lease.', bookingCount: 1 });

  expect(await screen.findByText('You have an active lease.')).toBeOnTheScreen();
  expect(screen.queryByText('This cannot be undone.')).not.toBeOnTheScreen();
});

it('names the unsettled deposit and the unpaid rent', async () => {
  await openDeletionDialog({ unsettledDepositPaise: 60_000_00, unpaidRentPaise: 20_000_00 });

  expect(
    await screen.findByText(/^₹60,000 of deposit is not settled, and ₹20,000 of rent is unpaid/)
  ).toBeOnTheScreen();
});

it.each([
  [true, /We still owe you ₹20,000. We keep your payout details/],
  [false, /We still owe you ₹20,000. Add a bank account/],
])(
  'names the payout that is due when hasPayoutAccount is %s',
  async (hasPayoutAccount, expectedText) => {
    await openDeletionDialog({ payoutDuePaise: 20_000_00, hasPayoutAccount });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }
);
