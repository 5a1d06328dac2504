import { createHash, randomUUID } from 'node:crypto';
import {
  mediaApi,
  syncApi,
  type CreateFields,
  type Mutation,
  type WritableEntityName,
} from '@storytelling/domain';
import type { ApiCaller } from '../api-caller';

/** Writes to one story through the API, as the user of `caller`. */
export function createStoryWriter({ call }: Pick<ApiCaller, 'call'>, storyId: string) {
  const params = { storyId };

  async function pushMutation(input: Omit<Mutation, 'id' | 'updatedAt'>): Promise<string> {
    const mutation = { ...input, id: randomUUID(), updatedAt: new Date().toISOString() };
    const [result] = (
      await call(syncApi.pushMutations, { params, body: { mutations: [mutation] } })
    ).results;
    if (result?.status !== 200)
      throw new Error(
        `${input.operation} of ${input.entity} answered ${result?.status}: ${result?.detail}`,
      );
    return input.entityId;
  }

  function createRow<E extends WritableEntityName>(
    entity: E,
    fields: CreateFields<E>,
  ): Promise<string> {
    const entityId = entity === 'story' ? storyId : randomUUID();
    return pushMutation({ entity, entityId, operation: 'create', fields });
  }

  async function uploadFile(
    content: Buffer,
    fields: Omit<CreateFields<'mediaFile'>, 'bytes' | 'sha256'>,
  ): Promise<string> {
    const sha256 = createHash('sha256').update(content).digest('hex');
    const mediaId = await createRow('mediaFile', { ...fields, bytes: content.length, sha256 });
    const { urls } = await call(mediaApi.createUploadUrls, {
      params,
      body: { mediaIds: [mediaId] },
    });
    const { status } = await fetch(urls[mediaId] ?? '', {
      method: 'PUT',
      body: new Uint8Array(content),
    });
    if (status !== 204) throw new Error(`Upload of mediaId ${mediaId} answered ${status}`);
    return mediaId;
  }

  return { pushMutation, createRow, uploadFile };
}
