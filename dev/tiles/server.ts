import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { PNG } from 'pngjs';
import seedrandom from 'seedrandom';
import { createNoise2D } from 'simplex-noise';

const SIZE = 256;
const STRAW = [228, 224, 200];
const MEADOW = [186, 205, 172];
const CONTOURS = 9;

/** Hills across the world's width: about one every 1.5 km in Galicia. */
const HILLS = 20_000;

const noise = createNoise2D(seedrandom('terrain'));

/** An XYZ tile source of made-up hills, with faint contour lines. */
export function tilesApp(): Hono {
  return new Hono().get('/:z/:x/:y', cors(), (c) => {
    const { z, x, y } = c.req.param();
    const image = drawTile(Number(z), Number(x), parseInt(y, 10));
    return c.body(new Uint8Array(image), 200, { 'content-type': 'image/png' });
  });
}

function drawTile(zoom: number, tileX: number, tileY: number): Buffer {
  const png = new PNG({ width: SIZE, height: SIZE });
  const step = HILLS / 2 ** zoom / SIZE;
  for (let pixel = 0; pixel < SIZE * SIZE; pixel++) {
    const x = (tileX * SIZE + (pixel % SIZE)) * step;
    const y = (tileY * SIZE + Math.floor(pixel / SIZE)) * step;
    const height = 0.5 + 0.4 * noise(x, y) + 0.06 * noise(x * 4, y * 4);
    const shade = zoom >= 14 && (height * CONTOURS) % 1 < step * 12 ? 0.95 : 1;
    STRAW.forEach((low, channel) => {
      png.data[pixel * 4 + channel] = (low + ((MEADOW[channel] ?? low) - low) * height) * shade;
    });
    png.data[pixel * 4 + 3] = 255;
  }
  return PNG.sync.write(png, { filterType: 1 });
}
