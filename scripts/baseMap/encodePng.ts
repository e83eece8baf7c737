import { promisify } from 'node:util';
import { crc32, deflate } from 'node:zlib';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BYTES_PER_PIXEL = 4;
const BIT_DEPTH = 4;
const INDEXED_COLOR_TYPE = 3;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([encodeUint32(body.length - type.length), body, encodeUint32(crc32(body))]);
}

/**
 * Returns an encoder of square RGBA images that uses only the 16 RGB colours of `palette`.
 * sharp chooses a palette for each image, which is slow and can shift flat colours between tiles.
 */
export function createPngEncoder(palette: Buffer[], size: number) {
  const indexByPixel = new Map<number, number>();

  function findNearestIndex(pixel: number): number {
    const channels = Buffer.from(Int32Array.of(pixel).buffer);
    const distances = palette.map((color) =>
      color.reduce((sum, value, channel) => sum + (value - channels.readUInt8(channel)) ** 2, 0),
    );
    const index = distances.indexOf(Math.min(...distances));
    indexByPixel.set(pixel, index);
    return index;
  }

  /** Each row is a zero filter byte followed by two pixels to a byte. */
  function packRows(pixels: Int32Array): Buffer {
    const rows = Buffer.alloc(size * (1 + size / 2));
    let [previousPixel, index, pair, offset] = [0, 0, 0, 0];
    for (let position = 0; position < pixels.length; position++) {
      const pixel = pixels[position] ?? 0;
      if (pixel !== previousPixel) index = indexByPixel.get(pixel) ?? findNearestIndex(pixel);
      previousPixel = pixel;
      pair = ((pair << BIT_DEPTH) | index) & 0xff;
      if (position % size === 0) offset++;
      if (position % 2 === 1) rows[offset++] = pair;
    }
    return rows;
  }

  const format = Buffer.of(BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0);
  async function encodePixels(pixels: Int32Array): Promise<Buffer> {
    const data = await promisify(deflate)(packRows(pixels), { level: 7 });
    return Buffer.concat([
      PNG_SIGNATURE,
      encodeChunk('IHDR', encodeUint32(size), encodeUint32(size), format),
      encodeChunk('PLTE', ...palette),
      encodeChunk('IDAT', data),
      encodeChunk('IEND'),
    ]);
  }

  // Most tiles are one flat colour, so each of those is encoded once.
  const flatImageByPixel = new Map<number | undefined, Promise<Buffer>>();
  return (pixels: Int32Array): Promise<Buffer> => {
    const bytes = Buffer.from(pixels.buffer);
    const isFlat = bytes.subarray(BYTES_PER_PIXEL).equals(bytes.subarray(0, -BYTES_PER_PIXEL));
    if (!isFlat) return encodePixels(pixels);

    const image = flatImageByPixel.get(pixels[0]) ?? encodePixels(pixels);
    flatImageByPixel.set(pixels[0], image);
    return image;
  };
}
