import { createHash } from 'node:crypto';

import { sum } from 'es-toolkit';
import fc from 'fast-check';

import { at, box, ref, ring, smallFarm } from '../../../../test/support/farm';
import { forAll, inEachTimeZone } from '../../../../test/support/property';
import {
  containsPoint,
  distanceToShapeM,
  indexLand,
  interiorPoint,
  onSameGround,
  packLand,
  toHectares,
  unpackLand,
} from '..';

const { land } = smallFarm();
const index = indexLand(land);
const [first, , third] = land.enclosures;

describe('area', () => {
  test.each([
    [['e1', 'e2'], 26_000],
    [['u1', 'c1', 'e1', 'e1'], 26_000],
    [['d1'], 6500],
    [['d1', 'e1'], 12_000],
    [['e9'], 0],
  ])('%j come to %i m²', (ids, squareMetres) => {
    expect(index.areaM2(ids.map(ref))).toBe(squareMetres);
  });

  inEachTimeZone(() => {
    test('a sum is exact to the square metre', () => {
      forAll(fc.array(fc.nat(300_000)), (areas) => {
        const enclosures = areas.map((area, position) => ({
          ...first,
          id: `e${position}`,
          areaHa: toHectares(area),
        }));
        return (
          indexLand({ ...land, enclosures }).areaM2(enclosures.map(({ id }) => ref(id))) ===
          sum(areas)
        );
      });
    });
  });
});

test("an enclosure's crop is that of its latest campaign", () => {
  const lastYear = { ...land.crops[0], id: 'c0', campaign: 2025 };
  const crops = indexLand({ ...land, crops: [lastYear, ...land.crops, { ...lastYear, id: 'c2' }] });
  expect(crops.cropsOn([ref('e1'), ref('e2'), ref('e3')])).toMatchObject([{ id: 'c1' }]);
});

describe('the same ground', () => {
  const idsOn = (within, id) =>
    onSameGround(indexLand(within), [ref(id)])
      .map((each) => each.id)
      .sort();

  test.each([
    ['e1', ['c1', 'e1', 'u1']],
    ['u1', ['c1', 'e1', 'e2', 'u1']],
    ['e3', ['d1', 'e3']],
    ['d1', ['d1', 'e3']],
  ])('as %s is reached through %j, and through no neighbour', (id, ids) => {
    expect(idsOn(land, id)).toEqual(ids);
  });

  test('includes a cadastral unit that overlaps only in part', () => {
    const astride = { ...land.cadastralUnits[0], geometry: box(250, 0, 390, 50) };
    expect(idsOn({ ...land, cadastralUnits: [astride] }, 'e2')).toContain('d1');
  });

  test('includes the retired enclosure that a new one has replaced', () => {
    const enclosures = [
      { ...third, retired: true },
      { ...third, id: 'e4' },
    ];
    expect(idsOn({ ...land, enclosures }, 'e4')).toEqual(['d1', 'e3', 'e4']);
  });
});

describe('geometry', () => {
  const holed = {
    type: 'MultiPolygon',
    coordinates: [[ring(0, 0, 100, 100), ring(20, 20, 80, 80)], [ring(200, 0, 210, 10)]],
  };

  test.each([
    ['inside', at(10, 10), 0],
    ['in the second part', at(205, 5), 0],
    ['in the hole', at(50, 50), 30],
    ['beside an edge', at(50, 120), 20],
    ['off a corner', at(-30, -40), 50],
  ])('the distance from a point %s', (_where, point, metres) => {
    expect(distanceToShapeM(point, holed)).toBeCloseTo(metres, 1);
  });

  test('an interior point is inside, however thin the shape around its hole', () => {
    forAll(fc.integer({ min: 12, max: 300 }), fc.integer({ min: 5, max: 500 }), (side, rimCm) => {
      const rim = rimCm / 100;
      const frame = {
        type: 'Polygon',
        coordinates: [ring(0, 0, side, side), ring(rim, rim, side - rim, side - rim)],
      };
      return containsPoint(frame, interiorPoint(frame));
    });
  });
});

test('land too large for one document is packed into several that fit, and comes back whole', () => {
  const noise = createHash('shake256', { outputLength: 1_600_000 }).digest('base64');
  const large = { ...land, crops: [{ ...land.crops[0], species: `Viña 🍇 ${noise}` }] };
  const parts = packLand(large);
  const leftOver = { index: 3, count: 4, gzip: 'of an older version' };
  expect(parts.map(({ gzip }) => Buffer.byteLength(gzip) < 2 ** 20)).toEqual([true, true, true]);
  expect(unpackLand([leftOver, ...parts.reverse()])).toEqual(large);
});
