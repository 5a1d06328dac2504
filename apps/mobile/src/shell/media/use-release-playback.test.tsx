import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderApp, SAMPLE_IDS } from '../../../test/app';
import { audioDevice } from '../../../test/device/fake-audio';

const deleteFile = ({ account }, entityId) =>
  account.commit(SAMPLE_IDS.story, {
    mutations: [{ entity: 'mediaFile', entityId, operation: 'delete' }],
  });

test.each([
  ['its deletion', deleteFile, null],
  ['closing its story', () => router.replace('/settings/about'), null],
  ['a sign-out', ({ client }) => client.signOut(), 'draft.aac'],
])('a track leaves the lock screen after %s', async (_name, removeAccess, draftPath) => {
  const app = await renderApp(`/stories/${SAMPLE_IDS.story}/edit`);
  await screen.findByLabelText('Relation');
  const files = [...app.account.getStoryStore(SAMPLE_IDS.story).getState().view.tables.mediaFile];
  const findFileId = (mime) => files.find(([, file]) => file.mime === mime)[0];
  const id = draftPath ?? findFileId('audio/aac');
  app.services.player.playTrack({ id, uri: 'file:///memo.aac', durationSec: 95 });
  await act(() => deleteFile(app, findFileId('image/jpeg')));
  expect(audioDevice.player.hasLockScreenControls).toBe(true);

  await act(async () => removeAccess(app, id));

  expect(audioDevice.player).toMatchObject({ hasLockScreenControls: false, isReleased: true });
});
