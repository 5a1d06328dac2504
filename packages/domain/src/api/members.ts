import { z } from 'zod';
import { ASSIGNABLE_ROLES, ROLES } from '../entities';
import { idSchema, timestampSchema } from '../scalars';
import { defineEndpoint, storyParamsSchema } from './endpoint';

const roleBodySchema = z.object({ role: z.enum(ASSIGNABLE_ROLES) });
const memberParamsSchema = storyParamsSchema.extend({ userId: idSchema });
const inviteSchema = roleBodySchema.extend({
  id: idSchema,
  code: z.string(),
  url: z.string(),
  expiresAt: timestampSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

export const membersApi = {
  createInvite: defineEndpoint({
    method: 'POST',
    path: '/stories/:storyId/invites',
    summary: 'Create a single-use invite',
    access: 'member',
    params: storyParamsSchema,
    body: roleBodySchema,
    response: inviteSchema,
  }),
  listInvites: defineEndpoint({
    method: 'GET',
    path: '/stories/:storyId/invites',
    summary: 'List the invites that can still be used',
    access: 'member',
    params: storyParamsSchema,
    response: z.object({ invites: z.array(inviteSchema) }),
  }),
  revokeInvite: defineEndpoint({
    method: 'DELETE',
    path: '/stories/:storyId/invites/:inviteId',
    summary: 'Revoke an invite',
    access: 'member',
    params: storyParamsSchema.extend({ inviteId: idSchema }),
  }),
  acceptInvite: defineEndpoint({
    method: 'POST',
    path: '/invites/accept',
    summary: 'Join a story with an invite code or link',
    access: 'session',
    body: z.object({ code: z.string().max(2_000) }),
    response: z.object({ storyId: idSchema, role: z.enum(ROLES) }),
  }),
  setMemberRole: defineEndpoint({
    method: 'PATCH',
    path: '/stories/:storyId/members/:userId',
    summary: "Change a member's role",
    access: 'member',
    params: memberParamsSchema,
    body: roleBodySchema,
  }),
  removeMember: defineEndpoint({
    method: 'DELETE',
    path: '/stories/:storyId/members/:userId',
    summary: "Remove a member, or leave the story with the caller's own id",
    access: 'member',
    params: memberParamsSchema,
  }),
  transferOwnership: defineEndpoint({
    method: 'PUT',
    path: '/stories/:storyId/owner',
    summary: 'Transfer the story to an editor',
    access: 'member',
    params: storyParamsSchema,
    body: z.object({ userId: idSchema }),
  }),
};
