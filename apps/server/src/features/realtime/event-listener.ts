import { SECOND_MS, type ChangeNotification } from '@storytelling/domain';
import pg from 'pg';
import type { ServerServices } from '../../services';

const QUERY_TIMEOUT_MS = 15 * SECOND_MS;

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

interface ListenConnection {
  client: pg.Client;
  ready: Promise<unknown>;
  handleFailure: (error: unknown) => void;
}

/** Holds one LISTEN connection, which the next `connect` reopens after a failure. */
export function createEventListener(
  { database, logger }: ServerServices,
  { onEvent, onDisconnect }: EventHandlers,
) {
  let current: ListenConnection | null = null;

  function openConnection(): ListenConnection {
    const client = new pg.Client({ ...database.pool.options, query_timeout: QUERY_TIMEOUT_MS });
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
    return { client, ready, handleFailure };
  }

  return {
    async connect(): Promise<void> {
      current ??= openConnection();
      await current.ready;
    },
    /** A connection that a failover or a firewall dropped reports no error until it is used. */
    checkConnection(): void {
      if (!current) return;
      const { client, ready, handleFailure } = current;
      ready.then(() => client.query('SELECT')).catch(handleFailure);
    },
    async close(): Promise<void> {
      const client = current?.client;
      current = null;
      await client?.end();
    },
  };
}
