import type { Feature } from '../../feature';
import { registerInviteRoutes } from './invite-routes';
import { registerMemberRoutes } from './member-routes';
import { transferOwnershipCommand } from './ownership';

export { setStoryOwner } from './ownership';

export const membersFeature: Feature = {
  commands: [transferOwnershipCommand],
  registerRoutes(api, services) {
    registerInviteRoutes(api, services);
    registerMemberRoutes(api, services);
  },
};
