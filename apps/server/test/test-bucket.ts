import { randomUUID } from 'node:crypto';
import { S3 } from '@aws-sdk/client-s3';
import { afterAll } from 'vitest';
import { createMediaStorage } from '../src/adapters/media-storage';

/** Creates a bucket at S3_ENDPOINT for one Vitest file, and deletes it after the last test. */
export async function createBucketForFile() {
  const {
    S3_ENDPOINT,
    S3_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY,
    S3_REGION = 'us-east-1',
  } = process.env;
  const S3_BUCKET = `storytelling-test-${randomUUID()}`;
  const settings = { S3_BUCKET, S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY };
  const storage = createMediaStorage(settings);
  const client = new S3({
    endpoint: S3_ENDPOINT,
    region: S3_REGION,
    forcePathStyle: true,
    credentials: { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY },
  });
  await client.createBucket({ Bucket: S3_BUCKET });
  afterAll(async () => {
    await storage.deleteObjects('');
    await client.deleteBucket({ Bucket: S3_BUCKET });
  });
  return { settings, storage, client };
}
