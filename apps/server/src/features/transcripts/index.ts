import { MINUTE_MS, SECOND_MS } from '@storytelling/domain';
import { createProcessClient } from '../../child-process';
import type { Feature } from '../../feature';
import { defineJob } from '../../jobs';
import type { PageSource } from './prepare-page';
import { transcribeRecording } from './transcribe-recording';
import { transcriptPayloadSchema, updateTranscript } from './update-transcript';

const recognizePage = createProcessClient<PageSource, string>('features/transcripts/ocr', {
  idleTimeoutMs: 15 * SECOND_MS,
  callTimeoutMs: 10 * MINUTE_MS,
  isLowPriority: true,
});

const transcribeDocumentJob = defineJob({
  name: 'transcribe_document',
  payloadSchema: transcriptPayloadSchema,
  maxConcurrency: 1,
  run: (services, payload, { signal }) =>
    updateTranscript(services, payload, (page) => recognizePage(page, signal)),
});

const transcribeRecordingJob = defineJob({
  name: 'transcribe_recording',
  payloadSchema: transcriptPayloadSchema,
  maxConcurrency: 1,
  async run(services, payload, { signal }) {
    const {
      TRANSCRIPTION_URL: url,
      TRANSCRIPTION_MODEL: model,
      TRANSCRIPTION_API_KEY: apiKey,
    } = services.config;
    if (!url) return;
    await updateTranscript(services, payload, ({ filePath }) =>
      transcribeRecording({ url, model, apiKey }, filePath, signal),
    );
  },
});

/** A trigger on `media_file` enqueues both jobs by name. */
export const transcriptsFeature: Feature = {
  jobs: [transcribeDocumentJob, transcribeRecordingJob],
};
