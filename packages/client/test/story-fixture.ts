import { membersApi, type AssignableRole } from '@storytelling/domain';
import { startTestServer, type TestServerOptions } from '@storytelling/server/test';
import { afterAll, expect, onTestFinished } from 'vitest';
import { createTestClient, type TestClientOptions } from './test-client';
import { buildCreate, buildFileMemory } from './test-content';

/** Starts a server for one Vitest file, from its top level. */
export async function startFixtureServer(serverOptions?: TestServerOptions) {
  const server = await startTestServer(serverOptions);
  afterAll(server.stop);

  /** Creates a device that must report no unexpected error during the test. */
  async function createDevice(options?: TestClientOptions) {
    const device = await createTestClient(server, options);
    onTestFinished(async () => {
      server.clock.offsetMs = 0;
      await device.dispose();
      expect(device.reportedErrors).toEqual([]);
    });
    return device;
  }

  /** Creates a story whose `owner` acts through the API, and an editor, `user`, who has it open. */
  async function createStoryFixture(options?: TestClientOptions) {
    const owner = await server.createUser();
    const storyId = await owner.createStory();
    const user = await server.createMember(owner, storyId, 'editor');
    const device = await createDevice({ user, ...options });
    await device.openStory(storyId);
    device.network.clearRequests();
    const params = { storyId, userId: user.id };
    const commit = (...mutations) => device.account.commit(storyId, { mutations });

    return {
      owner,
      user,
      storyId,
      device,
      network: device.network,
      commit,
      getView: () => device.getView(storyId),
      getStatus: () => device.account.syncStatus.getState(),
      listUnsavedItems: () => device.account.unsavedItems.getState(),
      pullRow: (id: string) => owner.pullRow(storyId, id),
      setRole: (role: AssignableRole) =>
        owner.call(membersApi.setMemberRole, { params, body: { role } }),
      removeMember: () => owner.call(membersApi.removeMember, { params }),
      async saveText(body: string, fields = {}) {
        const mutation = buildCreate('memory', { type: 'written', body, ...fields });
        await commit(mutation);
        return mutation.entityId;
      },
      async saveFiles(memoryOptions?: Parameters<typeof buildFileMemory>[1]) {
        const memory = await buildFileMemory(device.account, memoryOptions);
        await device.account.commit(storyId, memory.commit);
        return memory;
      },
      /** Waits until the server's row of `mediaId` has `status`, then synchronizes the device. */
      async waitForMediaStatus(mediaId: string, status: string) {
        await expect
          .poll(() => owner.pullRow(storyId, mediaId), { timeout: 30_000 })
          .toMatchObject({ status });
        await device.synchronize();
      },
    };
  }

  return { server, createDevice, createStoryFixture };
}
