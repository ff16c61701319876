import type { Clock } from './clock';
import type { Config } from './config';
import type { Database, Db } from './db/database';
import type { Logger } from './log';
import type { Mailer } from './mail';
import type { MediaStore } from './media/store';
import type { MemberData } from './memberData';
import type { Bus } from './realtime/bus';
import type { Connections } from './realtime/connections';
import type { AccessTokens } from './security/accessTokens';
import type { Keys } from './security/keys';

/** What services are given, in place of globals. */
export interface AppContext {
  config: Config;
  clock: Clock;
  log: Logger;
  database: Database;
  db: Db;
  bus: Bus;
  connections: Connections;
  keys: Keys;
  accessTokens: AccessTokens;
  media: MediaStore;
  mailer: Mailer | null;
  memberData: MemberData[];
}

/** State that a feature keeps in memory, once for each running server. */
export function perServer<State>(create: () => State): (ctx: AppContext) => State {
  const states = new WeakMap<Database, State>();
  return ({ database }) => {
    const state = states.get(database) ?? create();
    states.set(database, state);
    return state;
  };
}
