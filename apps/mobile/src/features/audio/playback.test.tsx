import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressButton, renderApp, SAMPLE_IDS } from '../../../test/app';
import { audioDevice } from '../../../test/device/fake-audio';
import { routes } from '../../shell';

const TOAST_TEXT = 'Playing: Sunday mornings';

const deleteMemory = ({ account }, entityId) =>
  account.commit(SAMPLE_IDS.story, {
    mutations: [{ entity: 'memory', entityId, operation: 'delete' }],
  });

/** Plays the sample memo on its own screen. */
async function playMemo() {
  const app = await renderApp(routes.stories);
  jest.spyOn(app.account.media, 'getUri').mockResolvedValue('file:///memo.aac');
  jest.spyOn(app.account.media, 'getPlaybackUri').mockResolvedValue('file:///memo.aac');
  await act(async () => router.push(routes.memory(SAMPLE_IDS.story, SAMPLE_IDS.voice)));
  await pressButton('Play Sunday mornings');
  return app;
}

async function playAndLeaveStory() {
  const app = await playMemo();
  await act(async () => router.back());
  await screen.findByText(TOAST_TEXT);
  return app;
}

test('a saved memo plays on after Back, and offers Pause beside an Undo that ends at sign-out', async () => {
  const { client } = await playAndLeaveStory();
  await act(async () => router.push(routes.memory(SAMPLE_IDS.story, SAMPLE_IDS.written)));
  await pressButton('Delete');
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)));
  await screen.findByRole('button', { name: 'Undo' });

  expect(audioDevice.player.isPlayRequested).toBe(true);
  await pressButton('Pause');
  expect(audioDevice.player.isPlayRequested).toBe(false);
  expect(screen.queryByText(TOAST_TEXT)).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

  await act(() => client.signOut());
  await screen.findByLabelText('E-mail address');
  // A new screen shows its toasts after a delay.
  await expect(screen.findByText('Undo', {}, { timeout: 300 })).rejects.toThrow('Unable to find');
});

test('a dialog over the player offers Pause', async () => {
  await playMemo();
  await pressButton('Delete');
  await screen.findByText(TOAST_TEXT);
  await pressButton('Pause');
  expect(audioDevice.player.isPlayRequested).toBe(false);
});

test.each([
  ['its deletion', (app) => deleteMemory(app, SAMPLE_IDS.voice)],
  ['a sign-out', ({ client }) => client.signOut()],
])('a paused memo leaves the lock screen after %s', async (_name, removeAccess) => {
  const app = await playAndLeaveStory();
  await pressButton('Pause');
  await act(() => deleteMemory(app, SAMPLE_IDS.photo));
  expect(audioDevice.player.hasLockScreenControls).toBe(true);

  await act(() => removeAccess(app));
  expect(audioDevice.player).toMatchObject({ hasLockScreenControls: false, isReleased: true });
});

test('a preview stops when its editor closes', async () => {
  const content = Buffer.from('RIFF\0\0\0\0WAVEfmt '.padEnd(1_000, '\0'));
  const file = {
    name: 'tape.wav',
    size: content.length,
    source: { content },
    readBytes: async (start, end) => content.subarray(start, end),
  };
  await renderApp(routes.newMemory(SAMPLE_IDS.story, { type: 'voice' }), {
    services: { filePicker: { pickFiles: async () => [file] } },
  });
  await pressButton('Use an audio file');
  await pressButton('Play recording');
  expect(audioDevice.player).toMatchObject({ isPlayRequested: true, isReleased: false });

  await pressButton('Save');
  await waitFor(() => expect(audioDevice.player.isReleased).toBe(true));
});
