import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import type { Metadata } from 'sharp';

interface RgbaPixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

const DECODE_TIMEOUT_MS = 60_000;

// Kept as text, so that it still runs when the server is bundled into one file.
const WORKER_SOURCE = `
  const { parentPort, workerData: { decoderPath, buffer, page, maxPixels } } = require('node:worker_threads');
  require(decoderPath)
    .all({ buffer })
    .then((images) => (images[page].width * images[page].height <= maxPixels ? images[page].decode() : undefined))
    .catch(() => undefined)
    .then((pixels) => parentPort.postMessage(pixels, pixels ? [pixels.data.buffer] : []));
`;

/**
 * The upright pixels of a HEIC photo, or undefined if it is damaged. sharp's own build has no HEVC decoder, and
 * heic-decode blocks its thread for seconds. Each photo gets a new worker, since WebAssembly memory never shrinks.
 */
export async function decodeHeic(buffer: Buffer, header: Metadata): Promise<RgbaPixels | undefined> {
  const decoderPath = createRequire(import.meta.url).resolve('heic-decode');
  const workerData = { decoderPath, buffer, page: header.pagePrimary ?? 0, maxPixels: header.width * header.height };
  // The decoder prints its complaints, which must stay out of the server's log.
  const worker = new Worker(WORKER_SOURCE, { eval: true, execArgv: [], workerData, stdout: true, stderr: true });
  const signal = AbortSignal.timeout(DECODE_TIMEOUT_MS);
  try {
    const [pixels] = (await once(worker, 'message', { signal })) as [RgbaPixels | undefined];
    return pixels;
  } catch (error) {
    if (signal.aborted) return undefined;
    throw error;
  } finally {
    await worker.terminate();
  }
}
