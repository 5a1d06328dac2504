import { membersApi, toTimestamp, type Actor } from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import { defineStatement, type Statement } from '../../database';
import { ProblemError, registerEndpoint } from '../../http';
import type { ServerServices } from '../../services';

interface Outcome {
  isApplied: boolean;
}

// Each function checks the caller's role under the story's lock.
const setRoleStatement = defineStatement<Outcome>(
  'SELECT set_member_role($1, $2, $3) AS "isApplied"',
);
const removeStatement = defineStatement<Outcome>('SELECT remove_member($1, $2, $3) AS "isApplied"');
const transferStatement = defineStatement<Outcome>(
  'SELECT transfer_ownership($1, $2) AS "isApplied"',
);

const createNotMemberError = () =>
  new ProblemError('not_found', 'userId is not a member of this story');

export function registerMemberRoutes(
  api: FastifyInstance,
  { clock, database }: ServerServices,
): void {
  async function changeMembership(
    { userId }: Actor,
    statement: Statement<Outcome>,
    values: string[],
  ): Promise<boolean> {
    return (await database.runAsUser(userId, ({ executeOne }) => executeOne(statement, values)))
      .isApplied;
  }

  registerEndpoint(api, membersApi.setMemberRole, async ({ actor, params, body }) => {
    if (
      !(await changeMembership(actor, setRoleStatement, [params.storyId, params.userId, body.role]))
    )
      throw createNotMemberError();
  });

  registerEndpoint(api, membersApi.removeMember, async ({ actor, params }) => {
    const values = [params.storyId, params.userId, toTimestamp(clock.now())];
    if (!(await changeMembership(actor, removeStatement, values))) throw createNotMemberError();
  });

  registerEndpoint(api, membersApi.transferOwnership, async ({ actor, params, body }) => {
    if (!(await changeMembership(actor, transferStatement, [params.storyId, body.userId]))) {
      throw new ProblemError('invalid', 'userId is not an editor of this story');
    }
  });
}
