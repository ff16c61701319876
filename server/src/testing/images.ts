import sharp from 'sharp';

export function plainJpeg(background = 'steelblue', width = 900, height = 600): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}
