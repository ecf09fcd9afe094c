import type { MapTiles } from '@xeira/mobile/src/services/mapView';
import { type Coords, type DoneCallback, GridLayer, Util } from 'leaflet';

const SIZE = 256;

/** Draws only what the app has stored, so the page shows what a phone with no coverage would. */
export class StoredTiles extends GridLayer {
  constructor(private readonly tiles: Omit<MapTiles, 'revision'>) {
    super({ maxNativeZoom: tiles.maxZoom });
  }

  override createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const canvas = Object.assign(document.createElement('canvas'), { width: SIZE, height: SIZE });
    void this.draw(canvas, coords).finally(() => done(undefined, canvas));
    return canvas;
  }

  /** Where a tile is missing, a coarser one takes the place that Google's map has on a phone. */
  private async draw(canvas: HTMLCanvasElement, { x, y, z }: Coords): Promise<void> {
    for (let up = 0; up <= Math.min(z, 8); up++) {
      const file = await caches.match(
        Util.template(this.tiles.template, { x: x >> up, y: y >> up, z: z - up })
      );
      if (!file) continue;
      const side = SIZE >> up;
      const [left, top] = [(x * side) % SIZE, (y * side) % SIZE];
      const image = await createImageBitmap(await file.blob());
      canvas.getContext('2d')?.drawImage(image, left, top, side, side, 0, 0, SIZE, SIZE);
      canvas.dataset.stored = up === 0 ? 'exact' : 'coarser';
      return;
    }
  }
}
