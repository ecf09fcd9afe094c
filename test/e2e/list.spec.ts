import { readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';

import { at, content, ref, treatment } from '../support/farm';
import { daysAgo, expect, past, test } from './fixtures';

test('list: searches without case or accents, and filters by status, type, dates and land', async ({
  app,
  arrive,
}) => {
  await arrive(
    past(
      'draft',
      content({ date: daysAgo(1), notes: 'Fertilización na viña', elementRefs: [ref('u1')] })
    ),
    past('finalised', treatment({}, { date: daysAgo(50), elementRefs: [ref('e3')] }))
  );
  const search = app.field('Buscar observacións e produtos');
  const [pruning, spraying] = [/Poda/, /Tratamento/];
  async function expectOnly(row) {
    await expect(app.rows()).toHaveText([row]);
    await app.tap('Quitar os filtros');
    await expect(app.rows()).toHaveCount(2);
  }

  await app.goTo('Actions');
  await expect(app.rows()).toHaveText([pruning, spraying]);
  for (const [query, row] of [
    ['fertilizacion', pruning],
    ['VINA', pruning],
    [' cobrex ', spraying],
  ]) {
    await search.fill(query);
    await expectOnly(row);
  }
  await search.fill("%' OR 1=1");
  await expect(app.text('Ningunha actuación coincide cos filtros')).toBeVisible();
  await app.tap('Ver todas');

  await app.tap('Estado');
  await app.radio('Finalizada').click();
  await expectOnly(spraying);
  await app.tap('Tipo');
  await app.radio('Poda').click();
  await expectOnly(pruning);
  await app.tap('Datas');
  await app.dateField('Ata').fill(daysAgo(50));
  await app.tap('Feito');
  await expectOnly(spraying);
  await app.tap('Terreo');
  await app.page.getByRole('button', { name: '12-102-1' }).click();
  await expectOnly(pruning);
});

test('deadline: an unsubmitted treatment counts its 30 days down, then is overdue', async ({
  app,
  arrive,
}) => {
  const sprayed = (status, days) => past(status, treatment({}, { date: daysAgo(days) }));
  await arrive(
    sprayed('draft', 2),
    sprayed('draft', 27),
    sprayed('draft', 31),
    sprayed('pending_validation', 40)
  );
  await app.goTo('Actions');
  await expect(app.rows()).toHaveText([
    /Quedan 28 días/,
    /Quedan 3 días/,
    /Fóra de prazo/,
    /validación$/,
  ]);

  await app.checkbox('2 urxentes').click();
  await expect(app.rows()).toHaveCount(2);
  await app.setOffline(true);
  await app.openRow('Quedan 3 días');
  await app.confirm('Finalizar');
  await expect(app.text('Aínda non se enviou ao rexistro')).toBeVisible();
  await expect(app.text('Quedan 3 días de prazo')).toBeVisible();
  await app.setOffline(false);
  await expect(app.text('Quedan 3 días de prazo')).toBeHidden();
});

test('harvest interval: land treated through its crop warns of a harvest until the interval ends', async ({
  app,
  arrive,
}) => {
  const mix = {
    safetyDays: 3,
    product_2: 'Xofremil',
    dose_2: 1,
    doseUnit_2: 'kg_ha',
    safetyDays_2: 14,
  };
  await arrive(
    past('finalised', treatment(mix, { date: daysAgo(14), elementRefs: [ref('c1')] })),
    past('finalised', treatment({ safetyDays: 21 }, { date: daysAgo(1), elementRefs: [ref('d1')] }))
  );
  const warning = app.text('Dentro do prazo de seguridade');
  await app.setOffline(true);
  await app.startAction('Colleita/Vendima');
  await app.tap('Onte');
  await expect(warning).toBeVisible();
  await expect(app.text('Tratado con Xofremil')).toBeVisible();
  await app.tap('Hoxe');
  await expect(warning).toBeHidden();
  await app.goBack();

  await app.tapFarm(375, 90);
  await expect(app.heading('Recinto 12-103-1')).toBeVisible();
  await expect(
    app.text(`Pódese colleitar desde o ${Number(daysAgo(-20).slice(8))} de`)
  ).toBeVisible();
});

test('export: the CSV and the record book hold what the filter selects, with text kept as text', async ({
  app,
  arrive,
  page,
}) => {
  const mix = { dose: 2.5, product_2: 'Xofre; "mollable"', dose_2: 400, doseUnit_2: 'g_hl' };
  const point = at(5, 5);
  await arrive(
    past('draft', treatment(mix, { notes: '=1+1 <b>non</b>', elementRefs: [ref('c1')], ...point })),
    past('finalised', content({ notes: 'Queda fóra' }))
  );
  await app.setOffline(true);
  await app.goTo('Actions');
  await app.recordPruning('Aínda no peto');
  await app.tap('Estado');
  await app.radio('Borrador').click();
  await app.tap('Exportar');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tap('Folla de cálculo (CSV)'),
  ]);
  const bytes = await readFile(await download.path());
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const shared = {
    Data: '10/06/2026',
    Estado: 'Borrador',
    'Referencias SIXPAC ou catastrais': '36:6:0:0:12:101:1, 36:6:0:0:12:102:1',
    Observacións: "'=1+1 <b>non</b>",
  };
  expect(parse(bytes, { bom: true, delimiter: ';', columns: true })).toMatchObject([
    { ...shared, Produto: 'Cobrex 50', Dose: '2,5', 'Unidade da dose': 'kg/ha' },
    { ...shared, Produto: 'Xofre; "mollable"', Dose: '400', 'Unidade da dose': 'g/hl' },
    { 'Tipo de actuación': 'Poda', Estado: 'Borrador, Sen enviar' },
  ]);

  await app.tap('Caderno para imprimir (PDF)');
  const book = page.frameLocator('#record-book');
  await expect(book.locator('h2')).toHaveText(['Tratamento fitosanitario', 'Poda']);
  await expect(book.locator('tbody tr')).toHaveText([
    /101:1.*Cobrex.*=1\+1 <b>non<\/b>/,
    /Xofre/,
    /Sen enviar/,
  ]);
  await expect(book.locator('header')).toContainText('Só inclúe: Borrador');
  for (const text of [String(bytes), await book.locator('body').textContent()]) {
    expect(text).not.toMatch(/42[.,]50|8[.,]77/);
  }
});

