import type { Limit } from '../../security/limits';

/** Each of these puts work in front of staff. */
export const REQUEST_CHANGES: Limit = { what: 'changes to your requests', max: 60, minutes: 60 };
