import sharp, { type Sharp } from 'sharp';

const START_OF_IMAGE_BYTES = 2;
const APP2_MARKER = 0xffe2;
const ONLY_CHUNK = Buffer.from('ICC_PROFILE\0\x01\x01', 'latin1');
const MAX_SEGMENT_BYTES = 0xffff;

/**
 * Says which colours bare pixels stand for, such as an iPhone's Display P3, so that they convert to sRGB without
 * fading. sharp takes a source profile only from a file, so the pixels pass through a JPEG that carries it.
 */
export async function assignProfile(image: Sharp, profile: Buffer | undefined): Promise<Sharp> {
  const length = 2 + ONLY_CHUNK.length + (profile?.length ?? 0);
  if (!profile || length > MAX_SEGMENT_BYTES) return image;
  const jpeg = await image.jpeg({ quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false }).toBuffer();
  const segmentHead = Buffer.alloc(4);
  segmentHead.writeUInt16BE(APP2_MARKER, 0);
  segmentHead.writeUInt16BE(length, 2);
  const [start, rest] = [jpeg.subarray(0, START_OF_IMAGE_BYTES), jpeg.subarray(START_OF_IMAGE_BYTES)];
  return sharp(Buffer.concat([start, segmentHead, ONLY_CHUNK, profile, rest]));
}
