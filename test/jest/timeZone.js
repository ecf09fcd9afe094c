const { TestEnvironment } = require('jest-environment-node');

/** Lets a test move the device to another time zone, which its own copy of `process.env` cannot. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.ownZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setTimeZone = (zone) => void (process.env.TZ = zone);
  }

  async teardown() {
    process.env.TZ = this.ownZone;
    await super.teardown();
  }
};
