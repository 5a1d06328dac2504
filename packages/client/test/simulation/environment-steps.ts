import { membersApi } from '@storytelling/domain';
import { revokeSessions, setWriteAccess } from '../test-content';
import { userSteps } from './user-steps';

/** Resolves once `delivery` has ended, or `lockWaiterCount` transactions are waiting for a lock. */
async function waitUntilBlocked({ pool }, delivery, lockWaiterCount) {
  let isDelivered = false;
  const markDelivered = () => (isDelivered = true);
  delivery.then(markDelivered, markDelivered);
  while (!isDelivered) {
    const { rowCount } = await pool.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    if (rowCount >= lockWaiterCount) return true;
  }
  return false;
}

/**
 * Suspends the first device's write inside its transaction, while a second device writes and a third
 * pulls. Unless sequences commit in order, the third cursor passes the suspended row.
 */
async function overlapWrites(simulation, firstWriter) {
  const { database } = simulation.server;
  const [secondWriter, reader] = simulation.devices.filter((device) => device !== firstWriter);
  await reader.deliverAll();
  for (const writer of [firstWriter, secondWriter]) {
    await writer.deliverAll();
    if (writer.hasStory()) await userSteps.createMemory(simulation, writer);
    await writer.waitUntilIdle();
  }
  const deliveries = [];
  await database.runAsSystem(async ({ db }) => {
    // The foreign key check of author_id, which follows the insert, waits for this lock.
    await db
      .selectFrom('appUser')
      .select('id')
      .where('id', '=', firstWriter.user.id)
      .forUpdate()
      .execute();
    let blockedCount = 0;
    for (const writer of [firstWriter, secondWriter]) {
      deliveries.push(writer.deliverRequest());
      if (await waitUntilBlocked(database, deliveries.at(-1), blockedCount + 1)) blockedCount += 1;
    }
    await reader.startSynchronization();
    await reader.deliverAll(/^GET /);
  });
  await Promise.all(deliveries);
}

export const environmentSteps = {
  overlapWrites,
  injectFault: (_simulation, device, { index, fault }) => device.deliverRequest(index, fault),
  deliverLateRequest: (_simulation, device, { index }) => device.deliverLateRequest(index),
  synchronize: (_simulation, device) => device.startSynchronization(),
  advanceTime: (_simulation, device, { durationMs }) => device.testClient.advanceTime(durationMs),
  restart: (_simulation, device) => device.restart(),
  scheduleCrash: (_simulation, device, { statementCount }) => device.scheduleCrash(statementCount),
  skewClock: (_simulation, device, { offsetMs }) => device.setClockOffset(offsetMs),
  endTrial: ({ server }, device) => setWriteAccess(server, device.user.id, false),
  purchaseAccess: ({ server }, device) => setWriteAccess(server, device.user.id, true),

  async deliverRequests(_simulation, device, { index, count }) {
    for (let deliveredCount = 0; deliveredCount < count; deliveredCount += 1)
      await device.deliverRequest(index);
  },

  /** A `role` of null removes the member. */
  async changeRole({ owner, storyId }, device, { role }) {
    const params = { storyId, userId: device.user.id };
    if (device.isMember && role)
      await owner.call(membersApi.setMemberRole, { params, body: { role } });
    else if (device.isMember) await owner.call(membersApi.removeMember, { params });
    else if (role && device.hasSession) await owner.addMember(storyId, device.user, role);
    else return;
    device.isMember = role !== null;
  },

  async expireSession({ server }, device) {
    await revokeSessions(server, device.user.id);
    device.hasSession = false;
  },

  async renewSession({ server }, device) {
    if (device.hasSession) return;
    device.scheduleCrash(Infinity);
    device.user = await server.createUser(device.user.displayName, device.user.email);
    await device.testClient.signInAs(device.user);
    device.hasSession = true;
  },
};
