import { createProblemResponse, UPLOAD_ROUTE } from './test-network';

export const failRequest = () => createProblemResponse('internal_error');

/** Adds a photo whose row is on the server and whose first upload attempt has failed. */
export async function addQueuedUpload(fixture, handleUpload = failRequest) {
  const endFault = fixture.network.intercept(UPLOAD_ROUTE, handleUpload);
  const { memoryId, mediaIds, files } = await fixture.saveFiles({ title: 'Caption' });
  await fixture.network.waitUntilIdle();
  const countUploads = () => fixture.network.listRequests(UPLOAD_ROUTE).length;
  return { ...fixture, endFault, countUploads, memoryId, mediaId: mediaIds[0], files };
}
