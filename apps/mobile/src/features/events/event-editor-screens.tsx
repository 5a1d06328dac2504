import { canAddContent, canEditItem, EVENT_CATEGORIES } from '@storytelling/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { sharedMessages, useMessages } from '../../i18n';
import {
  ForbiddenScreen,
  ItemRemovedScreen,
  useAccount,
  useIsStoryComplete,
  useStory,
} from '../../shell';
import { EditorScreen, LoadingState } from '../../ui';
import { EventEditor } from './event-editor';
import { getBirthDate } from './event-text';

export function NewEventScreen() {
  const tShared = useMessages(sharedMessages);
  const parameters = useLocalSearchParams();
  const story = useStory((view) => view.story);
  const canAdd = useStory((view) => canAddContent(view.actor));
  // An open form stays when the role changes: a refused save keeps its text under "Not saved".
  const [couldAdd] = useState(canAdd);
  if (!canAdd && !couldAdd) return <ForbiddenScreen />;

  const category = EVENT_CATEGORIES.find((value) => value === parameters.category);
  const birthFields = category === 'birth' && {
    title: tShared('category.birth'),
    ...getBirthDate(story),
  };
  return (
    <EventEditor
      draftKey={`event:new:${category ?? 'any'}:${story.id}`}
      event={{ category, ...birthFields }}
    />
  );
}

export function EditEventScreen() {
  const tShared = useMessages(sharedMessages);
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const { drafts } = useAccount();
  const event = useStory((view) => view.tables.event.get(eventId));
  const actor = useStory((view) => view.actor);
  const isComplete = useIsStoryComplete();
  const draftKey = `event:edit:${eventId}`;
  // Once open, the form outlives its event and the user's role, so that typed text is never lost.
  const [isOpen, setIsOpen] = useState(false);
  const canOpen = event ? canEditItem(actor, event) : drafts.getState().has(draftKey);
  if (!isOpen && isComplete && canOpen) setIsOpen(true);

  if (isOpen) return <EventEditor draftKey={draftKey} event={event ?? { id: eventId }} />;
  if (isComplete) return event ? <ForbiddenScreen /> : <ItemRemovedScreen />;
  return (
    <EditorScreen title={tShared('loading')}>
      <LoadingState />
    </EditorScreen>
  );
}
