import { indexLand } from '@xeira/domain';
import { parse } from 'csv-parse/sync';
import { range } from 'es-toolkit';
import fc from 'fast-check';

import { ACTION_TYPES } from '../../../../../dev/registry/ledger';
import { content, ref, smallFarm, treatment } from '../../../../../test/support/farm';
import { forAll } from '../../../../../test/support/property';
import { createSqlFiles } from '../../../../../test/support/sqlite';
import { openDatabase } from '../../db/database';
import { putActions } from '../../db/repositories/actions';
import { createTranslator } from '../../i18n';
import { blankRecord } from '../../sync/records';
import { fileNameOf } from '../book';
import { startCsv } from '../csv';
import { toPrintable } from '../printable';
import { readCsv } from '../readBook';

const { holding, land } = smallFarm();
const book = {
  wording: { t: createTranslator('es').t, language: 'es' },
  holding,
  land: indexLand(land),
  types: ACTION_TYPES,
  names: new Map([['enclosure:e1', 'A <Veiga>']]),
  filters: [],
  madeOn: '2027-01-07',
};

const recorded = (action) => ({ status: 'finalised', syncState: 'synced', ...action });
const rowsIn = (text) => parse(text, { bom: true, delimiter: ';', columns: true });
const pageOf = (action) =>
  toPrintable(book, [recorded(action)], { from: '2026-01-01', to: '2026-12-31' });

function rowsOf(...actions) {
  const csv = startCsv(
    book,
    actions.map(({ typeCode }) => typeCode)
  );
  csv.add(actions.map(recorded));
  return rowsIn(csv.text());
}

test.each([0, 1, 500, 1201])(
  'a CSV of %i actions has each once, the oldest first',
  async (count) => {
    const database = await openDatabase(await createSqlFiles().open('a'));
    const recordOf = (localId, fields) =>
      blankRecord({ localId, holdingId: holding.id }, fields, '2027-01-01T00:00:00.000Z');
    const wanted = range(count).map((index) =>
      recordOf(`a${index}`, content({ notes: `n${index}` }))
    );
    await database.write((sql) => putActions(sql, [...wanted, recordOf('other', treatment())]));

    const rows = rowsIn(await database.read((sql) => readCsv(sql, book, { typeCode: 'pruning' })));
    expect(rows.map((row) => [Object.values(row)[0], row.Observaciones, row.Producto])).toEqual(
      range(count).map((index) => [String(index + 1), `n${index}`, undefined])
    );
  }
);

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
  expect(pageOf(orphan)).toMatch(/Terreno dado de baja.*Otro dato: 12,5/);
});

test('the printable book escapes what users wrote, and marks what is not final', () => {
  const page = pageOf({
    ...treatment({ product: '<script>' }),
    status: 'draft',
    syncState: 'queued',
  });
  expect(page).toMatch(/Del 01\/01\/2026 al 31\/12\/2026/);
  expect(page).toMatch(
    /36:6:0:0:12:101:1.*A &lt;Veiga&gt;.*&lt;script&gt;.*provisional[^>]*>Borrador, Sin enviar/
  );
});

test('a file name is safe whatever the registry code', () => {
  expect(fileNameOf({ ...book, holding: { registryCode: '../36/01 2' } })).toBe(
    'cuaderno-36012-2027-01-07'
  );
});
