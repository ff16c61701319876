import { fieldErrors, type ErrorBody, type ErrorCode } from '@movematch/domain';
import type { z } from 'zod';

/** A request that the rules refuse. Its message is shown to the member. */
export class Refusal extends Error {
  readonly body: ErrorBody;

  constructor(code: ErrorCode, message: string, extra: Pick<ErrorBody, 'fields' | 'details'> = {}) {
    super(message);
    this.body = { code, message, ...extra };
  }
}

/** Something the operator must put right. The program prints its message without a stack. */
export class OperatorError extends Error {}

const MAX_FIELDS_NAMED = 30;

export function invalid(causes: Record<string, string>): Refusal {
  const named = Object.entries(causes).slice(0, MAX_FIELDS_NAMED);
  const message = named.map(([field, cause]) => `${field}: ${cause}`).join(' ');
  return new Refusal('invalid_input', message, { fields: Object.fromEntries(named) });
}

export function notFound(thing: string): Refusal {
  return new Refusal('not_found', `We couldn't find that ${thing}.`);
}

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw invalid(fieldErrors(parsed.error));
  return parsed.data;
}

/** The one row that a statement is bound to return. */
export function theRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected a row');
  return row;
}
