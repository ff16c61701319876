import sharp, { type Metadata, type Sharp } from 'sharp';
import { assignProfile } from './colourProfile';
import { decodeHeic } from './heic';
import { damagedPhoto, readPhotoHeader } from './photoHeader';
import { inTurn } from './photoQueue';

const JPEG_QUALITY = 80;
const MAX_QUICK_PIXELS = 13e6;

// Nothing is decoded twice, and a cache would keep ID images in memory.
sharp.cache(false);

const fitted = (image: Sharp, edge: number): Sharp =>
  image.resize(edge, edge, { fit: 'inside', withoutEnlargement: true }).flatten({ background: 'white' });

const isHeic = (header: Metadata): boolean => header.compression === 'hevc';

const START_OF_SCAN = Buffer.from([0xff, 0xda]);
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
/** As much as the decoder reads ahead of the last pixel. */
const READ_AHEAD = Buffer.alloc(8);

/** Some cameras leave the end marker off a whole picture. One that really is cut short must still fail. */
function read(upload: Buffer, { format, isProgressive }: Metadata): Sharp {
  const lacksEnd = format === 'jpeg' && upload.lastIndexOf(END_OF_IMAGE) < upload.lastIndexOf(START_OF_SCAN);
  // Some phones write JPEGs that raise harmless warnings, so only errors count.
  if (!lacksEnd) return sharp(upload, { autoOrient: true, failOn: 'error' });
  // A progressive one is read up to its marker, and once it has one, missing data is only a warning.
  const [ending, failOn] = isProgressive ? [END_OF_IMAGE, 'warning' as const] : [READ_AHEAD, 'error' as const];
  return sharp(Buffer.concat([upload, ending]), { autoOrient: true, failOn });
}

/** The photo, upright and no longer than `edge`. */
async function open(upload: Buffer, header: Metadata, field: string, edge: number): Promise<Sharp> {
  if (!isHeic(header)) return fitted(read(upload, header), edge);
  const pixels = await decodeHeic(upload, header);
  if (!pixels) throw damagedPhoto(field);
  const { data, width, height } = pixels;
  return assignProfile(fitted(sharp(data, { raw: { width, height, channels: 4 } }), edge), header.icc);
}

/**
 * Upright, opaque, sRGB JPEG copies with no metadata, one for each longest edge. `field` names the upload in a refusal.
 */
export async function cleanImage(upload: Buffer, field: string, longestEdges: number[]): Promise<Buffer[]> {
  const header = await readPhotoHeader(upload, field);
  const isSlow = isHeic(header) || header.width * header.height > MAX_QUICK_PIXELS;
  return inTurn(isSlow ? 'slow' : 'quick', upload.length, async () => {
    const image = await open(upload, header, field, Math.max(...longestEdges));
    // Bare pixels have nowhere to keep a GPS position or any other metadata.
    const { data, info } = await image
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true })
      .catch(() => Promise.reject(damagedPhoto(field)));
    const raw = { width: info.width, height: info.height, channels: info.channels };
    const copies: Buffer[] = [];
    for (const edge of longestEdges) {
      copies.push(await fitted(sharp(data, { raw }), edge).jpeg({ quality: JPEG_QUALITY }).toBuffer());
    }
    return copies;
  });
}
