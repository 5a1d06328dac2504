import type { ChangeNotification } from '@storytelling/domain';
import pg from 'pg';
import type { ServerServices } from '../../services';

/** The payloads of the SQL function `publish_event`. */
export type DatabaseEvent =
  | ({ type: 'change' } & ChangeNotification)
  | { type: 'membership'; userId: string; storyId: string; isMember: boolean }
  | { type: 'account'; userId: string }
  | { type: 'revocation'; userId: string; sessionId: string };

interface EventHandlers {
  onEvent: (event: DatabaseEvent) => void;
  /** Events may have been missed. */
  onDisconnect: () => void;
}

/** Holds one LISTEN connection, which the next `connect` reopens after a failure. */
export function createEventListener(
  { database, logger }: ServerServices,
  { onEvent, onDisconnect }: EventHandlers,
) {
  let current: { client: pg.Client; ready: Promise<unknown> } | null = null;

  function openConnection() {
    const client = new pg.Client(database.pool.options);
    const handleFailure = (error: unknown) => {
      if (current?.client !== client) return;
      logger.warn({ err: error }, 'LISTEN connection failed');
      current = null;
      void client.end();
      onDisconnect();
    };
    client.on('error', handleFailure);
    client.on('notification', ({ payload = '' }) => onEvent(JSON.parse(payload) as DatabaseEvent));
    const ready = client.connect().then(() => client.query('LISTEN realtime_events'));
    ready.catch(handleFailure);
    return { client, ready };
  }

  return {
    async connect(): Promise<void> {
      current ??= openConnection();
      await current.ready;
    },
    async close(): Promise<void> {
      const client = current?.client;
      current = null;
      await client?.end();
    },
  };
}
