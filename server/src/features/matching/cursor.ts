import type { AppContext } from '../../context';
import { invalid } from '../../errors';
import { seal, unseal } from '../../security/sealing';
import type { Position } from '../market';
import type { Order } from './order';

// A position names a member and holds their score for my home, so it is encrypted, for one reader and one order.

export function writeCursor(ctx: AppContext, readerId: string, order: Order, position: Position): string {
  const plain = Buffer.from(JSON.stringify(position));
  return seal(ctx.keys.for('match-cursor'), `${readerId} ${order}`, plain).toString('base64url');
}

export function readCursor(ctx: AppContext, readerId: string, order: Order, cursor: string): Position {
  try {
    const plain = unseal(ctx.keys.for('match-cursor'), `${readerId} ${order}`, Buffer.from(cursor, 'base64url'));
    return JSON.parse(plain.toString()) as Position;
  } catch {
    throw invalid({ cursor: 'This cursor is not one that we gave out for this list.' });
  }
}
