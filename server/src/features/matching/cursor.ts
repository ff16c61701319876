import type { MatchSort } from '@movematch/domain';
import type { AppContext } from '../../context';
import { invalid } from '../../errors';
import { seal, unseal } from '../../security/sealing';
import type { Position } from './market/leaders';

// A position names a member and holds their score for my home, so it is encrypted, for one reader and one order.

export function writeCursor(ctx: AppContext, readerId: string, sort: MatchSort, position: Position): string {
  const plain = Buffer.from(JSON.stringify(position));
  return seal(ctx.keys.for('match-cursor'), `${readerId} ${sort}`, plain).toString('base64url');
}

export function readCursor(ctx: AppContext, readerId: string, sort: MatchSort, cursor: string): Position {
  try {
    const plain = unseal(ctx.keys.for('match-cursor'), `${readerId} ${sort}`, Buffer.from(cursor, 'base64url'));
    return JSON.parse(plain.toString()) as Position;
  } catch {
    throw invalid({ cursor: 'This cursor is not one that we gave out for this list.' });
  }
}
