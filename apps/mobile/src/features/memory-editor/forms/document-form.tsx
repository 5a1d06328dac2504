import { DOCUMENT_KINDS } from '@storytelling/domain';
import { sharedMessages, useMessages } from '../../../i18n';
import { ChoiceGroup } from '../../../ui';
import { EditorFrame, Question } from '../editor-frame';
import { DetailsFields } from '../fields/details-fields';
import { ImageActivity, ImageFailures } from '../fields/image-notices';
import { ImageSources } from '../fields/image-sources';
import { MemoryTextField } from '../fields/memory-text-field';
import { PageGrid } from '../fields/page-grid';
import { useImageList } from '../fields/use-image-list';
import { messages } from '../messages';
import type { EditorProps } from '../use-memory-editor';

export function DocumentForm({ editor }: EditorProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const imageList = useImageList(editor, 'document');
  const hasPages = imageList.images.length > 0;
  return (
    <EditorFrame
      editor={editor}
      hasSaveButton={hasPages || !editor.isNew}
      footer={imageList.hasActivity && <ImageActivity imageList={imageList} />}
      isImporting={imageList.isImporting}
    >
      <Question editor={editor} />
      <ImageFailures imageList={imageList} />
      {hasPages && <PageGrid imageList={imageList} />}
      <ImageSources editor={editor} imageList={imageList} />
      <MemoryTextField editor={editor} name="title" label={t('title')} variant="story" />
      <ChoiceGroup
        label={t('documentKind')}
        options={DOCUMENT_KINDS.map((value) => ({
          value,
          label: tShared(`documentKind.${value}`),
        }))}
        value={editor.form.docKind}
        onChange={(docKind) => editor.draft.update({ docKind })}
      />
      <DetailsFields editor={editor} />
    </EditorFrame>
  );
}
