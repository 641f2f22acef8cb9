import { useQueryClient } from '@tanstack/react-query';
import type { RollCallChange } from '@visitor-sign/core/emergency';
import type { LiveEvent } from '@visitor-sign/core/live';
import type { Push } from '@visitor-sign/core/notifications';
import type { Visit } from '@visitor-sign/core/visits';
import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { type Client, type LiveStatus, useLive } from '@/api';
import { useSession } from '@/features/session';
import { refresh } from './refresh';

/** A busy door changes the same lists many times a second. */
const GATHER_MS = 200;

type VisitListener = (visit: Visit) => void;

export interface VisitEvents {
  /** Answers with the function that stops listening. */
  subscribe(listener: VisitListener): () => void;
  publish(visit: Visit): void;
}

function createVisitEvents(): VisitEvents {
  const listeners = new Set<VisitListener>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    publish(visit) {
      for (const listener of listeners) listener(visit);
    },
  };
}

const StatusContext = createContext<LiveStatus>('connecting');
const VisitEventsContext = createContext(createVisitEvents());

export const useLiveStatus = () => useContext(StatusContext);
export const useVisitEvents = () => useContext(VisitEventsContext);

/** Holds the console's one socket, and keeps every query as fresh as the server. */
export function LiveProvider({
  onPush,
  onRollCall,
  children,
}: {
  onPush?(push: Push, api: Client): void;
  onRollCall?(change: RollCallChange): void;
  children: ReactNode;
}) {
  const { api, token, expire } = useSession();
  const client = useQueryClient();
  const [visitEvents] = useState(createVisitEvents);
  const [changed, setChanged] = useState<string[]>([]);

  const status = useLive<LiveEvent>(token, {
    onEvent(event) {
      if (event.type === 'visit') visitEvents.publish(event.visit);
      if (event.type === 'rollCall') onRollCall?.(event);
      if (event.type === 'push') onPush?.(event, api);
      if (event.type === 'changed')
        setChanged((topics) => (topics.includes(event.resource) ? topics : [...topics, event.resource]));
    },
    onReady: () => void refresh(client),
    onRefused: expire,
  });

  useEffect(() => {
    if (changed.length === 0) return;
    const timer = setTimeout(() => {
      setChanged((topics) => topics.filter((topic) => !changed.includes(topic)));
      void refresh(client, changed);
    }, GATHER_MS);
    return () => clearTimeout(timer);
  }, [changed, client]);

  return (
    <StatusContext value={status}>
      <VisitEventsContext value={visitEvents}>{children}</VisitEventsContext>
    </StatusContext>
  );
}
