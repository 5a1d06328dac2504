import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the last match, which is in the topmost dialog. */
export async function pressButton(name: string | RegExp) {
  await screen.findAllByRole('button', { name });
  // A timer can remount the button before that query resolves, and a press on the old one is lost.
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));
}
