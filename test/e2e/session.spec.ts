import { smallFarm } from '../support/farm';
import { desk, enrolCitizen } from '../support/site';
import { expect, test } from './fixtures';

async function queueTwo(app) {
  await app.setOffline(true);
  await app.recordPruning('Primeira');
  await app.recordPruning('Segunda');
  await expect(app.badge(2)).toBeVisible();
}

const storedText = (page) =>
  page.evaluate(async () => {
    async function textIn(folder) {
      let text = '';
      for await (const entry of folder.values()) {
        text += await (entry.kind === 'file' ? (await entry.getFile()).text() : textIn(entry));
      }
      return text;
    }
    return (
      JSON.stringify([localStorage, await caches.keys()]) +
      (await textIn(await navigator.storage.getDirectory()))
    );
  });

async function endSession(page) {
  await page.route(/securetoken/, (route) =>
    route.fulfill({ status: 400, json: { error: { message: 'TOKEN_EXPIRED' } } })
  );
  await page.clock.setSystemTime(Date.now() + 2 * 60 * 60 * 1000);
}

test('acceptance 11: signing out with unsent work warns, and cancelling keeps it', async ({
  app,
  arrive,
}) => {
  await arrive();
  await queueTwo(app);
  await app.goTo('Settings');
  await app.tap('Pechar sesión');
  await expect(app.alerts()).toHaveText(/Hai traballo sen enviar2 actuacións/);

  await app.tap('Cancelar');
  await app.goTo('Actions');
  await expect(app.rows()).toHaveCount(2);
  await expect(app.badge(2)).toBeVisible();
});

test("shared phone: the next person sees and sends nothing of the last one's", async ({
  app,
  arrive,
}) => {
  async function handOverTo(citizen, holding) {
    await app.goTo('Settings');
    await app.confirm('Pechar sesión');
    await expect(app.heading('Xeira')).toBeVisible();
    await app.setOffline(false);
    await app.signIn(citizen);
    await app.openHolding(holding);
    await app.syncNow();
    await app.goTo('Actions');
  }

  const first = await arrive();
  const second = await enrolCitizen((id) => [smallFarm(id, 'A do veciño')]);
  await queueTwo(app);

  await handOverTo(second, 'A do veciño');
  await expect(app.text('Aínda non hai actuacións')).toBeVisible();
  await expect(app.badge(0)).toBeVisible();
  expect(await first.records()).toEqual([]);
  expect(await desk.actions({ holdingId: second.holdingId })).toEqual([]);

  await handOverTo(first, 'Viñas da Proba');
  await expect(app.rows()).toHaveCount(2);
  expect(await first.records()).toHaveLength(2);
});

test('sign-out: with nothing unsent, the records, tiles and tokens leave the phone', async ({
  app,
  arrive,
  page,
}) => {
  const farmer = await arrive();
  await app.recordPruning('Un segredo');
  await app.syncNow();
  await app.goTo('Settings');
  await expect(app.text(`DNI/NIE ***${farmer.nationalId.slice(3, 7)}**`)).toBeVisible();
  const traces = ['Un segredo', farmer.holdingId, 'refreshToken'];
  const tracesLeft = async () => {
    const text = await storedText(page);
    return [...traces, farmer.nationalId].filter((trace) => text.includes(trace));
  };
  expect(await tracesLeft()).toEqual(traces);

  await app.confirm('Pechar sesión');
  await expect(app.heading('Xeira')).toBeVisible();
  await expect.poll(tracesLeft).toEqual([]);
});

test('ended session: saving works, Sync asks for a sign-in, and each action goes once', async ({
  app,
  arrive,
  page,
}) => {
  const farmer = await arrive();
  await queueTwo(app);

  await endSession(page);
  await app.setOffline(false);
  await app.syncNow();
  await expect(app.toast()).toHaveText('A sesión caducou. Inicie sesión de novo para sincronizar');
  expect(await farmer.records()).toEqual([]);

  await page.unroute(/securetoken/);
  await app.identify(farmer.name, 'Iniciar sesión de novo');
  await expect(app.badge(0)).toBeVisible({ timeout: 60_000 });
  expect(await farmer.records()).toHaveLength(2);
});

test('ended session: if someone else signs in, what the registry has leaves the phone', async ({
  app,
  arrive,
  page,
}) => {
  await arrive();
  await app.recordPruning('Un segredo');
  await app.syncNow();
  expect(await storedText(page)).toContain('Un segredo');
  await endSession(page);
  await app.syncNow();

  await page.unroute(/securetoken/);
  const neighbour = await enrolCitizen((id) => [smallFarm(id, 'A do veciño')]);
  await app.identify(neighbour.name, 'Iniciar sesión de novo');
  await app.openHolding('A do veciño');
  await expect.poll(async () => (await storedText(page)).includes('Un segredo')).toBe(false);
});
