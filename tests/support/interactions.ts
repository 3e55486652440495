import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the button to appear, then presses it. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}
