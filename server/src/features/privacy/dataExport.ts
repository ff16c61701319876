import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { dataExportSchema } from '@movematch/domain';
import type { z } from 'zod';
import type { AppContext } from '../../context';
import type { ExportSection, MemberData } from '../../memberData';
import { spend, type Limit } from '../../security/limits';

const EXPORTS: Limit = { what: 'downloads of your data', max: 20, minutes: 60 };

const NOT_INCLUDED = [
  'Your password, which we keep only as a one-way hash.',
  'Your ID photo and selfie, which only staff can open and which are destroyed once they decide.',
  "Other members' messages and details, and whether anyone has hidden, blocked or reported you. Those are theirs.",
];

export const memberData: MemberData = {
  exportSections: { exportedAt: async ({ clock }) => clock.now(), notIncluded: async () => NOT_INCLUDED },
};

/** Through JSON first, which writes every date as the API does. */
const filtered = (schema: z.ZodType, value: unknown): string =>
  JSON.stringify(schema.parse(JSON.parse(JSON.stringify(value))));

async function* writeList(schema: z.ZodType, batches: AsyncIterable<unknown[]>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const batch of batches) {
    // The embedded database answers without returning to the event loop.
    await setImmediate();
    if (batch.length === 0) continue;
    yield separator + filtered(schema, batch).slice(1, -1);
    separator = ',';
  }
  yield ']';
}

async function* writeSections(ctx: AppContext, memberId: string): AsyncGenerator<string> {
  const sections: Record<string, ExportSection> = Object.assign({}, ...ctx.memberData.map((it) => it.exportSections));
  let separator = '{';
  for (const [name, schema] of Object.entries<z.ZodType>(dataExportSchema.shape)) {
    const section = (sections[name] as ExportSection)(ctx, memberId);
    yield `${separator}"${name}":`;
    if (Symbol.asyncIterator in section) yield* writeList(schema, section);
    else yield filtered(schema, await section);
    separator = ',';
    await setImmediate();
  }
  yield '}';
}

/** A `DataExport` as JSON, read only as fast as the member downloads it. */
export async function exportData(ctx: AppContext, memberId: string): Promise<Readable> {
  await spend(ctx, EXPORTS, memberId);
  return Readable.from(writeSections(ctx, memberId), { objectMode: false });
}
