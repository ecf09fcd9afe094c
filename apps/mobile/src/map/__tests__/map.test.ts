import {
  around,
  boundsOf,
  centreOf,
  distanceToShapeM,
  elementKey,
  indexLand,
  interiorPoint,
} from '@xeira/domain';
import { polygonContains } from 'd3-polygon';
import { range, sumBy, uniqBy } from 'es-toolkit';

import { generateFarm } from '../../../../../dev/demo/farms';
import { VINEYARD } from '../../../../../dev/demo/trades';
import { at, ref, smallFarm } from '../../../../../test/support/farm';
import { atlasOf, boundsOfChoice, elementsAt, parcelsNear } from '../atlas';
import { isAccurate, isFresh, strayDistanceM } from '../fixes';
import { framed, isMuchCloser } from '../framing';
import { ALL_LAYERS } from '../layers';
import { outlinesIn } from '../outlines';
import { pinsIn, withShapes } from '../pins';

const small = indexLand(smallFarm().land);
const ids = (elements) => elements.map(({ id }) => id);

describe('with 1,000 enclosures and 5,000 pins', () => {
  const farm = generateFarm({ id: 'large', trade: VINEYARD, enclosures: 1000, actions: 5000 });
  const land = indexLand(farm.land);
  const whole = framed(atlasOf(land).bounds);
  const all = farm.actions.map(({ status, content }, index) => ({
    ...content,
    status,
    count: 1,
    localId: `a${index}`,
  }));
  const sites = {
    points: all
      .filter(({ lat }) => lat !== null)
      .map((site) => ({ ...site, bounds: around(site, 0) })),
    anchors: withShapes(
      land,
      all
        .filter(({ lat }) => lat === null)
        .map((site) => ({ ...site, anchor: elementKey(site.elementRefs[0]) }))
    ),
  };

  test.each([50, 200, 500, 900, 1500, 20_000, 2_000_000])(
    'a view of %i m has under 500 overlays',
    (metres) => {
      const view = around(centreOf(whole), metres);
      for (const chosen of [[], land.present]) {
        const outlines = outlinesIn(land, { view, layers: ALL_LAYERS, chosen });
        expect(outlines.length + pinsIn(sites, view).length).toBeLessThan(500);
        expect(uniqBy(outlines, ({ key }) => key)).toHaveLength(outlines.length);
      }
    }
  );

  test('zoomed out, every parcel is under some outline and every action in some pin', () => {
    const layers = { enclosure: true };
    const drawn = outlinesIn(land, { view: whole, layers, chosen: [] }).map(({ rings }) => rings);
    const cover = { type: 'MultiPolygon', coordinates: drawn };
    expect(
      farm.land.enclosures.filter(
        ({ geometry }) => distanceToShapeM(interiorPoint(geometry), cover) > 0
      )
    ).toEqual([]);
    expect(sumBy(pinsIn(sites, whole), ({ count }) => count)).toBe(5000);
  });

  test('zoomed out, patches paint little that is not in the holding', () => {
    const outlines = outlinesIn(land, { view: whole, layers: ALL_LAYERS, chosen: [] });
    const [west, south, east, north] = whole;
    const steps = (from, to) => range(80).map((step) => from + ((to - from) * step) / 80);
    const painted = steps(west, east)
      .flatMap((lng) => steps(south, north).map((lat) => [lng, lat]))
      .filter((point) => outlines.some(({ rings }) => polygonContains(rings[0], point)));
    const astray = painted.filter(([lng, lat]) => elementsAt(land, { lat, lng }).length === 0);
    expect(astray.length / painted.length).toBeLessThan(0.01);
  });

  test('close up, a parcel keeps its hole', () => {
    const { geometry } = farm.land.enclosures.find((each) => each.geometry.coordinates.length > 1);
    const outlines = outlinesIn(land, {
      view: framed(boundsOf(geometry)),
      layers: ALL_LAYERS,
      chosen: [],
    });
    expect(outlines.map(({ rings }) => rings)).toContain(geometry.coordinates);
  });
});

test('an action with no point is drawn inside its first element', () => {
  const view = framed(boundsOfChoice(small, [ref('u1')]));
  const anchors = withShapes(small, [{ anchor: 'unit:u1', count: 1 }]);
  const [pin] = pinsIn({ points: [], anchors }, view);
  expect(ids(parcelsNear(small, pin.point, 0))).toEqual(['e1']);
  expect([isMuchCloser(framed(pin.bounds), view), isMuchCloser(view, view)]).toEqual([true, false]);
});

test('a tap finds every layer under it, the enclosure first', () => {
  expect(ids(elementsAt(small, at(60, 50)))).toEqual(['e1', 'c1', 'u1']);
  expect(ids(elementsAt(small, at(300, 20)))).toEqual(['e3', 'd1']);
  expect(elementsAt(small, at(60, 101))).toEqual([]);
  expect(ids(parcelsNear(small, at(125, 50), 10))).toEqual(['e2', 'e1']);
});

test('a holding with no land opens on Galicia', () => {
  const empty = indexLand({ enclosures: [], cadastralUnits: [], crops: [], productionUnits: [] });
  expect(centreOf(framed(atlasOf(empty).bounds))).toEqual({ lat: 42.8, lng: -8 });
  expect(elementsAt(empty, at(0, 0))).toEqual([]);
});

test('a point is astray beyond 20 m from all of the chosen land', () => {
  expect(strayDistanceM(small, [ref('c1')], at(279, 50))).toBeNull();
  expect(strayDistanceM(small, [ref('c1')], at(281, 50))).toBeCloseTo(21, 1);
  expect(strayDistanceM(small, [], at(281, 50))).toBeNull();
});

test('a fix counts if it is fresh and accurate to 50 m', () => {
  expect([50, 51, null, -1].map((accuracyM) => isAccurate({ accuracyM }))).toEqual([
    true,
    false,
    false,
    false,
  ]);
  expect([5000, 20 * 60_000].map((now) => isFresh({ takenAtMs: 0 }, new Date(now)))).toEqual([
    true,
    false,
  ]);
});
