import { ACTION_TYPES } from '../../dev/registry/ledger';
import { at, content, ref, treatment } from '../support/farm';
import { desk } from '../support/site';
import { daysAgo, expect, past, test } from './fixtures';

const TREATMENT = 'Tratamento fitosanitario';
const COPPER = { product: 'Cobrex 50', dose: '2,5', unit: 'kg/ha' };

test('acceptance 3: Finalise flags an empty dose, scrolls to it, and the action stays a draft', async ({
  app,
  arrive,
}) => {
  const farmer = await arrive();
  await app.startAction(TREATMENT);
  await app.fillProduct({ ...COPPER, dose: '' });
  await app.field('Observacións').fill('Ao final do formulario');
  await app.tap('Finalizar');

  await expect(app.alerts()).toHaveText([/Campo obrigatorio/]);
  await expect(app.alerts().locator('..')).toContainText('Dose');
  await expect(app.field('Dose')).toBeInViewport();

  await app.tap('Gardar borrador');
  await expect.poll(farmer.records).toMatchObject([{ status: 'draft' }]);
});

test('acceptance 4: a treated area above the chosen 2.5 ha blocks Finalise', async ({
  app,
  arrive,
}) => {
  const farmer = await arrive();
  await app.goTo('Actions');
  await app.startAction(TREATMENT, '12-101-1', '12-103-1');
  await expect(app.field('Superficie tratada')).toHaveValue('2,5');
  await app.fillProduct(COPPER);
  await app.field('Superficie tratada').fill('3');
  await app.tap('Finalizar');
  await expect(app.alerts()).toHaveText([/Supera as 2,5 ha do terreo escollido/]);
  expect(await farmer.records()).toEqual([]);

  await app.chooseLand('12-102-1');
  await expect(app.field('Superficie tratada')).toHaveValue('3');
  await expect(app.alerts()).toHaveCount(0);
});

/** Fills a field as a user would, and returns what the registry should then hold. */
async function fillField(app, { key, kind, labelGl, options, whole }) {
  if (kind === 'bool')
    return app
      .checkbox(labelGl)
      .click()
      .then(() => true);
  if (kind === 'date')
    return app
      .dateField(labelGl)
      .fill(daysAgo(0))
      .then(() => daysAgo(0));
  if (kind === 'select')
    return app.select(labelGl, options[1].labelGl).then(() => options[1].value);

  const texts = {
    number: whole ? ['2', 2] : ['1,25', 1.25],
    text: [` Ñu «${key}» `, `Ñu «${key}»`],
  };
  const [typed, stored] = key === 'startTime' ? ['8.30', '08:30'] : texts[kind];
  await app.field(labelGl).fill(typed);
  return stored;
}

for (const types of [ACTION_TYPES.slice(0, 9), ACTION_TYPES.slice(9)]) {
  test(`every type: ${types.map(({ code }) => code).join(', ')} read back equal from the registry`, async ({
    app,
    arrive,
  }) => {
    const farmer = await arrive();
    const expected = [];
    for (const type of types) {
      await app.startAction(type.labelGl);
      await expect(app.field('Observacións')).toBeVisible();
      const more = app.page.getByRole('button', { name: 'Máis datos' });
      if (await more.isVisible()) await more.click();

      const values = {};
      for (const field of type.fields) values[field.key] = await fillField(app, field);
      await app.tap('Finalizar');
      await expect(app.part('history')).toContainText('Pendente de validación');
      await app.goBack();
      expected.push([
        'pending_validation',
        content({ typeCode: type.code, date: daysAgo(0), elementRefs: [ref('e2')], values }),
      ]);
    }
    await expect(app.badge(0)).toBeVisible();
    const records = await farmer.records();
    expect(new Set(records.map((record) => [record.status, record.content]))).toEqual(
      new Set(expected)
    );
  });
}

