import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the last match, which is in the topmost dialog. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}
