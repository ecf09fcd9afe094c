import CheapRuler from 'cheap-ruler';

import catalogue from '../../data/contracts/action-types.json';

const ORIGIN = [-8.7755, 42.5035];
const ruler = new CheapRuler(ORIGIN[1], 'meters');

/** A point so many metres east and north of the farm's south-west corner. */
export function at(east, north) {
  const [lng, lat] = ruler.offset(ORIGIN, east, north);
  return { lat, lng };
}

export function ring(west, south, east, north) {
  const corners = [
    at(west, south),
    at(east, south),
    at(east, north),
    at(west, north),
    at(west, south),
  ];
  return corners.map(({ lat, lng }) => [lng, lat]);
}

export const box = (...edges) => ({ type: 'Polygon', coordinates: [ring(...edges)] });

function enclosure(number, areaHa, geometry) {
  const place = { province: 36, municipality: 6, aggregate: 0, zone: 0, polygon: 12 };
  return {
    id: `e${number}`,
    ...place,
    parcel: 100 + number,
    enclosure: 1,
    useCode: 'VI',
    areaHa,
    geometry,
  };
}

/**
 * Three enclosures side by side, 100 m deep: parcels 101 to 103, of 1.2, 1.4 and 1.3 ha. The first
 * two are one crop and one unit, and a cadastral unit covers half of the third.
 */
export function smallFarm(id = 'h1', name = 'Viñas da Proba') {
  return {
    holding: { id, registryCode: 'ES360060000123', name, municipality: 'Cambados', role: 'holder' },
    land: {
      holdingId: id,
      version: '1',
      enclosures: [
        enclosure(1, 1.2, box(0, 0, 120, 100)),
        enclosure(2, 1.4, box(120, 0, 260, 100)),
        enclosure(3, 1.3, box(260, 0, 390, 100)),
      ],
      cadastralUnits: [
        { id: 'd1', cadastralRef: '36006A01200103', areaHa: 0.65, geometry: box(260, 0, 390, 50) },
      ],
      crops: [
        {
          id: 'c1',
          enclosureIds: ['e1', 'e2'],
          species: 'Vide',
          variety: 'Albariño',
          campaign: 2026,
          areaHa: 2.6,
        },
      ],
      productionUnits: [
        { id: 'u1', name: 'O Souto', cropIds: ['c1'], geometry: box(0, 0, 260, 100) },
      ],
    },
    actions: [],
  };
}

export const ref = (id) => ({
  kind: { e: 'enclosure', d: 'cadastral', c: 'crop', u: 'unit' }[id[0]],
  id,
});

export function content(overrides = {}) {
  return {
    typeCode: 'pruning',
    date: '2026-06-10',
    elementRefs: [ref('e1')],
    lat: null,
    lng: null,
    gpsAccuracyM: null,
    values: {},
    notes: '',
    ...overrides,
  };
}

export function treatment(values = {}, overrides = {}) {
  const required = { product: 'Cobrex 50', dose: 1, doseUnit: 'kg_ha', treatedAreaHa: 1.2 };
  return content({ typeCode: 'treatment', values: { ...required, ...values }, ...overrides });
}

export const typeCalled = (code) => catalogue.types.find((type) => type.code === code);
