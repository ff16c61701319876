import type { MultipartFile } from '@fastify/multipart';
import { MAX_UPLOAD_MEGABYTES } from '@movematch/domain';
import type { FastifyRequest } from 'fastify';
import { perServer, type AppContext } from '../context';
import { invalid, Refusal } from '../errors';
import { MAX_HELD_BYTES, tooBusy } from '../media/photoQueue';

const LIMITS = { fileSize: MAX_UPLOAD_MEGABYTES * 1024 * 1024, fieldSize: 4096, parts: 10 };

/** After this long without a byte, an upload is cut off, which frees its memory and its sender's turn. */
export const LONGEST_SILENCE_MS = 20_000;

interface Upload {
  fields: Record<string, unknown>;
  files: Record<string, Buffer>;
}

/** What has come of an upload so far. It has lost its place if it is no longer among the server's arrivals. */
interface Arrival {
  startedAt: number;
  bytes: number;
  chunksByFile: Map<string, Buffer[]>;
}

const arrivalsAt = perServer(() => new Set<Arrival>());

/** Arrivals share one cap on memory. Past it, the one that has held the most for longest goes, so stalling keeps nobody out. */
function makeRoom(ctx: AppContext): void {
  const arrivals = arrivalsAt(ctx);
  const now = ctx.clock.now().getTime();
  const cost = ({ bytes, startedAt }: Arrival): number => bytes * Math.max(1, now - startedAt);
  while ([...arrivals].reduce((total, { bytes }) => total + bytes, 0) > MAX_HELD_BYTES) {
    const costliest = [...arrivals].reduce((one, other) => (cost(other) > cost(one) ? other : one));
    arrivals.delete(costliest);
    costliest.chunksByFile.clear();
  }
}

/** A refused file is read to its end, so that its sender hears why. */
async function receive(ctx: AppContext, arrival: Arrival, { file, fieldname }: MultipartFile): Promise<void> {
  arrival.chunksByFile.set(fieldname, []);
  for await (const chunk of file as AsyncIterable<Buffer>) {
    if (!arrivalsAt(ctx).has(arrival)) continue;
    arrival.chunksByFile.get(fieldname)?.push(chunk);
    arrival.bytes += chunk.length;
    makeRoom(ctx);
  }
  if (file.truncated) {
    const message = `This photo is over ${MAX_UPLOAD_MEGABYTES} MB. Choose a smaller one.`;
    throw new Refusal('too_large', message, { fields: { [fieldname]: message } });
  }
}

/** Reads a multipart request that must hold exactly the named files. */
export async function readUpload(ctx: AppContext, request: FastifyRequest, names: readonly string[]): Promise<Upload> {
  if (!request.isMultipart()) {
    throw new Refusal('unsupported_media', `Send multipart/form-data with ${names.join(' and ')}.`);
  }
  const incomplete = (): Refusal =>
    invalid({ body: `This upload is incomplete, or holds more than ${names.join(' and ')}.` });
  // The parser would wait for ever on a request that closed before its turn came.
  if (request.raw.destroyed) throw incomplete();

  const fields = new Map<string, unknown>();
  const arrival: Arrival = { startedAt: ctx.clock.now().getTime(), bytes: 0, chunksByFile: new Map() };
  const { socket } = request.raw;
  arrivalsAt(ctx).add(arrival);
  // Node's HTTP server closes a socket that times out.
  socket.setTimeout(LONGEST_SILENCE_MS);
  try {
    for await (const part of request.parts({ limits: { ...LIMITS, files: names.length } })) {
      if (part.type === 'field') fields.set(part.fieldname, part.value);
      else await receive(ctx, arrival, part);
    }
    if (!arrivalsAt(ctx).has(arrival)) throw tooBusy();
  } catch (error) {
    throw error instanceof Refusal ? error : incomplete();
  } finally {
    arrivalsAt(ctx).delete(arrival);
    socket.setTimeout(0);
  }

  const files = new Map(names.map((name) => [name, Buffer.concat(arrival.chunksByFile.get(name) ?? [])]));
  const missing = names.filter((name) => !files.get(name)?.length);
  if (missing.length > 0) throw invalid(Object.fromEntries(missing.map((name) => [name, 'Add a photo.'])));
  return { fields: Object.fromEntries(fields), files: Object.fromEntries(files) };
}
