import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton, renderApp, SAMPLE_IDS } from '../../../test/app';

const STORY_PATH = `/stories/${SAMPLE_IDS.story}`;

test('an edit keeps a concurrent change to another field', async () => {
  const { account } = await renderApp(`${STORY_PATH}/edit`);
  fireEvent.changeText(await screen.findByLabelText('Relation'), 'Abuela');
  const fields = { subjectName: 'Rosa María' };
  await act(() =>
    account.commit(SAMPLE_IDS.story, {
      mutations: [{ entity: 'story', entityId: SAMPLE_IDS.story, operation: 'update', fields }],
    }),
  );
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Rosa María' })).toBeOnTheScreen();
  expect(screen.getByText('Abuela · born 1944')).toBeOnTheScreen();
  expect(account.drafts.getState().size).toBe(0);
});

test('saving an unchanged story closes the editor and queues nothing', async () => {
  const { account } = await renderApp(`${STORY_PATH}/edit`);
  await pressButton('Save');
  await screen.findByRole('tab', { name: 'Timeline' });
  expect(account.syncStatus.getState().pendingItemCount).toBe(0);
});

test('only the owner can open the story editor', async () => {
  await renderApp(`${STORY_PATH}/edit`, { role: 'editor' });
  expect(await screen.findByText("You don't have permission")).toBeOnTheScreen();
});

test('a viewer has no Add button', async () => {
  await renderApp(STORY_PATH, { role: 'viewer' });
  await screen.findByRole('tab', { name: 'Timeline' });
  expect(screen.queryByRole('button', { name: 'Add' })).not.toBeOnTheScreen();
});

test.each([
  ['viewer', /^You're offline\.( You can still see.*)?$/],
  ['contributor', /What you add is kept|Your work is safe/],
])('the offline banner suits a %s', async (role, expectedText) => {
  const { account } = await renderApp(STORY_PATH, { role });
  await screen.findByRole('tab', { name: 'Timeline' });
  act(() => account.syncStatus.setState({ isOnline: false }));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Ask someone leads to the questions that were sent', async () => {
  await renderApp(`${STORY_PATH}/ask`);
  await pressButton('Sent questions');
  expect(await screen.findByRole('button', { name: /^Rosa/ })).toBeOnTheScreen();
});
