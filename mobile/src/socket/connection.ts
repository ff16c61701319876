import type { ServerEvents } from '@movematch/domain';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { announceReconnection, refreshEverything, refreshTopics } from '@/api';
import { accessToken } from '@/auth';
import { config } from '@/config';
import { LiveConnection } from './liveConnection';

/** The app's one connection. */
export const connection = new LiveConnection(config.serverUrl, accessToken);

// Whatever happened while the socket was closed is caught up by reading again.
connection.socket.on('connect', () => void refreshEverything());
connection.socket.on('connect', announceReconnection);
connection.socket.on('changed', ({ topics }) => void refreshTopics(...topics));

/** Keeps the socket open while this is mounted and the device is online. */
export function useLiveConnection(): void {
  useEffect(() => {
    const follow = (): void => (onlineManager.isOnline() ? connection.reconnect() : connection.close());
    follow();
    const stops = [onlineManager.subscribe(follow), focusManager.subscribe((isInFront) => isInFront && follow())];
    return () => {
      for (const stop of stops) stop();
      connection.close();
    };
  }, []);
}

export function useServerEvent<Event extends keyof ServerEvents>(
  event: Event,
  handler: (payload: Parameters<ServerEvents[Event]>[0]) => void,
): void {
  const handle = useEffectEvent(handler);
  useEffect(() => {
    const listener = ((payload: never) => handle(payload)) as never;
    connection.socket.on(event, listener);
    return () => void connection.socket.off(event, listener);
  }, [event]);
}
