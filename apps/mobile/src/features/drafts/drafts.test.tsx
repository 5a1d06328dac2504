import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressButton, renderApp, SAMPLE_IDS } from '../../../test/app';

const STORY_PATH = `/stories/${SAMPLE_IDS.story}`;
const BODY = 'It was April, and the truck broke down twice before the border.';

test('a comment can be read and discarded after its memory is deleted', async () => {
  const { account } = await renderApp(`${STORY_PATH}/memories/${SAMPLE_IDS.written}`);
  fireEvent.changeText(await screen.findByLabelText('Add a comment'), BODY);
  const deletion = { entity: 'memory', entityId: SAMPLE_IDS.written, operation: 'delete' };
  await act(() => account.commit(SAMPLE_IDS.story, { mutations: [deletion] }));
  await act(async () => router.replace(STORY_PATH));

  await pressButton('Show this draft');
  expect(await screen.findByText(BODY)).toBeOnTheScreen();
  await pressButton('Discard');
  await screen.findByText('Discard this draft?');
  await pressButton('Discard');
  await waitFor(() => expect(account.drafts.getState().size).toBe(0));
});

test('a draft that an earlier version stored with other fields keeps its text', async () => {
  const { account } = await renderApp(STORY_PATH);
  await act(() =>
    account.saveDraft({
      key: `memory:new:written:${SAMPLE_IDS.story}:::`,
      storyId: SAMPLE_IDS.story,
      value: {
        path: `${STORY_PATH}/memories/new?type=written`,
        initialValue: { type: 'written', body: '', date: '' },
        value: { type: 'written', body: BODY, date: '1974' },
      },
      filePaths: [],
    }),
  );
  await screen.findByRole('button', { name: /^Unfinished: Written/ });
  await pressButton('Show this draft');
  await pressButton('Continue');
  expect(await screen.findByLabelText('Your memory')).toHaveDisplayValue(BODY);
});

test('a question that is typed on the Ask screen is stored as a draft', async () => {
  const question = 'Who taught you to bake?';
  const { account } = await renderApp(`${STORY_PATH}/ask`);
  fireEvent.changeText(await screen.findByLabelText('Your question'), question);
  await waitFor(() =>
    expect([...account.drafts.getState().values()]).toMatchObject([
      { value: { value: { question } } },
    ]),
  );
});

test('the weekly-question form is restored from its draft', async () => {
  const recipientEmail = 'rosa@example.test';
  const path = `${STORY_PATH}/weekly-questions/new`;
  const { account } = await renderApp(path);
  fireEvent.changeText(await screen.findByLabelText('Their e-mail address'), recipientEmail);
  await waitFor(() => expect(account.drafts.getState().size).toBe(1));
  await act(async () => router.push(STORY_PATH));
  await pressButton(/^Unfinished: Weekly questions/);
  const fields = await screen.findAllByLabelText('Their e-mail address');
  expect(fields.at(-1)).toHaveDisplayValue(recipientEmail);
});
