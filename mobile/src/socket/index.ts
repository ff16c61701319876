export { connection, useLiveConnection, useServerEvent } from './connection';
export type { AppSocket } from './liveConnection';
