import { around } from '@xeira/domain';

import { at, content, ref, treatment } from '../../../../../test/support/farm';
import { setScene } from '../../../../../test/support/scene';
import * as search from '../repositories/actionSearch';
import { findAnchorSites, findPointSites } from '../repositories/actionSites';

const scene = setScene();

const ask = (query, ...parameters) =>
  scene.phone.workspace.database.read((sql) => query(sql, 'h1', ...parameters));

beforeEach(async () => {
  await scene.phone.finalise(treatment({ safetyDays: 14 }, { date: '2025-08-01', ...at(5, 5) }));
  await scene.synced(
    content({ notes: 'Fertilización na viña, 100% "feita"', elementRefs: [ref('e2')] })
  );
});

test.each([
  [{}, ['pruning', 'treatment']],
  [{ search: 'fertilizacion' }, ['pruning']],
  [{ search: ' VINA  fertil' }, ['pruning']],
  [{ search: 'vin\u0303a' }, ['pruning']],
  [{ search: 'cobrex' }, ['treatment']],
  [{ search: 'veiga cobrex', landByWord: [['veiga', ['enclosure:e1']]] }, ['treatment']],
  [{ search: '%' }, ['pruning']],
  [{ search: "_' OR 1=1 --" }, []],
  [{ status: 'draft' }, ['pruning']],
  [{ typeCode: 'treatment' }, ['treatment']],
  [{ from: '2025-08-01', to: '2025-08-01' }, ['treatment']],
  [{ elementKeys: ['enclosure:e2'] }, ['pruning']],
  [{ localIds: [] }, []],
  [{ drawnAt: { bounds: around(at(5, 5), 1), anchors: [] } }, ['treatment']],
  [{ drawnAt: { bounds: around(at(99, 99), 1), anchors: ['enclosure:e2'] } }, ['pruning']],
])('%j finds %j', async (filter, typeCodes) => {
  expect((await scene.phone.actions(filter)).map(({ typeCode }) => typeCode)).toEqual(typeCodes);
  expect(await ask(search.countActions, filter)).toBe(typeCodes.length);
});

test.each([
  ['2025-07-31', '2025-07-31', 'e1', false],
  ['2025-07-31', '2025-08-02', 'e1', true],
  ['2025-08-14', '2025-08-14', 'e1', true],
  ['2025-08-14', '2025-08-14', 'e2', false],
  ['2025-08-15', '2025-08-15', 'e1', false],
])(
  'a harvest from %s to %s on %s, after 14 days from 1 August: warned %p',
  async (from, to, id, isWarned) => {
    const found = await ask(search.findRestrictingTreatment, {
      elementKeys: [`enclosure:${id}`],
      from,
      to,
    });
    expect(found !== null).toBe(isWarned);
  }
);

test('counts by type, open actions and map sites are drawn from the same rows', async () => {
  await scene.offline(() => scene.phone.finalise(content(at(5, 6))));
  expect(await ask(search.countByType, {})).toEqual({ pruning: 2, treatment: 1 });
  expect(await ask(search.countByType, { status: 'draft' })).toEqual({ pruning: 1 });
  expect(await ask(search.findOpenActions)).toMatchObject([
    { status: 'draft' },
    { syncState: 'queued' },
  ]);
  expect(await ask(findAnchorSites)).toMatchObject([
    { anchor: 'enclosure:e2', count: 1, status: 'draft' },
  ]);
  expect(await ask(findPointSites, around(at(0, 0), 50), 0.01)).toMatchObject([{ count: 2 }]);
});
