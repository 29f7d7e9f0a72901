// Prints the size of the Hermes bundles in dist/, and fails when Android's exceeds the budget.
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const ANDROID_BUDGET_MB = 11;
const BYTES_PER_MB = 1_000_000;

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

function getBundleSizeMb(platform) {
  return statSync(path.join('dist', fileMetadata[platform].bundle)).size / BYTES_PER_MB;
}

for (const platform of ['ios', 'android']) {
  console.log(`${platform} bytecode: ${getBundleSizeMb(platform).toFixed(2)} MB`);
}

if (getBundleSizeMb('android') > ANDROID_BUDGET_MB) {
  console.error(`The Android bytecode exceeds its budget of ${ANDROID_BUDGET_MB} MB.`);
  process.exitCode = 1;
}
