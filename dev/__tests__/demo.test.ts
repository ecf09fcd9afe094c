import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { dayInGalicia, finaliseProblems, indexLand } from '@xeira/domain';
import { isReply } from '@xeira/functions/src/registry/replies';

import { box, typeCalled } from '../../test/support/farm';
import { testCitizens } from '../demo/citizens';
import { farmFromFile } from '../demo/landFile';

test('every demo holding meets the contract, and every past action the Finalise rules', () => {
  const today = dayInGalicia(new Date());
  for (const { land, actions } of testCitizens([]).flatMap(({ farms }) => farms)) {
    const index = indexLand(land);
    expect(isReply('Land', land)).toBe(true);
    expect(
      actions.flatMap(({ content }) =>
        finaliseProblems(content, { type: typeCalled(content.typeCode), land: index, today })
      )
    ).toEqual([]);
  }
});

describe('a land file', () => {
  const sigpac = {
    province: 36,
    municipality: 6,
    polygon: 12,
    parcel: 345,
    enclosure: 1,
    useCode: 'VI',
  };
  const geometry = box(0, 0, 100, 100);

  function load(...features) {
    const path = join(mkdtempSync(join(tmpdir(), 'xeira-')), 'leiras.geojson');
    writeFileSync(path, `\uFEFF${JSON.stringify({ type: 'FeatureCollection', features })}`);
    return farmFromFile(path).land;
  }

  test('gives enclosures and cadastral units, however a GIS has saved them', () => {
    const withAltitude = {
      ...geometry,
      coordinates: [geometry.coordinates[0].map((position) => [...position, 0])],
    };
    const land = load(
      {
        geometry,
        properties: { ...sigpac, parcel: undefined, PARCEL: ' 345', officialAreaM2: '4.133,58' },
      },
      { geometry: withAltitude, properties: { cadastralRef: '36006a01200345' } }
    );
    expect(land.enclosures).toMatchObject([{ ...sigpac, aggregate: 0, zone: 0, areaHa: 0.4134 }]);
    expect(land.cadastralUnits).toEqual([
      { id: 'f2', cadastralRef: '36006A01200345', areaHa: expect.closeTo(1, 1), geometry },
    ]);
  });

  test.each([
    [{ geometry, properties: {} }, 'feature 1 needs a cadastralRef, or province'],
    [
      { geometry, properties: { ...sigpac, officialAreaM2: '4.133' } },
      'officialAreaM2 "4.133" is ambiguous',
    ],
    [
      { geometry: { type: 'Point', coordinates: [0, 0] }, properties: sigpac },
      'needs a Polygon or MultiPolygon',
    ],
  ])('that cannot be read is refused with the cause (%#)', (feature, cause) => {
    expect(() => load(feature)).toThrow(cause);
  });
});
