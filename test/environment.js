const { TestEnvironment } = require('jest-environment-node')

/** Gives tests `setTimeZone`. Their own `process.env` is a copy, so only the environment can move the real zone. */
module.exports = class ZonedEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native']

  async setup() {
    await super.setup()
    this.global.setTimeZone = zone => {
      process.env.TZ = zone
    }
    this.global.setTimeZone('UTC')
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') {
      this.global.setTimeZone('UTC')
    }
  }
}
