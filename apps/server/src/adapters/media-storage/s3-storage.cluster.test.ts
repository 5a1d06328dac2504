import { expect, test } from 'vitest';
import { listStoredKeys } from '../../../test';
import { testStorageContract } from '../../../test/storage-contract';
import { createBucketForFile } from '../../../test/test-bucket';

const { storage, client, settings } = await createBucketForFile();
const countIncompleteWrites = async () =>
  (await client.listMultipartUploads({ Bucket: settings.S3_BUCKET })).Uploads?.length ?? 0;

testStorageContract(storage, countIncompleteWrites);

test('an interrupted multipart upload is purged', async () => {
  const location = { Bucket: settings.S3_BUCKET, Key: 'interrupted' };
  const { UploadId } = await client.createMultipartUpload(location);
  await client.uploadPart({ ...location, UploadId, PartNumber: 1, Body: 'pho' });
  await storage.purgeIncompleteWrites(Date.now() + 60_000);
  expect(await countIncompleteWrites()).toBe(0);
});

test('listing and deletion continue past the first 1,000 keys', async () => {
  const keys = Array.from({ length: 1_050 }, (_key, index) => `many/${index}`).sort();
  for (let start = 0; start < keys.length; start += 50) {
    await Promise.all(
      keys.slice(start, start + 50).map((key) => storage.putObject(key, Buffer.from('1'))),
    );
  }
  expect(await listStoredKeys(storage, 'many/')).toEqual(keys);
  await storage.deleteObjects('many/');
  expect(await listStoredKeys(storage, 'many/')).toEqual([]);
});
