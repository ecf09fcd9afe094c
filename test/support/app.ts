import { expect } from '@playwright/test';
import { createTranslator } from '@xeira/mobile/src/i18n';

import { portOf, urlOf } from '../../dev/addresses';
import { site } from './site';

/** Drives the app as a user does: by the words on the screen, in one language. */
export function driveApp(page, language = 'gl') {
  const { t } = createTranslator(language);
  const role = (kind) => (name) => page.getByRole(kind, { name, exact: true });

  const app = {
    page,
    t,
    button: role('button'),
    radio: role('radio'),
    checkbox: role('checkbox'),
    field: role('textbox'),
    heading: role('heading'),
    // Screens that are covered stay in the page.
    text: (words) => page.getByText(words).filter({ visible: true }).first(),
    part: (id) => page.getByTestId(id).filter({ visible: true }),
    rows: () => app.part('action-row'),
    alerts: () => page.getByRole('alert'),
    toast: () => page.getByRole('status'),
    badge: (count) => app.button(t('sync.unsent', { count })),
    map: () => page.locator('.xeira-map').filter({ visible: true }),
    shapes: () => app.map().locator('path'),
    dateField: (label) =>
      page.locator(`input[type=date][aria-label^="${label}:"]`).filter({ visible: true }),

    tap: (name) => app.button(name).click(),
    goTo: (tab) => page.getByRole('tab', { name: t(`tabs.${tab}`) }).click(),
    goBack: () => app.tap(t('common.back')),

    async confirm(name) {
      await app.tap(name);
      await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
    },

    async select(label, option) {
      await page
        .locator(`[role=button][aria-label^="${label}:"]`)
        .filter({ visible: true })
        .click();
      await app.radio(option).click();
    },

    /** Answers the identity service's page, which the given button opens. */
    async identify(answer, button = t('signIn.asCitizen')) {
      const [popup] = await Promise.all([page.waitForEvent('popup'), app.tap(button)]);
      await popup.getByRole('button', { name: answer }).click({ noWaitAfter: true });
    },

    launch: () => page.goto(urlOf(site, 'app')),

    async signIn(citizen) {
      await app.identify(citizen.name);
      await expect(app.heading(t('holdings.title'))).toBeVisible({ timeout: 60_000 });
    },

    async openHolding(name = 'Viñas da Proba') {
      await page.getByRole('button', { name }).click();
      await expect(app.shapes().first()).toBeAttached({ timeout: 60_000 });
    },

    async restart() {
      await page.reload();
      await app.openHolding();
    },

    async chooseLand(...names) {
      await app.part('land-field').getByRole('button').click();
      for (const name of names) {
        await app.field(t('land.search')).fill(name);
        await page.getByRole('checkbox', { name }).last().click();
      }
      await app.tap(t('common.done'));
    },

    async startAction(type, ...land) {
      await app.tap(t('form.new'));
      await app.tap(type);
      if (land.length > 0) await app.chooseLand(...land);
    },

    /** Ends on the tab where it began. */
    async recordPruning(notes = '', button = t('form.saveDraft')) {
      await app.startAction('Poda', '12-101-1');
      await app.field(t('action.notes')).fill(notes);
      await app.tap(button);
      await expect(app.part('history')).toBeVisible();
      await app.goBack();
    },

    async fillProduct({ product, dose, unit, days }, line = 1) {
      const on = (label) => (line === 1 ? label : `${label} (${line})`);
      await app.field(on('Produto')).fill(product);
      await app.field(on('Dose')).fill(dose);
      await app.select(on('Unidade da dose'), unit);
      if (days) await app.field(on('Prazo de seguridade')).fill(days);
    },

    async syncNow() {
      await app.goTo('Sync');
      await app.tap(t('sync.now'));
      await expect(app.toast()).toHaveText(/[^…]$/);
      await expect(app.button(t('sync.now'))).toBeEnabled();
    },

    async openRow(words = '') {
      await app.goTo('Actions');
      await app.rows().filter({ hasText: words }).first().click();
    },

    /** Taps so many metres east and north of the small farm's corner, going by its drawn shapes. */
    async tapFarm(east, north) {
      const farm = await app
        .map()
        .locator('svg > g')
        .evaluate((all) => all.getBoundingClientRect().toJSON());
      await page.mouse.click(
        farm.left + (farm.width * east) / 390,
        farm.bottom - (farm.height * north) / 100
      );
    },

    standAt: ({ lat, lng }, accuracy = 5) =>
      page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy }),

    setOffline: (isOffline) => page.context().setOffline(isOffline),

    /** For an offline launch, since a page that is really offline cannot load itself. */
    cutOff: (...parts) =>
      page.context().route(
        (url) => parts.some((part) => Number(url.port) === portOf(site, part)),
        (route) => route.abort()
      ),
  };
  return app;
}
