import type { PropsWithChildren } from 'react';
import { useMessages } from '../../../i18n';
import { useStory } from '../../../shell';
import { Chip, Column, Row } from '../../../ui';
import { PlaceField } from '../../places';
import { EditorFrame, Question } from '../editor-frame';
import { DetailsFields } from '../fields/details-fields';
import { MemoryTextField } from '../fields/memory-text-field';
import { messages } from '../messages';
import type { EditorProps } from '../use-memory-editor';

function TextFormFrame({ editor, children }: PropsWithChildren<EditorProps>) {
  return (
    <EditorFrame editor={editor}>
      <Question editor={editor} />
      {children}
      <DetailsFields editor={editor} />
    </EditorFrame>
  );
}

export function WrittenForm({ editor }: EditorProps) {
  const t = useMessages(messages);
  return (
    <TextFormFrame editor={editor}>
      <MemoryTextField
        editor={editor}
        name="body"
        label={t('body')}
        placeholder={t('bodyPlaceholder')}
        error={editor.isContentMissing ? t('required.written') : null}
        variant="story"
        multiline
        minLineCount={7}
        autoFocus={editor.isNew}
      />
      <MemoryTextField editor={editor} name="title" label={t('title')} variant="story" />
    </TextFormFrame>
  );
}

export function QuoteForm({ editor }: EditorProps) {
  const t = useMessages(messages);
  const subjectName = useStory((view) => view.story.subjectName);
  return (
    <TextFormFrame editor={editor}>
      <MemoryTextField
        editor={editor}
        name="body"
        label={t('quote')}
        error={editor.isContentMissing ? t('required.quote') : null}
        variant="quote"
        multiline
        autoFocus={editor.isNew}
      />
      <Column gap="sm">
        <MemoryTextField
          editor={editor}
          name="quoteSpeaker"
          label={t('quoteSpeaker')}
          autoCapitalize="words"
        />
        <Row>
          <Chip
            label={subjectName}
            isSelected={editor.form.quoteSpeaker === subjectName}
            onPress={() => editor.draft.update({ quoteSpeaker: subjectName })}
          />
        </Row>
      </Column>
      <MemoryTextField
        editor={editor}
        name="quoteContext"
        label={t('quoteContext')}
        multiline
        minLineCount={2}
      />
    </TextFormFrame>
  );
}

export function PlaceForm({ editor }: EditorProps) {
  const t = useMessages(messages);
  return (
    <TextFormFrame editor={editor}>
      <PlaceField
        isRequired
        value={editor.form.place}
        onChange={(place) => editor.draft.update({ place })}
        error={editor.isContentMissing ? t('required.place') : null}
      />
      <MemoryTextField
        editor={editor}
        name="body"
        label={t('placeNote')}
        variant="story"
        multiline
      />
    </TextFormFrame>
  );
}
