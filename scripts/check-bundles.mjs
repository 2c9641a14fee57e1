// Usage: node scripts/check-bundles.mjs [export directory]
// Checks the output of `npm run export:phone`: no development module, and the Android size budget.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_ANDROID_BYTECODE_BYTES = 4_500_000;

/** Source maps give each module's path from the project root, with a leading slash. */
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|^\/src\/.*__tests__\//;

const [exportDirectory = 'dist/phone'] = process.argv.slice(2);

function readJson(path) {
  return JSON.parse(readFileSync(join(exportDirectory, path), 'utf8'));
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

function checkSources(platform, bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  if (!sources.includes(ENTRY_SOURCE)) {
    reportFailure(`${platform}: source map has no "${ENTRY_SOURCE}"; its path format is unknown`);
  }
  for (const source of sources.filter((path) => DEVELOPMENT_SOURCE_PATTERN.test(path))) {
    reportFailure(`${platform}: bundle holds the development module "${source}"`);
  }
}

function checkAndroidSize(bundlePath) {
  if (!bundlePath.endsWith('.hbc')) {
    reportFailure(`android: bundle "${bundlePath}" is not Hermes bytecode`);
    return;
  }
  const { size } = statSync(join(exportDirectory, bundlePath));
  const message = `android: bytecode is ${size} bytes; it must be under ${MAX_ANDROID_BYTECODE_BYTES}`;
  if (size < MAX_ANDROID_BYTECODE_BYTES) {
    console.log(message);
  } else {
    reportFailure(message);
  }
}

const { android, ios } = readJson('metadata.json').fileMetadata;
checkSources('android', android.bundle);
checkSources('ios', ios.bundle);
checkAndroidSize(android.bundle);
