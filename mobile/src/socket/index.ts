export { connection, useLiveConnection, useServerEvent } from './connection';
export type { LiveSocket } from './liveConnection';
