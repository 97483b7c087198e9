import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the button is enabled and idle. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, busy: false, disabled: false });
  await act(async () => fireEvent.press(button));
}
