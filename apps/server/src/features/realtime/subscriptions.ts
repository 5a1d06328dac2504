import {
  REALTIME_UNAUTHENTICATED_CLOSE_CODE,
  type RealtimeControlMessage,
} from '@storytelling/domain';
import type { WebSocket } from '@fastify/websocket';
import type { Session } from '../../http';
import type { DatabaseEvent } from './event-listener';

export interface Subscriber {
  socket: WebSocket;
  session: Session;
  hasControlMessages: boolean;
  /** By story id. False records a removal, which a slower initial query must not undo. */
  memberships: Map<string, boolean>;
}

export function sendControlMessage(
  { socket, hasControlMessages }: Subscriber,
  type: RealtimeControlMessage['type'],
): void {
  if (hasControlMessages) socket.send(JSON.stringify({ type }));
}

function updateIndex(
  index: Map<string, Set<Subscriber>>,
  key: string,
  subscriber: Subscriber,
  isPresent: boolean,
): void {
  const subscribers = index.get(key) ?? new Set();
  if (isPresent) subscribers.add(subscriber);
  else subscribers.delete(subscriber);
  if (subscribers.size > 0) index.set(key, subscribers);
  else index.delete(key);
}

/** Routes database events to the sockets of this instance. */
export function createSubscriptions() {
  const subscribersByUserId = new Map<string, Set<Subscriber>>();
  const subscribersByStoryId = new Map<string, Set<Subscriber>>();

  function setMembership(subscriber: Subscriber, storyId: string, isMember: boolean): void {
    subscriber.memberships.set(storyId, isMember);
    updateIndex(subscribersByStoryId, storyId, subscriber, isMember);
  }

  return {
    listSubscribers: () =>
      [...subscribersByUserId.values()].flatMap((subscribers) => [...subscribers]),

    countSubscribers: (userId: string) => subscribersByUserId.get(userId)?.size ?? 0,

    addSubscriber: (subscriber: Subscriber) => {
      const userId = subscriber.session.user.id;
      updateIndex(subscribersByUserId, userId, subscriber, true);
      subscriber.socket.once('close', () => {
        updateIndex(subscribersByUserId, userId, subscriber, false);
        for (const storyId of subscriber.memberships.keys())
          setMembership(subscriber, storyId, false);
      });
    },

    addInitialStories: (subscriber: Subscriber, storyIds: string[]) => {
      for (const storyId of storyIds) {
        if (!subscriber.memberships.has(storyId)) setMembership(subscriber, storyId, true);
      }
    },

    dispatchEvent: (event: DatabaseEvent) => {
      if (event.type === 'change') {
        const { storyId, sequence, entityTypes } = event;
        const message = JSON.stringify({ storyId, sequence, entityTypes });
        for (const { socket } of subscribersByStoryId.get(storyId) ?? []) socket.send(message);
        return;
      }
      for (const subscriber of subscribersByUserId.get(event.userId) ?? []) {
        if (event.type === 'membership') setMembership(subscriber, event.storyId, event.isMember);
        if (event.type !== 'revocation') sendControlMessage(subscriber, 'account');
        else if (event.sessionId === subscriber.session.id)
          subscriber.socket.close(REALTIME_UNAUTHENTICATED_CLOSE_CODE);
      }
    },
  };
}
