import { indexLand } from '@xeira/domain';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { ACTION_TYPES } from '../../../../../dev/registry/ledger';
import { content, ref, smallFarm, treatment } from '../../../../../test/support/farm';
import { forAll } from '../../../../../test/support/property';
import { createTranslator } from '../../i18n';
import { fileNameOf } from '../book';
import { toCsv } from '../csv';
import { toPrintable } from '../printable';

const { holding, land } = smallFarm();
const setting = {
  wording: { t: createTranslator('es').t, language: 'es' },
  holding,
  land: indexLand(land),
  types: ACTION_TYPES,
  names: new Map([['enclosure:e1', 'A <Veiga>']]),
  filters: [],
  from: '2026-01-01',
  to: '2026-12-31',
  madeOn: '2027-01-07',
};

const bookOf = (...actions) => ({
  ...setting,
  actions: actions.map((action) => ({ status: 'finalised', syncState: 'synced', ...action })),
});
const rowsOf = (...actions) =>
  parse(toCsv(bookOf(...actions)), { bom: true, delimiter: ';', columns: true });

test.each([
  '=1+1',
  '+34 600',
  '-2',
  '@SUM(A1)',
  ' =1',
  '\t=1',
  '=1\n+2',
  '0012',
  '3-4',
  '1E5',
  '1.500',
])('the text %j is marked as text in the CSV', (text) => {
  const [row] = rowsOf(treatment({ product: text }, { notes: text }));
  expect([row.Producto, row.Observaciones]).toEqual([`'${text}`, `'${text}`]);
});

test('any note comes back from the CSV as it was written', () => {
  forAll(fc.string({ unit: fc.constantFrom(...'a;"\n\r,ñ🍇 ') }), (text) => {
    expect(rowsOf(content({ notes: `x${text}` }))[0].Observaciones).toBe(`x${text}`);
  });
});

test('quantities in different units never share a column', () => {
  const rows = rowsOf(
    content({ typeCode: 'fertilisation', values: { nitrogen: 27 } }),
    content({ typeCode: 'spreading', values: { nitrogen: 3.1 } })
  );
  expect(
    rows.map((row) => [row['Nitrógeno total (N) (%)'], row['Nitrógeno total (N) (kg/m³ · kg/t)']])
  ).toEqual([
    ['27', ''],
    ['', '3,1'],
  ]);
});

test('an action whose type and land the registry has dropped is still in both books', () => {
  const orphan = content({ typeCode: 'gone', elementRefs: [ref('e9')], values: { depth: 12.5 } });
  expect(rowsOf(orphan)).toMatchObject([
    { 'Tipo de actuación': 'Otra actuación', Observaciones: 'Otro dato: 12,5' },
  ]);
  expect(toPrintable(bookOf(orphan))).toMatch(/Terreno dado de baja.*Otro dato: 12,5/);
});

test('the printable book escapes what users wrote, and marks what is not final', () => {
  const page = toPrintable(
    bookOf({ ...treatment({ product: '<script>' }), status: 'draft', syncState: 'queued' })
  );
  expect(page).toMatch(/Del 01\/01\/2026 al 31\/12\/2026/);
  expect(page).toMatch(
    /36:6:0:0:12:101:1.*A &lt;Veiga&gt;.*&lt;script&gt;.*provisional[^>]*>Borrador, Sin enviar/
  );
});

test('a file name is safe whatever the registry code', () => {
  expect(fileNameOf({ ...setting, holding: { registryCode: '../36/01 2' } })).toBe(
    'cuaderno-36012-2027-01-07'
  );
});
