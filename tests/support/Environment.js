const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// A test's own process.env is a copy, so the real one is reached from here.
module.exports = class Environment extends ReactNativeEnvironment {
    async setup() {
        await super.setup();

        this.global.setTimeZone = zone => { process.env.TZ = zone; };
    }
};
