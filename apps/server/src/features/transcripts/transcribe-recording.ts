import { z } from 'zod';
import { readSpeechSegments } from './speech-segments';

interface TranscriptionService {
  /** The endpoint, or a base address that is a bare origin or ends in `/v1`. */
  url: string;
  model: string;
  apiKey: string | undefined;
}

const responseSchema = z.object({ text: z.string().trim() });

function getEndpointUrl(serviceUrl: string): URL {
  const url = new URL(serviceUrl);
  url.pathname = url.pathname.replace(/^\/$|\/v1\/?$/, '/v1/audio/transcriptions');
  return url;
}

async function requestTranscription(
  { url, model, apiKey }: TranscriptionService,
  wav: Blob,
  signal: AbortSignal,
) {
  const body = new FormData();
  body.set('file', wav, 'recording.wav');
  body.set('model', model);
  body.set('response_format', 'json');
  const response = await fetch(getEndpointUrl(url), {
    method: 'POST',
    headers: apiKey ? { authorization: `Bearer ${apiKey}` } : {},
    body,
    // A recording goes to the configured address and to no other.
    redirect: 'error',
    signal,
  });
  // whisper.cpp reports errors with status 200. The body can hold speech, so no error quotes it.
  const { data } = responseSchema.safeParse(await response.json().catch(() => null));
  if (!response.ok || !data) {
    const error = new Error(
      `TRANSCRIPTION_URL answered with status ${response.status} and no text`,
    );
    throw Object.assign(error, { responseCode: response.status });
  }
  return data.text;
}

/** Speaks the `/v1/audio/transcriptions` protocol. Each segment becomes a paragraph. */
export async function transcribeRecording(
  service: TranscriptionService,
  filePath: string,
  signal: AbortSignal,
): Promise<string> {
  const paragraphs: string[] = [];
  for await (const wav of readSpeechSegments(filePath, signal)) {
    paragraphs.push(
      await requestTranscription(service, new Blob([wav], { type: 'audio/wav' }), signal),
    );
  }
  return paragraphs.filter(Boolean).join('\n\n');
}
