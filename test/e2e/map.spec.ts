import { distanceToShapeM } from '@xeira/domain';

import { at, box, content, ref, treatment } from '../support/farm';
import { daysAgo, expect, past, test } from './fixtures';

test('acceptance 8: a tap on an enclosure shows its identifiers, area and actions', async ({
  app,
  arrive,
}) => {
  await arrive(
    past('finalised', content({ notes: 'No recinto', ...at(10, 10) })),
    past(
      'finalised',
      content({
        notes: 'Polo cultivo',
        date: '2026-01-01',
        elementRefs: [ref('c1')],
        ...at(200, 10),
      })
    ),
    past('draft', content({ notes: 'Noutro', elementRefs: [ref('e3')] }))
  );
  await app.tapFarm(90, 80);

  await expect(app.heading('Recinto 12-101-1')).toBeVisible();
  for (const fact of ['36:6:0:0:12:101:1', '1,2 ha', 'Vide (Albariño)', 'VI · Viñedo']) {
    await expect(app.text(fact)).toBeVisible();
  }
  await expect(app.rows()).toContainText(['No recinto', 'Polo cultivo']);

  await app.tap('Unidade de produción');
  await expect(app.heading('O Souto')).toBeVisible();
  await app.goBack();
  await app.page.getByTitle('Actuación: Borrador').click();
  await expect(app.text('Noutro')).toBeVisible();
});

test.describe('without the location permission', () => {
  test.use({ permissions: [] });

  test('acceptance 9: a banner appears, and a pin placed by hand is accepted', async ({
    app,
    arrive,
  }) => {
    const farmer = await arrive();
    await expect(app.button('Centrar na miña posición')).toBeDisabled();
    await app.tap('Nova actuación');
    await expect(app.button('Sen permiso para o GPS Abrir a configuración')).toBeVisible();

    await app.tap('Poda');
    await app.page.getByRole('button', { name: 'Poñer o marcador a man' }).click();
    await expect(app.shapes().first()).toBeAttached();
    await app.map().click();
    await app.tap('Feito');
    await app.tap('Finalizar');

    await expect.poll(farmer.records).toMatchObject([{ status: 'pending_validation' }]);
    const [{ content: saved }] = await farmer.records();
    expect(saved.gpsAccuracyM).toBeNull();
    expect(distanceToShapeM(saved, box(180, 40, 200, 60))).toBe(0);
  });
});

test('four taps: standing in a parcel, +, the type, a product used before, Finalise', async ({
  app,
  arrive,
}) => {
  const remembered = {
    registrationNumber: 'ES-1',
    dose: 2.5,
    safetyDays: 21,
    applicator: '36-1',
    equipment: 'Manual',
  };
  const farmer = await arrive(past('finalised', treatment({ ...remembered, efficacy: 'good' })));
  await app.standAt(at(330, 80));
  await expect(app.page.getByTitle('A súa posición')).toBeVisible();

  for (const tap of ['Nova actuación', 'Tratamento fitosanitario', 'Cobrex 50', 'Finalizar']) {
    await expect(app.button(tap)).toBeInViewport({ ratio: 1 });
    await app.tap(tap);
  }

  await expect.poll(farmer.records).toMatchObject([{}, { status: 'pending_validation' }]);
  expect((await farmer.records())[1].content).toEqual(
    treatment(
      { ...remembered, treatedAreaHa: 1.3 },
      { date: daysAgo(0), elementRefs: [ref('e3')], ...at(330, 80), gpsAccuracyM: 5 }
    )
  );
});

test('GPS: the first fix of 50 m or better is taken and held, and neighbours are offered', async ({
  app,
  arrive,
}) => {
  const farmer = await arrive();
  await app.startAction('Poda');
  for (const accuracy of [120, 51]) {
    await app.standAt(at(130, 50), accuracy);
    await expect(app.text(`A precisión é de ${accuracy} m`)).toBeVisible();
  }
  await app.standAt(at(130, 50), 50);
  await expect(app.text('GPS, precisión de 50 m')).toBeVisible();
  await app.standAt(at(630, 50), 5);

  await app.tap('Recinto 12-101-1');
  await app.tap('Gardar borrador');
  const held = { ...at(130, 50), gpsAccuracyM: 50, elementRefs: [ref('e1')] };
  await expect.poll(farmer.records).toMatchObject([{ content: held }]);

  await app.tap('Editar');
  await app.chooseLand('12-103-1', '12-101-1');
  await expect(app.text('O punto queda a 130 m do terreo escollido')).toBeVisible();
  await app.tap('Levar o marcador dentro');
  await expect(app.text('Marcador posto a man')).toBeVisible();
});

test('GPS: an accurate fix that is 20 minutes old is not used', async ({ app, arrive, page }) => {
  const farmer = await arrive();
  await page.clock.setSystemTime(Date.now() + 20 * 60_000);
  await app.standAt(at(330, 80));
  await app.startAction('Poda');
  await expect(app.text('Buscando sinal de GPS')).toBeVisible();
  await app.tap('Gardar borrador');
  await expect
    .poll(farmer.records)
    .toMatchObject([{ content: { lat: null, elementRefs: [ref('e2')] } }]);
});

test('layers: each can be switched off, and the choice is remembered', async ({ app, arrive }) => {
  await arrive();
  await expect(app.shapes()).toHaveCount(5);
  await app.tap('Capas');
  for (const [layer, left] of [
    ['Recintos', 4],
    ['Cultivos', 2],
    ['Unidades de produción', 1],
  ]) {
    await app.checkbox(layer).click();
    await expect(app.shapes()).toHaveCount(left);
  }
  await app.restart();
  await expect(app.shapes()).toHaveCount(1);
});

test('offline map: shapes and stored tiles draw after a restart, and clearing frees the space', async ({
  app,
  arrive,
}) => {
  const tiles = app.map().locator('canvas[data-stored=exact]');
  await arrive();
  await app.goTo('Settings');
  await expect(app.button('Borrar os mapas gardados')).toBeVisible();
  await expect(app.page.getByRole('progressbar')).toBeHidden();

  await app.cutOff('auth', 'firestore', 'functions', 'tiles');
  await app.restart();
  await expect(app.shapes()).toHaveCount(5);
  await expect(tiles.first()).toBeVisible();

  await app.goTo('Settings');
  await expect(app.text(/^(?!0 )[\d,]+ MB de 200 MB/)).toBeVisible();
  await app.confirm('Borrar os mapas gardados');
  await expect(app.text(/^0 MB de 200 MB/)).toBeVisible();
  expect(await app.page.evaluate(() => caches.keys())).toEqual([]);
  await app.goTo('Map');
  await expect(tiles).toHaveCount(0);
  await expect(app.shapes()).toHaveCount(5);
});
