import type { Point, Rings } from '@xeira/domain';
import CheapRuler from 'cheap-ruler';
import { Delaunay } from 'd3-delaunay';
import { range, round, sortBy, windowed } from 'es-toolkit';
import { createNoise2D } from 'simplex-noise';

import type { Random } from './random';

type Xy = [number, number];

const POINTS_PER_EDGE = 3;
const HOLE_CHANCE = 0.08;

/** Neighbouring parcels around a centre: long, uneven strips that share their bends. */
export function drawParcels(random: Random, centre: Point, count: number, meanM2: number): Rings[] {
  const reach = Math.ceil(Math.sqrt(count) / 2) + 2;
  const grid = range(-reach, reach + 1);
  const seeds = sortBy(
    grid.flatMap((row) =>
      grid.map((column): Xy => [
        column + random.between(-0.42, 0.42),
        row + random.between(-0.12, 0.12),
      ])
    ),
    [([x, y]) => Math.hypot(x, y * 1.5)]
  );
  const cells = Delaunay.from(seeds).voronoi([-reach, -reach, reach, reach]);
  const place = placement(random, centre, Math.sqrt(meanM2));

  return seeds.slice(0, count).map((seed, index) => {
    const outline = subdivide(cells.cellPolygon(index));
    const rings = random.next() < HOLE_CHANCE ? [outline, holeAt(seed)] : [outline];
    return rings.map((ring) => ring.map(place));
  });
}

function subdivide(ring: Xy[]): Xy[] {
  const along = (windowed(ring, 2) as [Xy, Xy][]).flatMap(([[x1, y1], [x2, y2]]) =>
    range(POINTS_PER_EDGE).map((step): Xy => {
      const part = step / POINTS_PER_EDGE;
      return [x1 + (x2 - x1) * part, y1 + (y2 - y1) * part];
    })
  );
  return [...along, ...along.slice(0, 1)];
}

/** A shed or an outcrop, closer to the seed than any edge can be. */
function holeAt([x, y]: Xy): Xy[] {
  const [dx, dy] = [0.07, 0.035];
  return [
    [x - dx, y - dy],
    [x - dx, y + dy],
    [x + dx, y + dy],
    [x + dx, y - dy],
    [x - dx, y - dy],
  ];
}

/** Bends, stretches and turns the grid, and lays it on the earth. */
function placement(random: Random, centre: Point, sideM: number): (point: Xy) => Xy {
  const ruler = new CheapRuler(centre.lat, 'meters');
  const noise = createNoise2D(random.next);
  const stretch = random.between(1.3, 1.9);
  const angle = random.between(0, Math.PI);
  return ([gridX, gridY]) => {
    const x = ((gridX + 0.2 * noise(gridX / 5, gridY / 2.5)) * sideM) / stretch;
    const y = (gridY + 0.15 * noise(gridX / 5 + 50, gridY / 3)) * sideM * stretch;
    const [lng, lat] = ruler.offset(
      [centre.lng, centre.lat],
      x * Math.cos(angle) - y * Math.sin(angle),
      x * Math.sin(angle) + y * Math.cos(angle)
    );
    return [round(lng, 7), round(lat, 7)];
  };
}
