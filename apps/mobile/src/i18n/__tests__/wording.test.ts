import { indexLand } from '@xeira/domain';
import { flattenObject, mapValues } from 'es-toolkit';

import { ref, smallFarm, typeCalled } from '../../../../../test/support/farm';
import { createTranslator, preferredLanguage } from '..';
import { describeValues } from '../actions';
import { es } from '../es';
import { describeRefusal } from '../faults';
import { gl } from '../gl';
import { describeUse, elementDetail, landSummary } from '../land';

const wording = { t: createTranslator('gl').t, language: 'gl' };
const named = {
  land: indexLand(smallFarm().land),
  names: new Map([['enclosure:e1', 'A Veiga $t(common.no) {{more}}']]),
};

test('both languages have the same texts, with the same blanks', () => {
  const blanksIn = (texts) =>
    mapValues(flattenObject(texts), (text) => text.match(/{{\w+}}/g)?.sort());
  expect(blanksIn(es)).toStrictEqual(blanksIn(gl));
});

test.each([
  [['es', 'gl'], 'es'],
  [['en', 'gl', 'es'], 'gl'],
  [['en', 'es'], 'es'],
  [['pt'], 'gl'],
])('a device with %j starts in %s', (codes, language) => {
  expect(preferredLanguage(codes)).toBe(language);
});

test("the server's rule refusals are worded in the user's language", () => {
  const problems = [
    { path: 'date', code: 'future_date' },
    { path: 'values.dose_2', code: 'above_max', limit: 2.5 },
  ];
  expect(describeRefusal(wording, typeCalled('treatment'), { cause: 'rules', problems })).toBe(
    'Data: A data non pode ser futura\nDose (2): O máximo é 2,5'
  );
});

test('values are shown by their labels, and one that the type has dropped is still shown', () => {
  const values = { species: 'cattle', endDate: '2026-06-20', thirdParty: false, dropped: 1.5 };
  expect(
    describeValues(wording, typeCalled('grazing'), values).map(
      ({ label, value }) => `${label}: ${value}`
    )
  ).toEqual([
    'Especie: Vacún',
    'Data de saída: 20/06/2026',
    'Gando doutra explotación: Non',
    'Outro dato: 1,5',
  ]);
});

test("land is told by the farmer's own name, which stays text", () => {
  expect(landSummary(wording, named, [ref('e1'), ref('e2')])).toBe(
    'A Veiga $t(common.no) {{more}} e 1 máis'
  );
  expect(elementDetail(wording, named, ref('u1'))).toBe(
    'Unidade de produción · 2 recintos · 2,6 ha'
  );
  expect(['VI', 'XX'].map((code) => describeUse(wording, code))).toEqual(['VI · Viñedo', 'XX']);
});
