import {
  API_PREFIX,
  REALTIME_PATH,
  SECOND_MS,
  type ChangeNotification,
  type RealtimeControlMessage,
} from '@storytelling/domain';
import { API_TIMEOUT_MS } from '../api';
import type { AccountContext } from '../replica';
import { createBackoffTimer } from '../tasks';

/** The server sends a heartbeat every 30 s. */
const HEARTBEAT_TIMEOUT_MS = 40 * SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;

interface RealtimeHandlers {
  onChange: (notification: ChangeNotification) => void;
  /** The account has changed, or notifications may have been missed. */
  onInvalidate: () => void;
}

export function createRealtime(
  { services, scope, connection }: AccountContext,
  { onChange, onInvalidate }: RealtimeHandlers,
) {
  const url = services.serverUrl.replace(/^http/, 'ws') + API_PREFIX + REALTIME_PATH;
  const reconnectTimer = createBackoffTimer(scope, MAX_RECONNECT_DELAY_MS, connect);
  let activeSocket: WebSocket | null = null;
  let cancelTimeout: (() => void) | undefined;

  function disconnect(): void {
    const socket = activeSocket;
    activeSocket = null;
    cancelTimeout?.();
    socket?.close();
  }

  // The sync that follows detects a lost network or session, and polls where a proxy blocks sockets.
  function handleDisconnection(): void {
    disconnect();
    reconnectTimer.start();
    if (connection.state.getState().isOnline) onInvalidate();
  }

  function restartTimeout(timeoutMs: number): void {
    cancelTimeout?.();
    cancelTimeout = scope.schedule(handleDisconnection, timeoutMs);
  }

  function handleMessage(message: ChangeNotification | RealtimeControlMessage): void {
    restartTimeout(HEARTBEAT_TIMEOUT_MS);
    if ('storyId' in message) return onChange(message);
    if (message.type === 'ready') reconnectTimer.reset();
    if (message.type !== 'heartbeat') onInvalidate();
  }

  async function sendHandshake(socket: WebSocket): Promise<void> {
    const token = await connection.readToken().catch(() => null);
    if (socket !== activeSocket) return;
    if (token === null) handleDisconnection();
    else socket.send(JSON.stringify({ token, hasControlMessages: true }));
  }

  function connect(): void {
    const { isOnline, isExpired } = connection.state.getState();
    if (activeSocket || !isOnline || isExpired || scope.isClosed()) return;
    const socket = services.createWebSocket(url);
    activeSocket = socket;
    restartTimeout(API_TIMEOUT_MS);
    socket.onopen = () => scope.runInBackground(sendHandshake(socket));
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      if (socket === activeSocket) handleMessage(JSON.parse(data) as ChangeNotification);
    };
    socket.onclose = socket.onerror = () => {
      if (socket === activeSocket) handleDisconnection();
    };
  }

  return { connect, disconnect };
}
