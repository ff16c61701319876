import type { AppContext } from '../context';
import { addAlbums } from '../demo/albums';
import { Random } from '../demo/random';

/** Gives these members' homes the demo's drawn pictures. */
export function addDrawnPhotos(ctx: AppContext, homes: Parameters<typeof addAlbums>[1]): Promise<void> {
  return addAlbums(ctx, homes, new Random(1));
}
