import { readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { plainJpeg } from '../testing/images';
import { cleanImage } from './images';
import { inTurn } from './photoQueue';

// sharp cannot write HEIC. This drawing is stored on its side, in Display P3, with a GPS position.
const HEIC = readFileSync(new URL('redOverBlue.heic', import.meta.url));

const filled = (background: string, width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 4, background } });

const clean = async (upload: Buffer) => (await cleanImage(upload, 'photo', [400]))[0]!;

async function expectColour(jpeg: Buffer, [left, top]: [number, number], colour: number[], tolerance = 8) {
  const pixel = await sharp(jpeg).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  const errors = colour.map((value, channel) => Math.abs(pixel[channel]! - value));
  expect(Math.max(...errors), `saw ${[...pixel]}`).toBeLessThan(tolerance);
}

async function expectBare(jpeg: Buffer) {
  const header = await sharp(jpeg).metadata();
  expect(header).toMatchObject({ format: 'jpeg', space: 'srgb', channels: 3, hasProfile: false });
  expect([header.exif, header.xmp, header.iptc, header.orientation].filter(Boolean)).toEqual([]);
}

async function pngClaiming(width: number, height: number) {
  const png = await filled('red').png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

const expectRefusal = (upload: Buffer, code: string, cause: RegExp) =>
  expect(cleanImage(upload, 'selfie', [400])).rejects.toMatchObject({
    body: { code, fields: { selfie: expect.stringMatching(cause) } },
  });

describe('cleaning a photo', () => {
  it('makes one copy for each size, in order, and never enlarges', async () => {
    const copies = await cleanImage(await plainJpeg('teal', 900, 600), 'photo', [300, 1600, 600]);
    const headers = await Promise.all(copies.map((copy) => sharp(copy).metadata()));
    expect(headers.map(({ width, height }) => `${width}x${height}`)).toEqual(['300x200', '900x600', '600x400']);
  });

  it.each<[number, [number, number]]>([
    [1, [5, 5]],
    [2, [55, 5]],
    [3, [55, 35]],
    [4, [5, 35]],
    [5, [5, 5]],
    [6, [35, 5]],
    [7, [35, 55]],
    [8, [5, 55]],
  ])('turns orientation %i upright', async (orientation, corner) => {
    const mark = { input: await filled('white', 16, 16).png().toBuffer(), left: 0, top: 0 };
    const copy = await clean(await filled('black').composite([mark]).withMetadata({ orientation }).jpeg().toBuffer());
    expect((await sharp(copy).metadata()).width).toBe(orientation > 4 ? 40 : 60);
    await expectColour(copy, corner, [255, 255, 255]);
  });

  it.each(['jpeg', 'png', 'webp', 'avif'] as const)('leaves nothing of the metadata in a %s', async (format) => {
    const exif = { IFD0: { Artist: 'Canary' }, IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '31/1 59/1 0/1' } };
    const upload = await filled('red').withExif(exif).toFormat(format).toBuffer();
    expect(upload.includes('Canary')).toBe(true);
    const copy = await clean(upload);
    expect(copy.includes('Canary')).toBe(false);
    await expectBare(copy);
  });

  it.each([
    ['transparent', () => filled('#00000000').png(), [255, 255, 255]],
    ['Display P3', () => filled('#dc2828').withIccProfile('p3').jpeg(), [220, 40, 40]],
    ['CMYK', () => filled('#a05050').flatten().withIccProfile('cmyk').toColourspace('cmyk').jpeg(), [160, 80, 80]],
    ['16-bit', () => filled('#dc2828').toColourspace('rgb16').png(), [220, 40, 40]],
    ['grey', () => filled('#808080').toColourspace('b-w').png(), [128, 128, 128]],
  ])('shows a %s picture in opaque sRGB', async (kind, draw, colour) => {
    const copy = await clean(await draw().toBuffer());
    await expectBare(copy);
    // A colour shifts a little on its way to printer's inks and back.
    await expectColour(copy, [30, 20], colour, kind === 'CMYK' ? 20 : 8);
  });

  it('turns a HEIC upright and converts its colours', async () => {
    const copy = await clean(HEIC);
    await expectBare(copy);
    // Stored as 200, 60, 50 and 40, 40, 200.
    await expectColour(copy, [32, 16], [217, 42, 39]);
    await expectColour(copy, [32, 80], [40, 40, 208]);
  });

  it.each([false, true])(
    'takes a JPEG without its end marker, but not one cut short (progressive: %s)',
    async (progressive) => {
      const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
      const whole = await sharp({ create: { width: 600, height: 200, channels: 3, background: 'grey', noise } })
        .jpeg({ progressive })
        .toBuffer();
      expect((await clean(whole.subarray(0, -2))).equals(await clean(whole))).toBe(true);
      await expectRefusal(whole.subarray(0, -2000), 'invalid_input', /incomplete/);
    },
  );

  it('takes a 108-megapixel JPEG', async () => {
    const copy = await clean(await plainJpeg('teal', 12_000, 9000));
    expect((await sharp(copy).metadata()).width).toBe(400);
  });
});

describe('refusing an upload', () => {
  it('names the accepted formats for any other file', async () => {
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
    const drawings = [await filled('red').gif().toBuffer(), await filled('red').tiff().toBuffer()];
    for (const upload of [svg, ...drawings, Buffer.from('%PDF-1.7'), Buffer.alloc(0)]) {
      await expectRefusal(upload, 'invalid_input', /JPEG, PNG, HEIC/);
    }
  });

  it('says when a photo is cut short', async () => {
    const formats = ['jpeg', 'png', 'webp', 'avif'] as const;
    const photos = await Promise.all(formats.map((format) => filled('red', 300, 200).toFormat(format).toBuffer()));
    for (const photo of [...photos, HEIC]) {
      await expectRefusal(photo.subarray(0, -30), 'invalid_input', /incomplete/);
      await expectRefusal(photo.subarray(0, 20), 'invalid_input', /incomplete/);
    }
  });

  it('says when the picture inside a HEIC is damaged', async () => {
    await expectRefusal(Buffer.from(HEIC).fill(0xff, HEIC.indexOf('mdat') + 4), 'invalid_input', /damaged/);
  });

  it('states the limit that a huge picture is over', async () => {
    await expectRefusal(await pngClaiming(9000, 9000), 'too_large', /65 megapixels/);
    const jpeg = await plainJpeg('teal', 60, 40);
    const sizeAt = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    await expectRefusal(jpeg.fill(0x40, sizeAt, sizeAt + 4), 'too_large', /210 megapixels/);
    await expectRefusal(await pngClaiming(1_000_000, 2), 'too_large', /20,000 pixels/);
  });
});

describe('the photo queue', () => {
  it('holds slow photos in line, lets quick ones by, and turns work away only while it is full', async () => {
    const megabytes = 1024 * 1024;
    const finished: string[] = [];
    const finish = (name: string) => async () => finished.push(name);
    let release = () => {};
    const held = new Promise<void>((resolve) => (release = resolve));

    const slow = [
      inTurn('slow', 90 * megabytes, () => held.then(finish('first'))),
      inTurn('slow', 90 * megabytes, finish('second')),
    ];
    await inTurn('quick', megabytes, finish('quick'));
    await expect(inTurn('quick', 30 * megabytes, finish('refused'))).rejects.toMatchObject({
      body: { code: 'unavailable' },
    });
    release();
    await Promise.all(slow);
    await inTurn('quick', 30 * megabytes, finish('later'));
    expect(finished).toEqual(['quick', 'first', 'second', 'later']);
  });
});
