import { MAX_UPLOAD_MEGABYTES } from '@movematch/domain';
import type { FastifyRequest } from 'fastify';
import { invalid, Refusal } from '../errors';

const LIMITS = { fileSize: MAX_UPLOAD_MEGABYTES * 1024 * 1024, fieldSize: 4096, parts: 10 };

export interface Upload {
  fields: Record<string, unknown>;
  files: Record<string, Buffer>;
}

/** Reads a multipart request that must hold exactly the named files. */
export async function readUpload(request: FastifyRequest, names: readonly string[]): Promise<Upload> {
  if (!request.isMultipart()) {
    throw new Refusal('unsupported_media', `Send multipart/form-data with ${names.join(' and ')}.`);
  }
  const fields = new Map<string, unknown>();
  const files = new Map<string, Buffer>();
  let current = 'body';
  try {
    for await (const part of request.parts({ limits: { ...LIMITS, files: names.length } })) {
      current = part.fieldname;
      if (part.type === 'field') fields.set(current, part.value);
      else files.set(current, await part.toBuffer());
    }
  } catch (error) {
    if (!(error instanceof request.server.multipartErrors.RequestFileTooLargeError)) {
      throw invalid({ body: `This upload is incomplete, or holds more than ${names.join(' and ')}.` });
    }
    const message = `This photo is over ${MAX_UPLOAD_MEGABYTES} MB. Choose a smaller one.`;
    throw new Refusal('too_large', message, { fields: { [current]: message } });
  }

  const missing = names.filter((name) => !files.get(name)?.length);
  if (missing.length > 0) throw invalid(Object.fromEntries(missing.map((name) => [name, 'Add a photo.'])));
  return { fields: Object.fromEntries(fields), files: Object.fromEntries(files) };
}
