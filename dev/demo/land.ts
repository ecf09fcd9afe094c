import { area } from '@turf/area';
import type { CadastralUnit, Crop, Enclosure, Land, Point, Rings, Shape } from '@xeira/domain';
import { toHectares } from '@xeira/domain';
import CheapRuler from 'cheap-ruler';
import { Delaunay } from 'd3-delaunay';
import { chunk, range, round, sumBy } from 'es-toolkit';

import { drawParcels } from './parcels';
import type { Random } from './random';
import type { Trade } from './trades';

/** Parcels that lie together and carry one crop. */
type Block = Readonly<{ enclosures: Enclosure[]; crop: Crop; outline: Rings }>;

const PARCELS_PER_BLOCK = 12;
const BLOCKS_PER_UNIT = 2;
const GOLDEN_ANGLE = 137.5;

const PLACES = [
  'O Souto',
  'A Agra',
  'As Cortiñas',
  'O Outeiro',
  'A Fonte',
  'Os Campos',
  'A Braña',
  'O Cruceiro',
  'A Chousa',
];

export function hectaresOf(geometry: Shape): number {
  return toHectares(Math.round(area(geometry)));
}

export function generateLand(random: Random, holdingId: string, trade: Trade, count: number): Land {
  const blocks = chunk(range(count), PARCELS_PER_BLOCK).map(({ length }, index) =>
    generateBlock(random, trade, index, length)
  );
  const enclosures = blocks.flatMap((block) => block.enclosures);
  return {
    holdingId,
    version: '1',
    enclosures,
    cadastralUnits: enclosures.filter((_, index) => index % 5 === 4).map(cadastralUnitOn),
    crops: blocks.map((block) => block.crop),
    productionUnits: chunk(blocks, BLOCKS_PER_UNIT).map((members, index) => ({
      id: `u${index + 1}`,
      name: placeName(index),
      cropIds: members.map((block) => block.crop.id),
      geometry: { type: 'MultiPolygon', coordinates: members.map((block) => block.outline) },
    })),
  };
}

function generateBlock(random: Random, trade: Trade, index: number, count: number): Block {
  const { useCode, ...plant } = random.pick(trade.crops);
  const parcels = drawParcels(random, blockCentre(random, trade, index), count, trade.meanParcelM2);
  const firstParcel = random.whole(20, 600);
  const enclosures = parcels.map((coordinates, offset): Enclosure => {
    const geometry: Shape = { type: 'Polygon', coordinates };
    return {
      id: `e${index * PARCELS_PER_BLOCK + offset + 1}`,
      province: trade.province,
      municipality: trade.municipality,
      aggregate: 0,
      zone: 0,
      polygon: 11 + index,
      parcel: firstParcel + offset,
      enclosure: 1,
      useCode,
      areaHa: hectaresOf(geometry),
      geometry,
    };
  });
  const crop = {
    ...plant,
    id: `c${index + 1}`,
    enclosureIds: enclosures.map(({ id }) => id),
    campaign: new Date().getFullYear(),
    areaHa: round(
      sumBy(enclosures, ({ areaHa }) => areaHa),
      4
    ),
  };
  return { enclosures, crop, outline: [Delaunay.from(parcels.flat(2)).hullPolygon()] };
}

/** Along a sunflower's spiral, which scatters blocks without letting them overlap. */
function blockCentre(random: Random, { centre, meanParcelM2 }: Trade, index: number): Point {
  const spacingM = Math.sqrt(meanParcelM2 * PARCELS_PER_BLOCK) * 1.35;
  const [lng, lat] = new CheapRuler(centre.lat, 'meters').destination(
    [centre.lng, centre.lat],
    spacingM * Math.sqrt(index + random.between(0.4, 0.7)),
    index * GOLDEN_ANGLE
  );
  return { lat, lng };
}

function cadastralUnitOn(enclosure: Enclosure): CadastralUnit {
  const { id, province, municipality, polygon, parcel, areaHa, geometry } = enclosure;
  const padded = (value: number, length: number): string => String(value).padStart(length, '0');
  const cadastralRef = `${province}${padded(municipality, 3)}A${padded(polygon, 3)}${padded(parcel, 5)}`;
  return { id: `d-${id}`, cadastralRef, areaHa, geometry };
}

function placeName(index: number): string {
  const lap = Math.floor(index / PLACES.length);
  return [PLACES[index % PLACES.length], lap > 0 ? lap + 1 : ''].join(' ').trim();
}
