import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createVoiceMemory } from '../../../test';
import { waitForFailedJob, waitUntilQueueIsIdle } from '../../../test/job-queue';
import { generateAudio, probeAudio } from '../../../test/media-tools';
import { startServerForFile } from '../../../test/server-for-file';

let requests = [];
let errorResponses = [];

// POST /v1/audio/transcriptions takes a multipart `file` and `model`, and answers `{text}`.
const service = createServer(async (request, response) => {
  const { url, headers } = request;
  const { file, ...fields } = Object.fromEntries(
    await new Response(request, { headers }).formData(),
  );
  const [status, body] = errorResponses.shift() ?? [
    200,
    { text: ` Part ${requests.length + 1}.\0\n` },
  ];
  if (body.text) {
    requests.push({
      url,
      authorization: headers.authorization,
      ...fields,
      audio: Buffer.from(await file.arrayBuffer()),
    });
  }
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}).listen(0, '127.0.0.1');
await once(service, 'listening');
afterAll(() => void service.close());
const serviceUrl = `http://127.0.0.1:${service.address().port}`;

const server = await startServerForFile({
  settings: { TRANSCRIPTION_API_KEY: 'test-key', LOG_LEVEL: 'silent' },
});
const owner = await server.createUser();
const storyId = await owner.createStory();

beforeEach(() => {
  requests = [];
  server.services.config.TRANSCRIPTION_URL = serviceUrl;
});

async function readMemory({ memoryId }) {
  await waitUntilQueueIsIdle(server.database);
  return owner.pullRow(storyId, memoryId);
}

test('no recording leaves the server without TRANSCRIPTION_URL', async () => {
  server.services.config.TRANSCRIPTION_URL = undefined;
  expect(await readMemory(await createVoiceMemory(owner, storyId))).toMatchObject({
    transcript: null,
  });
  expect(requests).toEqual([]);
});

test.each(['/v1', '/v1/audio/transcriptions'])(
  'a recording is transcribed through %s',
  async (path) => {
    server.services.config.TRANSCRIPTION_URL = serviceUrl + path;
    const memory = await readMemory(await createVoiceMemory(owner, storyId));
    expect(memory).toMatchObject({ transcript: 'Part 1.', transcriptSource: 'automatic' });
    expect(requests).toMatchObject([
      {
        url: '/v1/audio/transcriptions',
        authorization: 'Bearer test-key',
        model: 'whisper-1',
        response_format: 'json',
      },
    ]);
    expect((await probeAudio(requests[0].audio)).streams).toMatchObject([
      { codec_name: 'pcm_s16le', sample_rate: '16000', channels: 1 },
    ]);
  },
);

test('a long recording is split at a pause, and silent segments are not sent', async () => {
  const filter = "volume=0:enable='between(t,114,115)+gt(t,200)'";
  const content = await generateAudio(`-f lavfi -i sine=d=260:r=8000 -af ${filter}`, 'wav');
  const memory = await readMemory(await createVoiceMemory(owner, storyId, {}, content));
  expect(memory.transcript).toBe('Part 1.\n\nPart 2.');
  expect(Number((await probeAudio(requests[0].audio)).format.duration)).toBeCloseTo(114.5, 0);
});

test.each([
  [500, { error: { message: 'The server had an error', type: 'server_error' } }],
  [200, { error: 'failed to read audio data' }],
])('an error with status %i is retried', async (status, body) => {
  errorResponses = [[status, body]];
  const recording = await createVoiceMemory(owner, storyId);
  const { message, retry } = await waitForFailedJob(server.database);
  expect(message).toContain(`"responseCode":${status}`);
  await retry();
  expect(await readMemory(recording)).toMatchObject({ transcript: 'Part 1.' });
});
