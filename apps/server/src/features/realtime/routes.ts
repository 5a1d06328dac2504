import type { WebSocket } from '@fastify/websocket';
import {
  MAX_WEBSOCKETS_PER_USER,
  REALTIME_PATH,
  REALTIME_UNAUTHENTICATED_CLOSE_CODE,
  realtimeHandshakeSchema,
  SECOND_MS,
} from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import { defineStatement } from '../../database';
import type { ServerServices } from '../../services';
import { findSession } from '../auth';
import { createEventListener } from './event-listener';
import { createSubscriptions, sendControlMessage, type Subscriber } from './subscriptions';

const HANDSHAKE_TIMEOUT_MS = 10 * SECOND_MS;
const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
const TRY_AGAIN_CLOSE_CODE = 1013;
const MAX_BUFFERED_BYTES = 256 * 1024;

// Yields no row for a session that was revoked before its subscriber could hear of it.
const selectStoryIdsStatement = defineStatement<{ storyIds: string[] }>(`
  SELECT ARRAY(
    SELECT story_id FROM membership WHERE user_id = session.user_id AND removed_at IS NULL
  ) AS "storyIds"
  FROM session WHERE id = $1
`);

function parseHandshake(message: Buffer) {
  try {
    return realtimeHandshakeSchema.parse(JSON.parse(message.toString()));
  } catch {
    return null;
  }
}

export function registerRealtimeRoutes(api: FastifyInstance, services: ServerServices): void {
  const { listSubscribers, countSubscribers, addSubscriber, addInitialStories, dispatchEvent } =
    createSubscriptions();
  const listener = createEventListener(services, {
    onEvent: dispatchEvent,
    // A missed event could be a removal, so every device reconnects and pulls.
    onDisconnect: () =>
      api.websocketServer.clients.forEach((socket) => socket.close(TRY_AGAIN_CLOSE_CODE)),
  });
  const socketsAwaitingPong = new WeakSet<WebSocket>();

  async function subscribeSocket(socket: WebSocket, message: Buffer): Promise<void> {
    const handshake = parseHandshake(message);
    const session = handshake && (await findSession(services, handshake.token));
    if (!session) return socket.close(REALTIME_UNAUTHENTICATED_CLOSE_CODE);
    const isOpen = () => socket.readyState === socket.OPEN;
    if (isOpen()) await listener.connect();
    if (!isOpen()) return;
    if (countSubscribers(session.user.id) >= MAX_WEBSOCKETS_PER_USER) {
      const reason = `Limit exceeded: MAX_WEBSOCKETS_PER_USER (${MAX_WEBSOCKETS_PER_USER})`;
      return socket.close(TRY_AGAIN_CLOSE_CODE, reason);
    }
    const subscriber: Subscriber = {
      socket,
      session,
      hasControlMessages: handshake.hasControlMessages,
      memberships: new Map(),
    };
    addSubscriber(subscriber);
    const [row] = await services.database.execute(selectStoryIdsStatement, [session.id]);
    if (!row) return socket.close(REALTIME_UNAUTHENTICATED_CLOSE_CODE);
    if (!isOpen()) return;
    addInitialStories(subscriber, row.storyIds);
    sendControlMessage(subscriber, 'ready');
  }

  function sendHeartbeat(subscriber: Subscriber): void {
    const { socket, session } = subscriber;
    if (socketsAwaitingPong.has(socket)) return socket.terminate();
    if (services.clock.now() >= session.expiresAtMs)
      return socket.close(REALTIME_UNAUTHENTICATED_CLOSE_CODE);
    socketsAwaitingPong.add(socket);
    socket.ping();
    sendControlMessage(subscriber, 'heartbeat');
  }

  const heartbeatTimer = setInterval(() => {
    listener.checkConnection();
    listSubscribers().forEach(sendHeartbeat);
  }, HEARTBEAT_INTERVAL_MS).unref();
  api.addHook('onClose', async () => {
    clearInterval(heartbeatTimer);
    await listener.close();
  });

  const schema = {
    summary: 'Open a WebSocket of change notifications. Its first message is {token}.',
  };
  api.get(
    REALTIME_PATH,
    { websocket: true, config: { access: 'public' }, schema },
    (socket, request) => {
      const handshakeTimer = setTimeout(
        () => socket.close(TRY_AGAIN_CLOSE_CODE),
        HANDSHAKE_TIMEOUT_MS,
      );
      socket.once('close', () => clearTimeout(handshakeTimer));
      socket.on('pong', () => socketsAwaitingPong.delete(socket));
      // A peer that sends control frames without reading would pass every heartbeat.
      for (const frameType of ['ping', 'pong']) {
        socket.on(
          frameType,
          () => socket.bufferedAmount > MAX_BUFFERED_BYTES && socket.terminate(),
        );
      }
      socket.once('message', (message: Buffer) => {
        clearTimeout(handshakeTimer);
        subscribeSocket(socket, message).catch((error: unknown) => {
          request.log.error({ err: error }, 'WebSocket subscription failed');
          socket.close(TRY_AGAIN_CLOSE_CODE);
        });
      });
    },
  );
}
