import { expect, test as base } from '@playwright/test';
import { dayInGalicia, plusDays } from '@xeira/domain';

import { driveApp } from '../support/app';
import { smallFarm } from '../support/farm';
import { desk, enrolCitizen } from '../support/site';
import { PHONE } from '../support/webApp';

export const test = base.extend({
  /** The app at its sign-in screen. A test fails if the page throws. */
  async app({ page }, provide) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    const app = driveApp(page);
    await app.launch();
    await provide(app);
    expect(errors).toEqual([]);
  },

  /** Signs a new farmer in, with the given past actions, and opens their small farm. */
  async arrive({ app }, provide) {
    await provide(async (...actions) => {
      const farmer = await enrolCitizen((id) => [{ ...smallFarm(id), actions }]);
      await app.signIn(farmer);
      await app.openHolding();
      return { ...farmer, records: () => desk.actions({ holdingId: farmer.holdingId }) };
    });
  },

  async otherPhone({ browser }, provide) {
    const context = await browser.newContext(PHONE);
    const app = driveApp(await context.newPage());
    await app.launch();
    await provide(app);
    await context.close();
  },
});

export { expect };

export const daysAgo = (days) => plusDays(dayInGalicia(new Date()), -days);

export const past = (status, content) => ({ status, content });

/** Names a record to the desk. */
export const idOf = ({ holdingId, remoteId }) => ({ holdingId, remoteId });
