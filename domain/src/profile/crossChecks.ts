import type { z } from 'zod';

/** Runs a rule that spans fields as soon as those fields are valid, so that a form shows every error at once. */
export function onceValid(...fields: string[]): (payload: z.core.ParsePayload) => boolean {
  return ({ issues }) => !issues.some(({ path = [] }) => path.length === 0 || fields.includes(String(path[0])));
}
