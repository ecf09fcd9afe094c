import { content, treatment } from '../support/farm';
import { desk } from '../support/site';
import { daysAgo, expect, idOf, past, test } from './fixtures';

const draft = () => past('draft', content({ date: daysAgo(1) }));

test('acceptance 1: a draft saved offline is listed as queued, and the badge shows 1', async ({
  app,
  arrive,
}) => {
  const farmer = await arrive();
  await app.setOffline(true);
  await app.goTo('Actions');
  await expect(app.text('Aínda non hai actuacións. Prema + para rexistrar unha')).toBeVisible();
  await app.recordPruning();

  await expect(app.rows()).toHaveText([/Poda.*Recinto 12-101-1.*Borrador/]);
  await expect(app.rows().getByRole('img', { name: 'Na cola' })).toBeVisible();
  await expect(app.badge(1)).toBeVisible();

  await app.syncNow();
  await expect(app.toast()).toHaveText('Sen conexión. Os cambios quedan no dispositivo');
  expect(await farmer.records()).toEqual([]);
});

test('acceptance 2: the draft syncs by itself when the network returns', async ({
  app,
  arrive,
}) => {
  const farmer = await arrive();
  await app.setOffline(true);
  await app.goTo('Actions');
  await app.recordPruning('Sen cobertura');
  await expect(app.badge(1)).toBeVisible();

  await app.setOffline(false);
  await expect(app.badge(0)).toBeVisible({ timeout: 60_000 });
  await expect(app.rows().getByRole('img', { name: 'Sincronizada' })).toBeVisible();
  expect(await farmer.records()).toMatchObject([
    { status: 'draft', content: { notes: 'Sen cobertura' } },
  ]);
});

test('acceptance 5: finalising a draft makes it pending, and records the change', async ({
  app,
  arrive,
}) => {
  const farmer = await arrive();
  await app.recordPruning();
  await app.openRow();
  await app.confirm('Finalizar');

  await expect(app.part('history')).toHaveText(/Borrador.*Pendente de validación.*Neste teléfono/);
  await expect.poll(farmer.records).toMatchObject([{ status: 'pending_validation' }]);
});

test("acceptance 6: the registry's validation arrives, and Edit and Delete are gone", async ({
  app,
  arrive,
}) => {
  const farmer = await arrive();
  await app.recordPruning('', 'Finalizar');
  await expect.poll(farmer.records).toHaveLength(1);
  await desk.validate(idOf((await farmer.records())[0]));

  await app.syncNow();
  await app.openRow('Finalizada');
  await expect(app.part('history')).toHaveText(/Finalizada.*No rexistro/);
  await expect(app.button('Duplicar')).toBeVisible();
  await expect(app.button('Editar')).toBeHidden();
  await expect(app.button('Eliminar')).toBeHidden();
});

test('acceptance 7: a 422 returns the action to an editable Draft, with the reason', async ({
  app,
  arrive,
}) => {
  const farmer = await arrive();
  await app.setOffline(true);
  await app.recordPruning('', 'Finalizar');
  await desk.refuseNext({ holdingId: farmer.holdingId, reason: 'enclosure not in holding' });
  await app.setOffline(false);
  await app.syncNow();

  await expect(app.rows()).toHaveText([/enclosure not in holding.*Borrador/]);
  await app.rows().click();
  await expect(app.alerts()).toContainText('enclosure not in holding');
  await app.tap('Editar');
  await app.chooseLand('12-102-1');
  await app.tap('Finalizar');
  await expect.poll(farmer.records).toMatchObject([{ status: 'pending_validation' }]);
  await expect(app.part('history')).toContainText('enclosure not in holding');
});

test("conflict: the registry's version wins, and a copy shows what differs", async ({
  app,
  arrive,
}) => {
  const farmer = await arrive(past('draft', treatment({}, { date: daysAgo(1) })));
  await app.setOffline(true);
  await app.openRow();
  await app.tap('Editar');
  await app.field('Dose').fill('3');
  await app.tap('Gardar borrador');
  await expect(app.part('history')).toBeVisible();
  await app.goBack();

  await desk.edit({ ...idOf((await farmer.records())[0]), values: treatment({ dose: 2 }).values });
  await app.setOffline(false);
  await expect(app.rows()).toHaveCount(2);
  await expect(app.badge(1)).toBeVisible();
  await app.checkbox('1 en conflito').click();
  await expect(app.rows()).toHaveText([/Borrador.*Conflito/]);

  await app.rows().click();
  await expect(app.part('difference')).toHaveText(['DoseNesta copia3No rexistro2']);
  await app.tap('Usar os meus valores');
  await expect.poll(farmer.records).toMatchObject([{ content: { values: { dose: 3 } } }]);
});

test('outage: a change waits with its next try shown, and goes with Sync now', async ({
  app,
  arrive,
}) => {
  const { citizenId, records } = await arrive(draft());
  await desk.setOutage({ citizenId, status: 503 });
  await app.openRow();
  await app.confirm('Eliminar');
  await app.badge(1).click();
  await expect(app.rows()).toHaveText([/Eliminación por enviar · Próximo intento: \d\d:\d\d/]);
  await expect(app.text('O rexistro non responde')).toBeVisible();

  await desk.setOutage({ citizenId, status: null });
  await app.syncNow();
  await expect(app.toast()).toHaveText('Sincronización rematada. 1 cambio enviado');
  expect(await records()).toEqual([]);
});

test("two phones: what one records appears on the other, with nobody's tap", async ({
  app,
  arrive,
  otherPhone,
}) => {
  await otherPhone.signIn(await arrive(draft()));
  await otherPhone.openHolding();
  await otherPhone.syncNow();
  await otherPhone.goTo('Actions');
  await expect(otherPhone.rows()).toHaveCount(1);

  await app.recordPruning('Desde o outro');
  await expect(otherPhone.text('Desde o outro')).toBeVisible();
});
