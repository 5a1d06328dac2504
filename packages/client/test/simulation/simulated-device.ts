import { observeStatements } from '../observed-driver';
import { createTestClient } from '../test-client';
import { createProblemResponse, dropRequest } from '../test-network';

export class CrashError extends Error {}

/** A real client whose requests wait until a step delivers them, so that a seed replays. */
export async function createSimulatedDevice(server, { user, storyId, onResponse }) {
  let statementsUntilCrash = Infinity;
  let clockOffsetMs = 0;
  const testClient = await createTestClient(server, {
    user,
    overrideServices: ({ databaseDriver }) => ({
      clock: { now: () => server.clock.now() + clockOffsetMs },
      // After the crash no statement runs, not even ROLLBACK, until the database is reopened.
      databaseDriver: observeStatements(databaseDriver, () => {
        if (--statementsUntilCrash < 0) throw new CrashError();
      }),
    }),
  });
  const { network } = testClient;
  await testClient.openStory(storyId);

  /** Requests that the client is waiting for. */
  const pendingRequests = [];
  /** Requests that can still reach the server although no client is waiting for them. */
  const lateRequests = [];

  network.intercept(/./, ({ route, init, forward }) => {
    const send = async () => {
      const response = await forward();
      await onResponse(route, init, response.clone());
      return response;
    };
    const response = new Promise((resolve) => {
      const request = { route, send, resolve };
      pendingRequests.push(request);
      init.signal.addEventListener('abort', () => {
        const index = pendingRequests.indexOf(request);
        if (index >= 0) lateRequests.push(...pendingRequests.splice(index, 1));
      });
    });
    return { response };
  });

  const deliveries = {
    none: async ({ send, resolve }) => resolve(await send()),
    dropRequest: ({ resolve }) => resolve(dropRequest()),
    serverError: ({ resolve }) => resolve(createProblemResponse('internal_error')),
    loseResponse: ({ send, resolve }) => send().then(() => resolve(dropRequest())),
    duplicate: ({ send, resolve }) => send().then(send).then(resolve),
    async duplicateLater(request) {
      lateRequests.push(request);
      await deliveries.none(request);
    },
    async delayResponse(request) {
      const response = await request.send();
      pendingRequests.push(Object.assign(request, { send: async () => response }));
    },
  };

  async function restart() {
    await testClient.client.close();
    statementsUntilCrash = Infinity;
    device.undoableDeletion = null;
    await testClient.restart();
    await testClient.openStory(storyId);
  }

  /** Lets the client run until it waits for the network, and restarts it if it has crashed. */
  async function waitUntilIdle() {
    await network.waitUntilIdle();
    if (statementsUntilCrash < 0) await restart();
  }

  async function deliverRequest(index = 0, fault = 'none') {
    if (pendingRequests.length === 0) return;
    const [request] = pendingRequests.splice(index % pendingRequests.length, 1);
    await deliveries[fault](request);
    await waitUntilIdle();
  }

  const device = {
    testClient,
    user,
    isMember: true,
    hasSession: true,
    undoableDeletion: null,
    hasStory: () => testClient.account.getStoryStore(storyId).getState().status === 'ready',
    getView: () => testClient.getView(storyId),
    restart,
    waitUntilIdle,
    deliverRequest,
    setClockOffset: (offsetMs) => (clockOffsetMs = offsetMs),
    scheduleCrash: (statementCount) => (statementsUntilCrash = statementCount),
    deliverLateRequest: (index) => lateRequests.splice(index % lateRequests.length, 1)[0]?.send(),
    /** Delivers the requests that match `pattern`, and those that they lead to. */
    async deliverAll(pattern = /./) {
      const findIndex = () => pendingRequests.findIndex(({ route }) => pattern.test(route));
      for (let requestCount = 0; findIndex() >= 0; requestCount += 1) {
        if (requestCount === 200) throw new Error('The client is not idle after 200 requests');
        await deliverRequest(findIndex());
      }
    },
    async startSynchronization() {
      void testClient.account.synchronize();
      await waitUntilIdle();
    },
  };
  return device;
}
