import type { MultipartFile } from '@fastify/multipart';
import { MAX_UPLOAD_MEGABYTES } from '@movematch/domain';
import type { FastifyRequest } from 'fastify';
import { invalid, Refusal } from '../errors';
import { MAX_HELD_BYTES, tooBusy } from '../media/photoQueue';

const LIMITS = { fileSize: MAX_UPLOAD_MEGABYTES * 1024 * 1024, fieldSize: 4096, parts: 10 };

interface Upload {
  fields: Record<string, unknown>;
  files: Record<string, Buffer>;
}

let arrivingBytes = 0;

/** Uploads that are still arriving share one cap on memory. A refused file is read to its end, so its sender hears why. */
async function receive({ file, fieldname }: MultipartFile): Promise<Buffer> {
  let chunks: Buffer[] | undefined = [];
  let heldBytes = 0;
  const letGo = (): void => {
    arrivingBytes -= heldBytes;
    heldBytes = 0;
    chunks = undefined;
  };
  try {
    for await (const chunk of file as AsyncIterable<Buffer>) {
      if (arrivingBytes + chunk.length > MAX_HELD_BYTES) letGo();
      if (!chunks) continue;
      chunks.push(chunk);
      heldBytes += chunk.length;
      arrivingBytes += chunk.length;
    }
    if (file.truncated) {
      const message = `This photo is over ${MAX_UPLOAD_MEGABYTES} MB. Choose a smaller one.`;
      throw new Refusal('too_large', message, { fields: { [fieldname]: message } });
    }
    if (!chunks) throw tooBusy();
    return Buffer.concat(chunks);
  } finally {
    letGo();
  }
}

/** Reads a multipart request that must hold exactly the named files. */
export async function readUpload(request: FastifyRequest, names: readonly string[]): Promise<Upload> {
  if (!request.isMultipart()) {
    throw new Refusal('unsupported_media', `Send multipart/form-data with ${names.join(' and ')}.`);
  }
  const incomplete = (): Refusal =>
    invalid({ body: `This upload is incomplete, or holds more than ${names.join(' and ')}.` });
  // The parser would wait for ever on a request that closed before its turn came.
  if (request.raw.destroyed) throw incomplete();
  const fields = new Map<string, unknown>();
  const files = new Map<string, Buffer>();
  try {
    for await (const part of request.parts({ limits: { ...LIMITS, files: names.length } })) {
      if (part.type === 'field') fields.set(part.fieldname, part.value);
      else files.set(part.fieldname, await receive(part));
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw incomplete();
  }

  const missing = names.filter((name) => !files.get(name)?.length);
  if (missing.length > 0) throw invalid(Object.fromEntries(missing.map((name) => [name, 'Add a photo.'])));
  return { fields: Object.fromEntries(fields), files: Object.fromEntries(files) };
}
