import { createId } from '@storytelling/client';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderApp, SAMPLE_IDS } from '../../../test/app';
import { routes } from '../../shell';
import { findPromptText } from '../prompts';

test('a memo without a title is named after the prompt that it answers', async () => {
  const promptId = 'love-song';
  const expectedTitle = findPromptText(promptId, 'en', 'Rosa Alvarez');
  const { story: storyId, event: eventId, voice: memoryId } = SAMPLE_IDS;
  const { account } = await renderApp(routes.memory(storyId, memoryId));
  await screen.findByRole('button', { name: 'Play Sunday mornings' });
  await act(() =>
    account.commit(storyId, {
      mutations: [
        {
          entity: 'memory',
          entityId: memoryId,
          operation: 'update',
          fields: { title: null, promptId },
        },
        {
          entity: 'eventMemory',
          entityId: createId(),
          operation: 'create',
          fields: { eventId, memoryId },
        },
      ],
    }),
  );
  expect(await screen.findByRole('button', { name: `Play ${expectedTitle}` })).toBeOnTheScreen();

  await act(async () => router.push(routes.editEvent(storyId, eventId)));
  expect(await screen.findByText('Eat first.')).toBeOnTheScreen();
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
