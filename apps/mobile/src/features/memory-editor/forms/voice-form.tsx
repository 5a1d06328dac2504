import { selectMemoryFiles, type LocalFile } from '@storytelling/client';
import { getMimeExtension } from '@storytelling/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import { useMessages } from '../../../i18n';
import { AUTO_RECORD_TOKEN, useAccount, useAction, useServices, useStory } from '../../../shell';
import {
  Button,
  Card,
  Column,
  MIN_TARGET_SIZE,
  Row,
  spacing,
  TYPE_ICONS,
  useTheme,
} from '../../../ui';
import {
  LiveWaveform,
  RecorderControls,
  RecorderDisplay,
  RecorderNotices,
  RecordingPreview,
  useVoiceRecorder,
  VoicePlayer,
} from '../../audio';
import { EditorFrame, Question } from '../editor-frame';
import { AudioFileButton } from '../fields/audio-file-button';
import { DetailsFields } from '../fields/details-fields';
import { MemoryTextField } from '../fields/memory-text-field';
import { messages } from '../messages';
import type { EditorProps } from '../use-memory-editor';

/** The window height that fits a long question above the large timer, at a text scale of 1. */
const MIN_HEIGHT_FOR_TIMER = 660;

function VoiceFields({ editor }: EditorProps) {
  const t = useMessages(messages);
  return (
    <>
      <MemoryTextField editor={editor} name="title" label={t('title')} variant="story" />
      <DetailsFields editor={editor} />
    </>
  );
}

function DownloadButton({ file }: { file: LocalFile }) {
  const t = useMessages(messages);
  const { sharing } = useServices();
  const fileName = `${t('screen.voice')}.${getMimeExtension(file.mime)}`;
  const download = useAction(() => sharing.saveFile({ ...file, fileName }), {
    hasErrorToast: true,
  });
  return (
    <Button
      label={t('downloadRecording')}
      icon={Download}
      variant="secondary"
      onPress={download.run}
    />
  );
}

/** Calls `onStart` once if a Record button opened the editor. */
function useAutoRecord(onStart: () => void) {
  const { autoRecord } = useLocalSearchParams();
  const startRecording = useEffectEvent(onStart);
  useEffect(() => {
    if (autoRecord !== AUTO_RECORD_TOKEN) return;
    router.setParams({ autoRecord: undefined });
    startRecording();
  }, [autoRecord]);
}

function NewVoiceForm({ editor }: EditorProps) {
  const t = useMessages(messages);
  const { draft, form } = editor;
  const recorder = useVoiceRecorder(useAccount(), draft);
  const file = form.audio?.file;
  const { textScale } = useTheme();
  const isTimerPinned = useWindowDimensions().height < MIN_HEIGHT_FOR_TIMER * textScale;
  useAutoRecord(() => {
    if (form.audio === null) recorder.startRecording();
  });

  if (!file) {
    return (
      <EditorFrame
        editor={editor}
        hasSaveButton={false}
        footer={
          <>
            {isTimerPinned && recorder.status !== 'idle' && (
              <RecorderDisplay recorder={recorder} isCompact />
            )}
            <RecorderControls recorder={recorder} />
          </>
        }
      >
        <RecorderNotices recorder={recorder} />
        <Column
          gap={isTimerPinned ? 'sm' : 'xxl'}
          justify="center"
          style={{ flexGrow: 1, paddingTop: spacing.lg }}
        >
          <Question editor={editor} fallback={t('voiceInvitation')} align="center" />
          {/* Under the permission notice, the level would push the alternatives out of view. */}
          {recorder.permission.status !== 'denied' &&
            (isTimerPinned ? (
              <LiveWaveform isActive={recorder.status === 'recording'} />
            ) : (
              <RecorderDisplay recorder={recorder} />
            ))}
          <Row
            isWrapping
            gap="none"
            align="flex-start"
            justify="center"
            style={{ minHeight: MIN_TARGET_SIZE }}
          >
            {form.audio === null && (
              <>
                <Button
                  label={t('writeInstead')}
                  icon={TYPE_ICONS.written}
                  variant="text"
                  isCompact
                  isDisabled={recorder.status !== 'idle'}
                  onPress={() => router.setParams({ type: 'written' })}
                />
                <AudioFileButton editor={editor} />
              </>
            )}
          </Row>
        </Column>
      </EditorFrame>
    );
  }

  // The second memo keeps the details of the first.
  const startNextRecording = () => {
    draft.update({ audio: null, transcript: '' });
    recorder.startRecording();
  };
  return (
    <EditorFrame
      editor={editor}
      footer={
        <>
          {editor.hasSaveFailed && <DownloadButton file={file} />}
          {recorder.notice === 'durationLimit' && (
            <Button
              label={t('saveAndContinue')}
              icon={TYPE_ICONS.voice}
              variant="secondary"
              onPress={() => editor.saveMemory(startNextRecording)}
            />
          )}
        </>
      }
    >
      <RecorderNotices recorder={recorder} />
      <Question editor={editor} align="center" />
      <RecordingPreview recorder={recorder} />
      <VoiceFields editor={editor} />
    </EditorFrame>
  );
}

function SavedVoiceForm({ editor }: EditorProps) {
  const { memory } = editor;
  const file = useStory((view) => memory && selectMemoryFiles(view, memory.id)[0]);
  return (
    <EditorFrame editor={editor}>
      <Question editor={editor} />
      {file && (
        <Card>
          <VoicePlayer file={file} title={memory?.title} size="large" />
        </Card>
      )}
      <VoiceFields editor={editor} />
    </EditorFrame>
  );
}

export function VoiceForm({ editor }: EditorProps) {
  return editor.isNew ? <NewVoiceForm editor={editor} /> : <SavedVoiceForm editor={editor} />;
}
