import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useClient, useServices } from '../../shell';
import { createAnswerOutbox } from './answer-outbox';
import { listOutboxEntries } from './local-answer';

export type OutboxView = ReturnType<typeof useAnswerOutbox>;

/** Also covers answers to earlier links, so that opening any link delivers them. */
export function useAnswerOutbox() {
  const client = useClient();
  const services = useServices();
  const [outbox] = useState(() => createAnswerOutbox(client, services));
  useEffect(() => outbox.startDelivery(), [outbox]);
  const { refusals, ...progress } = useStore(outbox.state);
  const entries = listOutboxEntries(useStore(client.anonymousDrafts.drafts));
  return {
    ...progress,
    deliverEntries: outbox.deliverEntries,
    pendingEntries: entries.filter(({ key }) => !refusals.has(key)),
    refusedEntries: entries.flatMap((entry) => {
      const error = refusals.get(entry.key);
      return error ? { ...entry, error } : [];
    }),
  };
}