test('parcel groups: names and groups are searchable, and follow the user to a new phone', async ({
  app,
  arrive,
  otherPhone,
}) => {
  const farmer = await arrive();
  await app.setOffline(true);
  await app.tapFarm(60, 50);
  await app.tap('Poñerlle nome');
  await app.field('Nome').fill('  A  Veiga ');
  await app.tap('Gardar');
  await expect(app.heading('A Veiga')).toBeVisible();

  await app.tap('Nova actuación aquí');
  await app.tap('Poda');
  await app.part('land-field').getByRole('button').click();
  await app.page.getByRole('checkbox', { name: '12-103-1' }).click();
  await app.tap('Gardar como grupo');
  await app.field('Nome').fill('As do río');
  await app.tap('Gardar');
  await app.tap('Feito');
  await app.tap('Gardar borrador');
  await app.setOffline(false);
  await expect(app.text('Sincronizada')).toBeVisible();

  await otherPhone.signIn(farmer);
  await otherPhone.openHolding();
  await otherPhone.goTo('Actions');
  const search = otherPhone.field('Buscar observacións e produtos');
  await search.fill('agro');
  await expect(otherPhone.rows()).toHaveCount(0);
  await search.fill('VEIGA');
  await expect(otherPhone.rows()).toContainText(['A Veiga e 1 máis']);
  await otherPhone.startAction('Sega', 'veiga');
  await expect(otherPhone.part('recap')).toHaveText('A Veiga · 1,2 ha');
  await otherPhone.tap('As do río');
  await expect(otherPhone.part('recap')).toHaveText('A Veiga, Recinto 12-103-1 · 2,5 ha');
});
