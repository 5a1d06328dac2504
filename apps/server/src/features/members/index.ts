import type { Feature } from '../../feature';
import { registerInviteRoutes } from './invite-routes';
import { registerMemberRoutes } from './member-routes';

export const membersFeature: Feature = {
  registerRoutes(api, services) {
    registerInviteRoutes(api, services);
    registerMemberRoutes(api, services);
  },
};
