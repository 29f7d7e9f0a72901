const { execFileSync } = require('node:child_process');

/** Returns the path of the `chromium` executable on PATH. */
function findChromium() {
  return execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
}

module.exports = { findChromium };
