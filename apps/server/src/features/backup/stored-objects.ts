import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { MEDIA_VARIANTS } from '@storytelling/domain';
import { ObjectNotFoundError, type MediaStorage } from '../../adapters/media-storage';
import type { Connection } from '../../database';
import { getUploadKey, getVariantKey, hasVariant, type StoredMediaFile } from '../media';

const ROWS_PER_QUERY = 1_000;
const OBJECT_CONCURRENCY = 8;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Only an upload has a recorded checksum. */
interface ExpectedObject {
  key: string;
  sha256?: string;
  file: StoredMediaFile & { status: string; isUploadLost: boolean };
}

/** Lists the objects that the database's rows say exist. */
export async function* listExpectedObjects({ db }: Connection): AsyncGenerator<ExpectedObject> {
  for (
    let last: { storyId: string; id: string } | undefined = { storyId: NIL_UUID, id: NIL_UUID };
    last;
  ) {
    const { storyId, id }: NonNullable<typeof last> = last;
    const files = await db
      .selectFrom('mediaFile')
      // The database can be of an earlier version, which lacks some columns.
      .selectAll()
      .where((expression) =>
        expression(expression.refTuple('storyId', 'id'), '>', expression.tuple(storyId, id)),
      )
      .where('status', 'in', ['uploaded', 'ready'])
      .orderBy('storyId')
      .orderBy('id')
      .limit(ROWS_PER_QUERY)
      .execute();
    for (const file of files) {
      if (!file.isUploadLost) yield { key: getUploadKey(file), sha256: file.sha256, file };
      const variants = MEDIA_VARIANTS.filter(
        (variant) => file.status === 'ready' && hasVariant(file.mime, variant),
      );
      yield* variants.map((variant) => ({ key: getVariantKey(file, variant), file }));
    }
    last = files.at(-1);
  }
}

class ChecksumError extends Error {}

async function* verifyChecksum(
  content: AsyncIterable<Uint8Array>,
  { key, sha256 }: ExpectedObject,
) {
  const hash = createHash('sha256');
  for await (const chunk of content) {
    hash.update(chunk);
    yield chunk;
  }
  if (sha256 !== undefined && hash.digest('hex') !== sha256)
    throw new ChecksumError(`${key} differs from its sha256`);
}

/** Reads each object from `source`, checks it, and writes it to `target` if one is given. */
export async function transferObjects(
  objects: AsyncIterable<ExpectedObject> | ExpectedObject[],
  source: MediaStorage,
  target?: MediaStorage,
) {
  let intactCount = 0;
  const lostObjects: (ExpectedObject & { problem: 'missing' | 'damaged' })[] = [];
  async function transferObject(object: ExpectedObject): Promise<void> {
    try {
      const content = verifyChecksum(await source.getObject(object.key), object);
      await (target
        ? target.putObject(object.key, content)
        : Readable.from(content).forEach(() => undefined));
      intactCount++;
    } catch (error) {
      if (error instanceof ObjectNotFoundError) lostObjects.push({ ...object, problem: 'missing' });
      else if (error instanceof ChecksumError) lostObjects.push({ ...object, problem: 'damaged' });
      else throw error;
    }
  }
  await Readable.from(objects).forEach(transferObject, { concurrency: OBJECT_CONCURRENCY });
  return { intactCount, lostObjects };
}
