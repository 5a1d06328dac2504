import { createId } from '@storytelling/client';
import { toTimestamp } from '@storytelling/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { renderApp, SAMPLE_IDS } from '../../../test/app';
import { createSampleFetch } from '../../../test/app/sample-server';

const EARLIER_TEXT = 'As it was before';

/** Renders `path` of the sample story, whose server has one revision of `field` of `entityId`. */
function renderWithRevision(path, entity, entityId, field) {
  const sampleFetch = createSampleFetch('owner', {});
  const revisions = [{ id: 1, field, text: EARLIER_TEXT, createdAt: toTimestamp(Date.now()) }];
  const fetch = async (url) =>
    url.includes(`/revisions/${entity}/${entityId}`)
      ? { status: 200, text: async () => JSON.stringify({ revisions, hasMore: false }) }
      : sampleFetch(url);
  return renderApp(`/stories/${SAMPLE_IDS.story}${path}`, { services: { fetch } });
}

async function pressControl(role, name) {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => fireEvent.press(control));
}

async function openVersionsFromMenu(menuName) {
  await pressControl('button', menuName);
  const { onDismiss } = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible).props;
  await pressControl('menuitem', 'Earlier versions');
  act(onDismiss);
}

async function expectVersionToRestore() {
  await pressControl('button', 'Restore this version');
  await screen.findByText('Earlier version restored');
  expect(screen.queryByText('Restore this version')).toBeNull();
  expect(screen.getByText(EARLIER_TEXT)).toBeOnTheScreen();
}

test("restores a story's name", async () => {
  await renderWithRevision('/settings', 'story', SAMPLE_IDS.story, 'subjectName');
  await pressControl('button', /^Earlier versions/);
  await expectVersionToRestore();
});

test("restores an album's name", async () => {
  await renderWithRevision(`/albums/${SAMPLE_IDS.album}`, 'album', SAMPLE_IDS.album, 'name');
  await openVersionsFromMenu('Album options');
  await expectVersionToRestore();
});

test("restores the text of the user's own comment", async () => {
  const entityId = createId();
  const memoryId = SAMPLE_IDS.written;
  const { account } = await renderWithRevision(
    `/memories/${memoryId}`,
    'comment',
    entityId,
    'body',
  );
  const fields = { memoryId, body: 'It was June.' };
  await act(() =>
    account.commit(SAMPLE_IDS.story, {
      mutations: [{ entity: 'comment', entityId, operation: 'create', fields }],
    }),
  );
  await openVersionsFromMenu(/Elena/);
  await expectVersionToRestore();
});
