import { content, ref, smallFarm, treatment, typeCalled } from '../../../../test/support/farm';
import { inEachTimeZone } from '../../../../test/support/property';
import { finaliseProblems, indexLand } from '..';

const { land } = smallFarm();
const retired = { ...land.enclosures[0], id: 'e0', retired: true };
const index = indexLand({ ...land, enclosures: [retired, ...land.enclosures] });

const problemsOf = (action) =>
  finaliseProblems(action, {
    type: typeCalled(action.typeCode),
    land: index,
    today: '2026-06-15',
  }).map(({ path, code }) => `${path} ${code}`);

const ofType = (typeCode, values) => content({ typeCode, values });

inEachTimeZone(() => {
  test.each([
    ['2026-06-15', []],
    ['2026-06-16', ['date future_date']],
    ['2025-06-15', []],
    ['2025-06-14', ['date too_old']],
    ['2026-02-30', ['date invalid']],
  ])('on 15 June 2026, the date %s has the problems %j', (date, problems) => {
    expect(problemsOf(content({ date }))).toEqual(problems);
  });
});

test.each([
  [
    '2,6 ha on enclosures of 1,2 and 1,4',
    treatment({ treatedAreaHa: 2.6 }, { elementRefs: [ref('e1'), ref('e2')] }),
  ],
  ['a volume of 0', ofType('irrigation', { volume: 0 })],
  ['a volume at its maximum', ofType('irrigation', { volume: 10_000 })],
  ['an end on the same day', ofType('pruning', { endDate: '2026-06-10' })],
  [
    'a mix with a gap between its lines',
    treatment({ product_8: 'B', dose_8: 1, doseUnit_8: 'l_ha' }),
  ],
])('%s is accepted', (_name, action) => {
  expect(problemsOf(action)).toEqual([]);
});

test.each([
  ['elementRefs no_element', treatment({}, { elementRefs: [] })],
  ['elementRefs element_not_in_holding', content({ elementRefs: [ref('e1'), ref('e0')] })],
  ['elementRefs element_not_in_holding', content({ elementRefs: [ref('e9')] })],
  ['values.product required', treatment({ product: '  ' })],
  ['values.dose not_above', treatment({ dose: 0 })],
  ['values.dose invalid', treatment({ dose: '2,5' })],
  ['values.doseUnit invalid', treatment({ doseUnit: 'buckets' })],
  ['values.dose_2 required', treatment({ product_2: 'B', doseUnit_2: 'l_ha' })],
  ['values.treatedAreaHa above_area', treatment({ treatedAreaHa: 1.2001 })],
  ['values.startTime not_a_time', treatment({ startTime: '25:00' })],
  ['values.volume above_max', ofType('irrigation', { volume: 10_000.1 })],
  ['values.volume below_min', ofType('irrigation', { volume: -1 })],
  ['values.animals not_whole', ofType('grazing', { species: 'cattle', animals: 2.5 })],
  [
    'values.thirdParty invalid',
    ofType('grazing', { species: 'cattle', animals: 2, thirdParty: 'yes' }),
  ],
  ['values.endDate before_action_date', ofType('pruning', { endDate: '2026-06-09' })],
])('%s is the one problem of its case', (problem, action) => {
  expect(problemsOf(action)).toEqual([problem]);
});
