const { readFileSync } = require('node:fs');
const path = require('node:path');

const css = readFileSync(path.join(__dirname, '../global.css'), 'utf8');

/** Returns the `--color-*` variables that global.css declares for `theme`, keyed by variable name. */
function readColorTokens(theme) {
  const declarations = css.split(`@variant ${theme}`)[1]?.split('}')[0] ?? '';
  const matches = [...declarations.matchAll(/(--color-[\w-]+): (.+);/g)];
  return Object.fromEntries(matches.map((match) => match.slice(1)));
}

/** Returns the value of `--color-<token>` in `theme`, which is "light" or "dark". */
function readColorToken(theme, token) {
  const color = readColorTokens(theme)[`--color-${token}`];
  if (!color) throw new Error(`global.css has no --color-${token} in theme "${theme}"`);
  return color;
}

module.exports = { readColorToken, readColorTokens };
