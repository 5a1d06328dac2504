import type { Feature } from '../../feature';
import { backupCommands } from './commands';

export const backupFeature: Feature = { commands: backupCommands };
