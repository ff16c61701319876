export { connection, useLiveConnection, useServerEvent } from './connection';