test('tank mix: up to eight products, each with its dose and the total needed', async ({
  app,
  arrive,
}) => {
  const farmer = await arrive();
  const add = app.button('Engadir un produto á mestura');
  await app.startAction(TREATMENT);
  for (let lines = 1; lines < 8; lines++) await add.click();
  await expect(add).toBeHidden();

  await app.fillProduct(COPPER);
  await app.fillProduct({ product: 'Sobra', dose: '9', unit: 'l/ha' }, 2);
  await app.fillProduct({ product: 'Xofremil', dose: '400', unit: 'g/hl' }, 3);
  await app.tap('Quitar o produto 2');
  await expect(app.text('Produto necesario: 3,5 kg')).toBeVisible();
  await expect(app.text('Indique o volume de caldo')).toBeVisible();
  await app.field('Volume de caldo').fill('500');
  await expect(app.text('Produto necesario: 2,8 kg')).toBeVisible();
  await expect(app.part('recap')).toHaveText(
    'Recinto 12-102-1 · 1,4 haCobrex 50: 2,5 kg/ha · Xofremil: 400 g/hl'
  );

  await app.tap('Finalizar');
  await expect.poll(farmer.records).toHaveLength(1);
  expect((await farmer.records())[0].content.values).toEqual({
    ...{ product: 'Cobrex 50', dose: 2.5, doseUnit: 'kg_ha' },
    ...{ product_2: 'Xofremil', dose_2: 400, doseUnit_2: 'g_hl' },
    ...{ treatedAreaHa: 1.4, sprayVolume: 500, crop: 'Vide (Albariño)' },
  });
});

test('numbers: typed key by key they are read right, and 1.500 is queried', async ({
  app,
  arrive,
}) => {
  const farmer = await arrive();
  await app.startAction(TREATMENT);
  const dose = app.field('Dose');
  for (const [typed, read] of [
    ['1,5', '1,5'],
    ['1.5', '1,5'],
    ['0,05', '0,05'],
    ['1.234,5', '1234,5'],
  ]) {
    await dose.clear();
    await dose.pressSequentially(typed);
    await expect(dose).toHaveValue(typed);
    await expect(app.part('recap')).toHaveText(new RegExp(`ha${read}$`));
  }

  await dose.fill('1.500');
  await app.tap('Gardar borrador');
  await expect(app.alerts()).toContainText('É 1,5 ou 1500?');
  await app.tap('1500');
  await app.button('Gardar borrador').evaluate((button) => [button.click(), button.click()]);
  await expect.poll(farmer.records).toMatchObject([{ content: { values: { dose: 1500 } } }]);
});

test('unfinished form: typing survives a kill and leaving, until it is discarded', async ({
  app,
  arrive,
}) => {
  await arrive();
  const offer = app.page.getByRole('button', { name: 'Formulario sen gardar' });
  await app.startAction('Poda');
  await app.field('Observacións').pressSequentially('A medio escribir', { delay: 60 });
  // Nobody can kill an app within the few milliseconds that the last key takes to reach the disk.
  await app.page.waitForTimeout(1000);
  await app.restart();

  await offer.click();
  await expect(app.field('Observacións')).toHaveValue('A medio escribir');
  await app.goBack();
  await expect(app.toast()).toContainText('queda no teléfono');

  await offer.click();
  await app.confirm('Descartar os cambios');
  await expect(app.map()).toBeVisible();
  await expect(offer).toBeHidden();
});

test('duplicate: dated today, without the old point, notes or observations', async ({
  app,
  arrive,
}) => {
  const old = treatment(
    { applicator: '36-1', efficacy: 'good' },
    { date: daysAgo(40), notes: 'Choveu', ...at(5, 5), gpsAccuracyM: 4 }
  );
  const farmer = await arrive(past('finalised', old));
  await app.openRow();
  await app.tap('Duplicar');
  await app.tap('Gardar borrador');

  await expect.poll(farmer.records).toHaveLength(2);
  expect((await farmer.records())[1].content).toEqual(
    treatment({ applicator: '36-1' }, { date: daysAgo(0) })
  );
});

test('removed land: old actions still name it, and a draft needs another before Finalise', async ({
  app,
  arrive,
}) => {
  const onThird = content({ date: daysAgo(2), elementRefs: [ref('e3')] });
  const farmer = await arrive(past('finalised', onThird), past('draft', onThird));
  const { land } = farmer.farms[0];
  await desk.replaceLand({ ...land, version: '2', enclosures: land.enclosures.slice(0, 2) });
  await app.syncNow();

  await app.openRow('Finalizada');
  await expect(app.text('36:6:0:0:12:103:1 · 1,3 ha · Xa non está na explotación')).toBeVisible();
  await app.goBack();

  await app.openRow('Borrador');
  await app.confirm('Finalizar');
  await expect(app.alerts()).toContainText('Hai terreo que xa non está na explotación');
  await app.chooseLand('12-101-1');
  await app.tap('Finalizar');
  await expect.poll(farmer.records).toMatchObject([{}, { content: { elementRefs: [ref('e1')] } }]);
});
