import { SECOND_MS } from '@storytelling/domain';
import { expect } from 'vitest';
import { PUSH_ROUTE } from '../test-network';
import { environmentSteps } from './environment-steps';
import {
  expectConvergence,
  expectNoLostFile,
  expectNoLostText,
  expectSingleApplication,
} from './invariants';
import { createSimulatedDevice } from './simulated-device';
import { DEVICE_COUNT } from './steps';
import { userSteps } from './user-steps';

const stepHandlers = { ...userSteps, ...environmentSteps };

/** Records what the users saved and what the server answered, apart from any client's state. */
function createLedger() {
  /** By mutation id: its fields, and each of its results from the first 200 on. */
  const acceptedMutations = new Map();

  async function recordResponse(route, init, response) {
    expect(response.status, route).toBeLessThan(500);
    if (!PUSH_ROUTE.test(route) || !response.ok) return;
    const { mutations } = JSON.parse(init.body);
    for (const [index, result] of (await response.json()).results.entries()) {
      if (result.status === 200 && !acceptedMutations.has(result.id)) {
        acceptedMutations.set(result.id, { fields: mutations[index].fields, results: [] });
      }
      acceptedMutations.get(result.id)?.results.push(result);
    }
  }

  return {
    textCount: 0,
    texts: [],
    files: [],
    deletedIds: new Set(),
    acceptedMutations,
    recordResponse,
  };
}

/** Ends every fault but the role changes, and lets the devices finish their work. */
async function endFaults(simulation) {
  for (const device of simulation.devices) {
    device.scheduleCrash(Infinity);
    await environmentSteps.renewSession(simulation, device);
    await environmentSteps.purchaseAccess(simulation, device);
  }
  // The first round pushes everything, and the second pulls what the other devices pushed.
  for (const device of [...simulation.devices, ...simulation.devices]) {
    await device.deliverAll();
    await device.startSynchronization();
    await device.deliverAll();
  }
}

/** Runs `steps` on three devices in a new story, and checks the invariants. Resolves to the ledger. */
export async function runSimulation(server, steps) {
  // The clock moves only between steps, so that conflicts have the same winner in a replay.
  let nowMs = Date.now();
  server.clock.now = () => nowMs;
  await server.database.db.deleteFrom('rateLimit').execute();
  const owner = await server.createUser();
  const storyId = await owner.createStory();
  const ledger = createLedger();
  const devices = [];
  const simulation = { server, owner, storyId, ledger, devices };
  try {
    while (devices.length < DEVICE_COUNT) {
      const user = await server.createMember(owner, storyId, 'editor');
      devices.push(
        await createSimulatedDevice(server, { user, storyId, onResponse: ledger.recordResponse }),
      );
    }
    for (const step of steps) {
      nowMs += SECOND_MS;
      const device = devices[step.deviceIndex];
      if (step.type in userSteps && !device.hasStory()) continue;
      await stepHandlers[step.type](simulation, device, step);
      await device.waitUntilIdle();
    }
    await endFaults(simulation);
    await expectSingleApplication(simulation);
    await expectConvergence(simulation);

    // The remaining checks see only what the devices stored.
    for (const device of devices) {
      await device.restart();
      await device.deliverAll();
    }
    await expectConvergence(simulation);
    await expectNoLostText(simulation);
    await expectNoLostFile(simulation);
    return ledger;
  } finally {
    for (const { testClient } of devices) await testClient.dispose();
  }
}
