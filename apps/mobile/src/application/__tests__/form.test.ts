import { indexLand } from '@xeira/domain';

import { at, ref, smallFarm, treatment, typeCalled } from '../../../../../test/support/farm';
import { withEntry, withMix, withoutLine, withProduct } from '../form/changeForm';
import { recall } from '../form/memory';
import { readForm } from '../form/readForm';
import { duplicateForm, editForm, newForm } from '../form/startForm';

const type = typeCalled('treatment');
const reference = { land: indexLand(smallFarm().land), types: [type] };
const blank = { localId: 'new', holdingId: 'h1', date: '2026-06-15', elementRefs: [] };
const sulphur = { product_2: 'Xofremil', dose_2: 400, doseUnit_2: 'g_hl' };

const read = (form, within = type) =>
  readForm(form, { type: within, land: reference.land, carried: {} });
const typed = (entries, form = newForm(blank)) =>
  Object.entries(entries).reduce((next, [key, entry]) => withEntry(next, type, key, entry), form);

test('area and crop follow the land until the user types over them', () => {
  const onCrop = { ...newForm(blank), elementRefs: [ref('c1')] };
  expect(read(onCrop).content.values).toEqual({ treatedAreaHa: 2.6, crop: 'Vide (Albariño)' });
  expect(read(typed({ treatedAreaHa: '0,5', crop: '' }, onCrop)).content.values).toEqual({
    treatedAreaHa: 0.5,
  });
});

test('typing that cannot be read is flagged, never guessed', () => {
  const form = typed({
    dose: '1.500',
    safetyDays: 'tres',
    startTime: '25',
    target: 'x'.repeat(201),
  });
  const { content, faults } = read({
    ...form,
    notes: 'x'.repeat(1001),
    elementRefs: Array(1001).fill(ref('e9')),
  });
  expect(content.values).toEqual({});
  expect(faults).toEqual({
    'values.dose': { code: 'ambiguous', asDecimal: 1.5, asThousands: 1500 },
    'values.safetyDays': { code: 'not_a_number' },
    'values.startTime': { code: 'not_a_time' },
    'values.target': { code: 'too_long', limit: 200 },
    notes: { code: 'too_long', limit: 1000 },
    elementRefs: { code: 'too_many_elements', limit: 1000 },
  });
});

test("a dose typed for one type never becomes another's", () => {
  expect(read(typed({ dose: '2' }), typeCalled('spreading')).content.values).toEqual({});
});

test('a type that the app has never seen is read from its schema', () => {
  const fields = [
    { key: 'frost', kind: 'number', required: true },
    { key: 'covered', kind: 'bool', required: true },
  ];
  const unseen = { code: 'frost_watch', fields };
  expect(read(withEntry(newForm(blank), unseen, 'frost', '-2,5'), unseen).content.values).toEqual({
    frost: -2.5,
    covered: false,
  });
});

test('opening a draft and saving it changes nothing', () => {
  const action = treatment(
    { ...sulphur, dose: 0.125, sprayVolume: 1500 },
    { notes: 'Ben', ...at(1, 1), gpsAccuracyM: 4 }
  );
  expect(read(editForm(action, reference))).toMatchObject({ content: action, faults: {} });
  expect(read(editForm(action, reference)).content.values).toEqual(action.values);
});

test('a duplicate leaves out what was true of that day alone', () => {
  const action = treatment(
    { efficacy: 'good', startTime: '08:00', stage: 'bbch6' },
    { notes: 'Choveu', ...at(1, 1) }
  );
  expect(read(duplicateForm(blank, action, reference)).content).toEqual(
    treatment({}, { date: blank.date })
  );
});

describe('memory', () => {
  const memory = recall(type, [
    treatment({ dose: 2, applicator: '36-1', efficacy: 'good' }, { elementRefs: [] }),
    treatment({ product: 'COBREX 50', dose: 9 }, { elementRefs: [ref('e2')] }),
    treatment({ ...sulphur, safetyDays: 21, sprayVolume: 600 }),
  ]);
  const copper = { product: 'Cobrex 50', dose: 2, doseUnit: 'kg_ha' };

  test('offers each product as last used, and carries over no observation', () => {
    expect(memory.mixes).toEqual([
      copper,
      { ...copper, ...sulphur, dose: 1, safetyDays: 21, sprayVolume: 600 },
    ]);
    expect([memory.carried, memory.lastLand]).toEqual([{ applicator: '36-1' }, [ref('e2')]]);
  });

  test("another product leaves nothing of the last one's", () => {
    const form = withMix(withMix(newForm(blank), type, memory.mixes[1]), type, memory.mixes[0]);
    expect([read(form).content.values, form.lineCount]).toEqual([copper, 1]);
  });

  test('removing a line moves the later ones up', () => {
    const two = withProduct(
      { ...withMix(newForm(blank), type, copper), lineCount: 2 },
      type,
      2,
      memory.products[1]
    );
    expect(read(withoutLine(two, type, 1)).content.values).toEqual({
      product: 'Xofremil',
      dose: 400,
      doseUnit: 'g_hl',
    });
  });
});
