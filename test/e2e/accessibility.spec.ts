import axe from 'axe-core';

import { content, ref, smallFarm, treatment } from '../support/farm';
import { enrolCitizen } from '../support/site';
import { daysAgo, expect, past, test } from './fixtures';

const CONTROLS =
  '[role=button], [role=tab], [role=radio], [role=checkbox], button, input, textarea';

async function faultsOn(page) {
  await page.evaluate(axe.source);
  return page.evaluate(async (controls) => {
    const moving = document
      .getAnimations()
      .filter((each) => each.effect.getTiming().iterations === 1);
    await Promise.allSettled(moving.map((animation) => animation.finished));

    const { violations } = await window.axe.run();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));

    const small = [...document.querySelectorAll(controls)]
      // A checkbox's target is its whole row.
      .map((control) =>
        control.type === 'checkbox' ? control.closest('[tabindex="-1"]') : control
      )
      .filter((control) => {
        const { width, height } = control.getBoundingClientRect();
        return width > 0 && Math.round(Math.min(width, height)) < 48;
      });
    return [
      ...serious,
      ...small.map((control) => `under 48 dp: ${control.outerHTML.slice(0, 200)}`),
    ];
  }, CONTROLS);
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(() => {
    test.use({ colorScheme, viewport: { width: 360, height: 640 } });

    test(`accessibility: every screen passes axe and has 48 dp targets, in the ${colorScheme} theme`, async ({
      app,
      page,
    }) => {
      async function check(heading) {
        await expect(app.heading(heading).first()).toBeVisible();
        expect.soft(await faultsOn(page), heading).toEqual([]);
      }
      async function visit(open, heading, leave = 'Volver') {
        await page.getByRole('button', { name: open }).first().click();
        await check(heading);
        await app.tap(leave);
      }

      const actions = [
        past(
          'draft',
          treatment({ safetyDays: 60 }, { date: daysAgo(28), elementRefs: [ref('e2')] })
        ),
        past('finalised', content({ elementRefs: [ref('e2')] })),
      ];
      await check('Xeira');
      await app.signIn(
        await enrolCitizen((id) => [{ ...smallFarm(id), actions }, smallFarm(`${id}-b`, 'Outra')])
      );
      await expect(app.text('Outra')).toBeVisible();
      await check('As súas explotacións');

      await app.openHolding();
      await check('Mapa');
      await visit('Capas', 'Capas', 'Pechar');
      await app.tapFarm(60, 50);
      await check('Recinto 12-101-1');
      await visit('Poñerlle nome', 'Poñerlle nome', 'Pechar');
      await app.goBack();
      await expect(async () => {
        await page.getByTitle('2 actuacións').click({ timeout: 2000 });
        await expect(app.rows()).toHaveCount(2, { timeout: 2000 });
      }).toPass();
      await check('Actuacións neste punto');
      await app.goBack();

      await app.setOffline(true);
      await app.tap('Nova actuación');
      await check('Nova actuación');
      await app.tap('Pastoreo');
      await app.tap('Máis datos');
      await app.tap('Finalizar');
      await check('Pastoreo');
      await visit('Recinto 12-102-1', 'Escoller o terreo');
      await visit('Escoller no mapa', 'Escoller no mapa');
      await visit('Poñer o marcador a man', 'Poñer o marcador a man');
      await app.tap('Gardar borrador');
      await check('Historial de estados');
      await visit('Eliminar', 'Eliminar o borrador?', 'Cancelar');
      await app.goBack();

      await app.goTo('Actions');
      await expect(app.rows()).toHaveCount(3);
      await check('Actuacións');
      for (const sheet of ['Estado', 'Tipo', 'Datas', 'Exportar'])
        await visit(sheet, sheet, 'Pechar');
      await visit('Terreo', 'Filtrar por terreo');
      await app.goTo('Sync');
      await check('1 cambio sen enviar');
      await app.goTo('Settings');
      await check('Configuración');
      await visit('Pechar sesión', 'Pechar a sesión?', 'Cancelar');
    });
  });
}
