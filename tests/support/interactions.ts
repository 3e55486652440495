import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Waits for the button to appear, then presses it. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

/** Presses Android's back button, which calls the most recently added listener. */
export async function pressBackButton() {
  await act(async () =>
    addBackListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 })
  );
}
