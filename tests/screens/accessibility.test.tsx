import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';
import { pressBackButton, pressButton } from '../support/interactions';
import { buildUser } from '../support/records/users';
import { fakeApi, goOffline, renderApp } from '../support/renderApp';

async function openLink(url: string) {
  await act(async () => jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url }));
}

describe('an open sheet', () => {
  beforeEach(async () => {
    await renderApp({ path: 'profile', user: buildUser() });
    await pressButton(/^Appearance/);
    await screen.findByRole('radio', { name: 'System' });
  });

  it('hides its screen from screen readers', async () => {
    await waitFor(() => expect(screen.queryByRole('tab', { name: 'Profile' })).toBeNull());
  });

  it("returns to its screen on Android's back button", async () => {
    await pressBackButton();

    expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
  });

  it('does not cover a screen that a link opens', async () => {
    await openLink('chaabi://terms');

    expect(await screen.findByRole('heading', { name: 'What Chaabi is' })).toBeOnTheScreen();
  });
});

describe('a form', () => {
  beforeEach(async () => {
    await renderApp({ path: 'profile/details', user: buildUser() });
    await userEvent.type(await screen.findByLabelText('Full name'), 'x');
  });

  it('is hidden from screen readers under a dialog', async () => {
    await pressButton('Go back');

    await screen.findByRole('button', { name: 'Keep editing' });
    expect(screen.queryByLabelText('Full name')).toBeNull();
  });

  it("announces a field's error with the field's label", async () => {
    fakeApi.setError('patch', '/me', 422, {
      code: 'validation_failed',
      message: 'Check your details.',
      fieldErrors: { phone: 'Enter 10 digits.' },
    });

    await pressButton(/^Save/);

    await screen.findByText('Enter 10 digits.');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Mobile number: Enter 10 digits.'
    );
  });
});

it('announces a lost connection', async () => {
  await renderApp({ path: 'terms' });
  await screen.findByRole('heading', { name: 'What Chaabi is' });

  goOffline();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('You’re offline');
});
