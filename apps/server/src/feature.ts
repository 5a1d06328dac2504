import type { FastifyInstance } from 'fastify';
import type { Dataset } from './datasets';
import type { Job } from './jobs';
import type { ServerServices } from './services';

export interface AdminCommand {
  name: string;
  /** The arguments and one sentence, for the command list. */
  usage: string;
  /** Resolves to the text to print. Rejects with `OperatorError` for a wrong use. */
  run: (services: ServerServices, commandArguments: string[]) => Promise<string>;
}

export interface Feature {
  /** Adds routes under API_PREFIX. They require a session unless their endpoint says otherwise. */
  registerRoutes?: (api: FastifyInstance, services: ServerServices) => void | Promise<void>;
  /** Adds public routes outside API_PREFIX. */
  registerPages?: (app: FastifyInstance, services: ServerServices) => void | Promise<void>;
  /** The API starts listening only once these are installed. */
  datasets?: readonly Dataset[];
  jobs?: readonly Job[];
  commands?: readonly AdminCommand[];
}
