import { spawnSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDirectory, PROJECT_DIRECTORY } from './project-copy';

const APP_SOURCES = ['/index.ts', '/src/register-app.tsx', '/node_modules/library/dev/index.js'];

function checkExport({
  androidSources = APP_SOURCES,
  iosSources = APP_SOURCES,
  androidBundle = 'android.hbc',
  androidByteCount = 4_499_999,
}) {
  const directory = createTemporaryDirectory();
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const fileMetadata = { android: { bundle: androidBundle }, ios: { bundle: 'ios.hbc' } };
  const files = {
    'metadata.json': JSON.stringify({ fileMetadata }),
    [androidBundle]: Buffer.alloc(androidByteCount),
    [`${androidBundle}.map`]: JSON.stringify({ sources: androidSources }),
    'ios.hbc.map': JSON.stringify({ sources: iosSources }),
  };
  for (const [name, content] of Object.entries(files))
    writeFileSync(join(directory, name), content);

  const scriptPath = join(PROJECT_DIRECTORY, 'scripts/check-bundles.mjs');
  return spawnSync(process.execPath, [scriptPath, directory], { encoding: 'utf8' });
}

describe('check-bundles', () => {
  it('accepts production modules one byte under the budget', () => {
    expect(checkExport({})).toMatchObject({ status: 0, stderr: '' });
  });

  it.each([
    { androidSources: [...APP_SOURCES, '/dev/sample.ts'], message: '"/dev/sample.ts"' },
    { iosSources: [...APP_SOURCES, '/test/storage.ts'], message: '"/test/storage.ts"' },
    { iosSources: [...APP_SOURCES, '/src/__tests__/a.ts'], message: '"/src/__tests__/a.ts"' },
    { androidSources: ['/home/pilcrow/index.ts'], message: 'path format is unknown' },
    { androidByteCount: 4_500_000, message: 'bytecode is 4500000 bytes' },
    { androidBundle: 'android.js', message: 'is not Hermes bytecode' },
  ])('fails with $message', ({ message, ...options }) => {
    expect(checkExport(options)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(message),
    });
  });
});
