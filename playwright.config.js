const chromiumPath = require('./scripts/chromiumPath');

module.exports = {
    testDir: 'tests/browser',
    testMatch: '*.spec.js',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    timeout: 180000,
    expect: { timeout: 15000 },
    reporter: 'list',
    use: {
        actionTimeout: 20000,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'America/New_York',
        launchOptions: { executablePath: chromiumPath() },
    },
};
