import {
  canAddContent,
  canEditItem,
  hasWriteAccess,
  idSchema,
  MAX_KEY_LENGTH,
  MEMORY_TYPES,
  type MemoryType,
} from '@storytelling/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType } from 'react';
import { z } from 'zod';
import { sharedMessages, useLocale, useMessages } from '../../i18n';
import {
  ForbiddenScreen,
  ItemRemovedScreen,
  routes,
  useAccount,
  useIsStoryComplete,
  useStory,
  useStoryId,
} from '../../shell';
import { EditorScreen, LoadingState } from '../../ui';
import { DocumentForm } from './forms/document-form';
import { PhotoForm } from './forms/photo-form';
import { PlaceForm, QuoteForm, WrittenForm } from './forms/text-forms';
import { VoiceForm } from './forms/voice-form';
import { createEditForm, createMemoryForm } from './model/memory-form';
import { useMemoryEditor, type EditorProps, type MemoryEditorOptions } from './use-memory-editor';

const FORMS: Record<MemoryType, ComponentType<EditorProps>> = {
  photo: PhotoForm,
  voice: VoiceForm,
  written: WrittenForm,
  quote: QuoteForm,
  document: DocumentForm,
  place: PlaceForm,
};

const newMemoryQuerySchema = z.object({
  type: z.enum(MEMORY_TYPES).catch('written'),
  promptId: z.string().min(1).max(MAX_KEY_LENGTH).nullable().catch(null),
  eventId: idSchema.nullable().catch(null),
  albumId: idSchema.nullable().catch(null),
});

function MemoryEditor(options: MemoryEditorOptions) {
  const editor = useMemoryEditor(options);
  const Form = FORMS[editor.form.type];
  return <Form editor={editor} />;
}

interface EditorGateProps extends MemoryEditorOptions {
  access: 'allowed' | 'forbidden' | 'removed';
}

/** Decides once, so that nothing closes an editor with work in it. A draft always reopens. */
function EditorGate({ access, ...options }: EditorGateProps) {
  const account = useAccount();
  const [decision] = useState(() => {
    if (account.drafts.getState().has(options.draftKey)) return 'allowed';
    const canWrite = hasWriteAccess(account.user.getState(), account.getEffectiveTime());
    return access === 'allowed' && !canWrite ? 'paywall' : access;
  });
  if (decision === 'forbidden') return <ForbiddenScreen />;
  if (decision === 'removed') return <ItemRemovedScreen />;
  return decision === 'paywall' ? (
    <Redirect href={routes.paywall} />
  ) : (
    <MemoryEditor {...options} />
  );
}

export function NewMemoryScreen() {
  const { locale } = useLocale();
  const canAdd = useStory((view) => canAddContent(view.actor));
  const { type, promptId, eventId, albumId } = newMemoryQuerySchema.parse(useLocalSearchParams());
  const draftKey = ['memory:new', type, useStoryId(), promptId, eventId, albumId].join(':');
  const docKind = type === 'document' ? 'other' : null;
  const initialForm = {
    ...createMemoryForm({ type, promptId, albumId, docKind }, locale),
    eventIds: eventId === null ? [] : [eventId],
  };
  return (
    <EditorGate
      key={draftKey}
      draftKey={draftKey}
      memoryId={null}
      initialForm={initialForm}
      access={canAdd ? 'allowed' : 'forbidden'}
    />
  );
}

export function EditMemoryScreen() {
  const t = useMessages(sharedMessages);
  const { locale } = useLocale();
  const { memoryId } = useLocalSearchParams<{ memoryId: string }>();
  const view = useStory((storyView) => storyView);
  // The form must not open before the memory's files and links have arrived.
  const isComplete = useIsStoryComplete();
  const [hasLoaded, setHasLoaded] = useState(isComplete);
  if (isComplete && !hasLoaded) setHasLoaded(true);
  if (!hasLoaded) {
    return (
      <EditorScreen title={t('loading')}>
        <LoadingState cardCount={1} />
      </EditorScreen>
    );
  }
  const memory = view.tables.memory.get(memoryId);
  return (
    <EditorGate
      key={memoryId}
      draftKey={`memory:edit:${memoryId}`}
      memoryId={memoryId}
      initialForm={
        memory
          ? createEditForm(view, memory, locale)
          : createMemoryForm({ type: 'written' }, locale)
      }
      access={!memory ? 'removed' : canEditItem(view.actor, memory) ? 'allowed' : 'forbidden'}
    />
  );
}
