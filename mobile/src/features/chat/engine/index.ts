export { ChatEngine } from './engine';
export { hasGap, hasOlder } from './history';
export type { Unsent } from './outbox';
export type { ChatPorts } from './ports';
export type { Thread, ThreadState } from './thread';
