import { createHash } from 'node:crypto';
import { answerLinksApi } from '@storytelling/domain';
import { readFixture } from '@storytelling/server/test';

export const getDigest = (content) => ({
  bytes: content.length,
  sha256: createHash('sha256').update(content).digest('hex'),
});

/** Adds a voice answer. The returned function uploads and converts its file, and resolves to its id. */
export async function addLinkAnswer(server, { device, user, storyId }) {
  const { url } = await user.call(answerLinksApi.createLink, {
    params: { storyId },
    body: { question: 'Who taught you to cook?' },
  });
  const original = readFixture('audio/voice-memo.m4a');
  const { uploadUrl } = await server.call(answerLinksApi.addAnswer, {
    params: { token: url.split('/').at(-1) },
    body: { type: 'voice', file: { mime: 'audio/mp4', ...getDigest(original) } },
  });
  return async () => {
    await fetch(uploadUrl, { method: 'PUT', body: original });
    await device.synchronize();
    const { id: mediaId, memoryId } = [...device.getView(storyId).tables.mediaFile.values()].find(
      ({ mime, status }) => mime === 'audio/mp4' && status !== 'ready',
    );
    await server.runJob('convert_audio', { storyId, memoryId, mediaId });
    return mediaId;
  };
}
