const { TestEnvironment } = require("jest-environment-node");

const SYSTEM_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/**
 * Adds `globalThis.setTimeZone(name)`, which lasts until the end of the test. A test cannot set TZ
 * itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  handleTestEvent(event) {
    if (event.name === "test_done") process.env.TZ = SYSTEM_TIME_ZONE;
  }
};
