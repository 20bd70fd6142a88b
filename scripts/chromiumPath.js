const which = require('which');

/** The system's browser: CHROMIUM_PATH, or the one on PATH. */
module.exports = () => process.env.CHROMIUM_PATH ?? which.sync('chromium');
