import { focusManager, onlineManager } from '@tanstack/react-query';
import { observable } from '@/lib';
import { isServerReachable } from './request';

const reconnections = observable(0);

/** Runs when the signal comes back, and when the server does: whatever failed for want of either can be tried again. */
export const onReconnect = reconnections.subscribe;

export function announceReconnection(): void {
  reconnections.set(reconnections.get() + 1);
}

/** iOS reports nothing of a signal that came back while the phone was locked, so on waking the server is asked. */
async function doubtBeingOffline(): Promise<void> {
  if (!onlineManager.isOnline() && (await isServerReachable())) onlineManager.setOnline(true);
}

export function followReconnections(): void {
  onlineManager.subscribe((isOnline) => isOnline && announceReconnection());
  focusManager.subscribe((isInFront) => isInFront && void doubtBeingOffline());
}
