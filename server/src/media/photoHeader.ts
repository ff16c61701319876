import sharp, { type Metadata } from 'sharp';
import { invalid, Refusal } from '../errors';

/** Above the 48, 50 and 64 megapixel modes of phone cameras, and their panoramas. */
const MAX_MEGAPIXELS = 65;
/** A progressive JPEG is held whole while it decodes. With its colours subsampled, a pixel takes less room. */
const MAX_SUBSAMPLED_MEGAPIXELS = 110;
/** The JPEG that a camera writes is shrunk as it is read, so even the 200 megapixel modes take little memory. */
const MAX_STREAMED_MEGAPIXELS = 210;
const MAX_SIDE_PIXELS = 20_000;
const LONG_BOX_HEAD_BYTES = 16;
const MAX_BOXES = 32;

/** How each accepted format begins, in hexadecimal or as text. Nothing else ever reaches a decoder. */
const isPhotoFormat = (upload: Buffer): boolean =>
  /^(ffd8ff|89504e47)/.test(upload.toString('hex', 0, 4)) ||
  /^(RIFF.{4}WEBP|.{4}ftyp(hei[cx]|hev[cx]|m[is]f1|avif))/s.test(upload.toString('latin1', 0, 12));

/** HEIC's decoder paints missing tiles green without complaint, so check that the box of picture data ends in the file. */
function isCutShort(upload: Buffer): boolean {
  for (let at = 0, box = 0; at + LONG_BOX_HEAD_BYTES <= upload.length && box < MAX_BOXES; box++) {
    const stated = upload.readUInt32BE(at);
    // A size of 1 means that a 64-bit size follows the box's name.
    const size = stated === 1 ? Number(upload.readBigUInt64BE(at + 8)) : stated;
    if (upload.toString('latin1', at + 4, at + 8) === 'mdat' && at + size > upload.length) return true;
    at += size;
  }
  return false;
}

export function damagedPhoto(field: string): Refusal {
  return invalid({ [field]: 'This photo is damaged or incomplete. Try again, or choose another.' });
}

function tooLarge(field: string, message: string): Refusal {
  return new Refusal('too_large', message, { fields: { [field]: message } });
}

function maxMegapixels({ format, isProgressive, chromaSubsampling }: Metadata): number {
  if (format !== 'jpeg') return MAX_MEGAPIXELS;
  if (!isProgressive) return MAX_STREAMED_MEGAPIXELS;
  return chromaSubsampling === '4:2:0' ? MAX_SUBSAMPLED_MEGAPIXELS : MAX_MEGAPIXELS;
}

/** Refuses what isn't a photo, or is too large to decode, from its header alone. */
export async function readPhotoHeader(upload: Buffer, field: string): Promise<Metadata> {
  if (!isPhotoFormat(upload)) {
    throw invalid({ [field]: "This file isn't a photo. Choose a JPEG, PNG, HEIC, WebP or AVIF picture." });
  }
  const header = await sharp(upload, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(() => Promise.reject(damagedPhoto(field)));
  if (header.format === 'heif' && isCutShort(upload)) throw damagedPhoto(field);
  if (header.width * header.height > maxMegapixels(header) * 1e6) {
    throw tooLarge(field, `This photo is over ${maxMegapixels(header)} megapixels. Choose a smaller one.`);
  }
  if (Math.max(header.width, header.height) > MAX_SIDE_PIXELS) {
    const limit = MAX_SIDE_PIXELS.toLocaleString('en-AU');
    throw tooLarge(field, `This photo is over ${limit} pixels long. Choose a smaller one.`);
  }
  return header;
}
