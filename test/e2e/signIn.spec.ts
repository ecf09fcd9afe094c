import { driveApp } from '../support/app';
import { smallFarm } from '../support/farm';
import { desk, enrolCitizen } from '../support/site';
import { expect, test } from './fixtures';

test('acceptance 10: someone with no holdings sees the empty message', async ({ app }) => {
  await app.signIn(await enrolCitizen(() => []));
  await expect(app.text('Non hai explotacións vinculadas á súa identidade')).toBeVisible();

  await app.tap('Configuración');
  await app.confirm('Pechar sesión');
  await expect(app.heading('Xeira')).toBeVisible();
});

test('sign-in: cancelling, or having no connection, says so and stays', async ({ app }) => {
  await app.identify('Cancel');
  await expect(app.alerts()).toContainText('Cancelouse o inicio de sesión');

  await app.setOffline(true);
  await app.tap(app.t('signIn.asCitizen'));
  await expect(app.alerts()).toContainText('Cómpre conexión para iniciar sesión');
});

test('sign-in: a stored session opens with no back end, on the downloaded holdings only', async ({
  app,
}) => {
  await app.signIn(await enrolCitizen((id) => [smallFarm(id), smallFarm(`${id}-b`, 'A outra')]));
  await expect(app.text('A outra')).toBeVisible();
  await app.openHolding();

  await app.cutOff('auth', 'firestore', 'functions');
  await app.page.reload();
  await expect(app.text('Só se amosan as explotacións xa descargadas')).toBeVisible();
  await expect(app.text('A outra')).toBeHidden();
  await app.openHolding();
  await app.recordPruning();
  await expect(app.badge(1)).toBeVisible();
});

test('many holdings: a representative searches 80, downloads them all and sees what is pending', async ({
  app,
}) => {
  const { citizenId, farms, ...person } = await enrolCitizen((id) =>
    Array.from({ length: 80 }, (_, index) => {
      const farm = smallFarm(`${id}-${index}`, `Gandería ${String(index).padStart(2, '0')}ª`);
      return { ...farm, holding: { ...farm.holding, role: 'representative' } };
    })
  );
  const cards = app.page.getByRole('button', { name: 'Gandería' });
  await app.signIn(person);
  await app.tap('Descargar todas');
  await expect(app.page.getByRole('progressbar')).toContainText('de 80');
  await expect(app.toast()).toHaveText('80 explotacións descargadas', { timeout: 150_000 });

  await app.field('Nome, código ou concello').fill('GANDERIA 79ª');
  await expect(cards).toHaveCount(1);
  await app.openHolding('Gandería 79ª');
  await desk.refuseNext({ holdingId: farms[79].holding.id, reason: 'Non vale' });
  await app.recordPruning('Rexeitada');
  await expect(app.toast()).toContainText('1 cambio rexeitado');
  await desk.setOutage({ citizenId, status: 503 });
  await app.recordPruning('Na cola');

  await app.goTo('Settings');
  await app.page.getByRole('button', { name: 'Cambiar de explotación' }).click();
  await app.field('Nome, código ou concello').fill('79ª');
  await expect(cards).toHaveText([/Representante.*2 sen enviar.*1 rexeitada/]);

  await app.field('Nome, código ou concello').fill('40ª');
  await app.openHolding('Gandería 40ª');
  await app.badge(2).click();
  await app.rows().filter({ hasText: 'Non vale' }).click();
  await expect(app.alerts()).toContainText('Non vale');
});

test.describe('on a phone set to Spanish', () => {
  test.use({ locale: 'es-ES' });

  test('acceptance 12: switching to Galician changes every label, and is remembered', async ({
    app,
    page,
  }) => {
    async function expectWords(driver, words) {
      await driver.goTo('Map');
      await driver.startAction(words.type);
      await driver.dateField(words.date).fill('2020-06-15');
      await driver.select(words.field, words.option);
      await driver.tap('Finalizar');
      await expect(driver.alerts()).toContainText(words.errors);
      await expect(driver.text(words.day)).toBeVisible();
      await expect(driver.text('m³/ha')).toBeVisible();
      await driver.goBack();
    }

    const spanish = driveApp(page, 'es');
    await spanish.signIn(await enrolCitizen((id) => [smallFarm(id)]));
    await spanish.openHolding();
    await expectWords(spanish, {
      type: 'Riego',
      date: 'Fecha',
      field: 'Sistema de riego',
      option: 'Aspersión fija',
      day: '15 de junio de 2020',
      errors: ['La fecha no puede ser de hace más de un año', 'Campo obligatorio'],
    });

    await spanish.goTo('Settings');
    await spanish.radio('Galego').click();
    await expect(page.getByRole('tab')).toContainText([
      'Mapa',
      'Actuacións',
      'Sincronizar',
      'Configuración',
    ]);
    await app.restart();
    await expectWords(app, {
      type: 'Rega',
      date: 'Data',
      field: 'Sistema de rega',
      option: 'Aspersión fixa',
      day: '15 de xuño de 2020',
      errors: ['A data non pode ser de hai máis dun ano', 'Campo obrigatorio'],
    });
  });
});
