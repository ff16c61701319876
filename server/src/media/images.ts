import sharp from 'sharp';
import { invalid } from '../errors';

/** Upright, opaque JPEG copies with no metadata, one for each longest edge. `field` names the upload in a refusal. */
export async function cleanImage(upload: Buffer, field: string, longestEdges: number[]): Promise<Buffer[]> {
  const resize = (edge: number): Promise<Buffer> =>
    sharp(upload)
      .rotate()
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 })
      .toBuffer();
  return Promise.all(longestEdges.map(resize)).catch(() => {
    throw invalid({ [field]: "This file isn't a photo that we can read." });
  });
}
