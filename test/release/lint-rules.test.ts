import { ESLint } from 'eslint';
import { describe, expect, it } from 'vitest';

import { PROJECT_DIRECTORY } from './project-copy';

const eslint = new ESLint({ cwd: PROJECT_DIRECTORY });

/** Returns the ids of the rules that `source` would break as the file `filePath`. */
async function getErrorRuleIds(filePath: string, source: string) {
  const results = await eslint.lintText(source, { filePath });
  return results.flatMap(({ messages }) =>
    messages.filter(({ severity }) => severity === 2).map(({ ruleId }) => ruleId),
  );
}

describe.each(['src/components/example.tsx', 'src/lib/example.ts'])('ESLint in %s', (filePath) => {
  it.each([
    'fetch',
    'XMLHttpRequest',
    'WebSocket',
    'globalThis.fetch',
    'window',
    'document',
    'navigator',
    'localStorage',
  ])('rejects %s', async (expression) => {
    const ruleIds = await getErrorRuleIds(filePath, `export const value = ${expression};`);

    expect(ruleIds).toEqual(['no-restricted-globals']);
  });

  it('rejects expo/fetch', async () => {
    const ruleIds = await getErrorRuleIds(filePath, `import 'expo/fetch';`);

    expect(ruleIds).toEqual(['no-restricted-imports']);
  });
});

describe('the import direction', () => {
  it.each([
    { filePath: 'src/constants/example.ts', specifier: '@/lib/records' },
    { filePath: 'src/constants/example.ts', specifier: '../lib/records' },
    { filePath: 'src/lib/example.ts', specifier: '@/store/store-provider' },
    { filePath: 'src/store/example.ts', specifier: '@/hooks/use-analysis' },
    { filePath: 'src/hooks/example.ts', specifier: '@/components/ui/button' },
    { filePath: 'src/app/example.tsx', specifier: '../../test/storage/memory-storage' },
    { filePath: 'src/app/example.tsx', specifier: '../../dev/scenarios' },
    { filePath: 'index.ts', specifier: './test/storage/memory-storage' },
  ])('rejects $specifier in $filePath', async ({ filePath, specifier }) => {
    const ruleIds = await getErrorRuleIds(filePath, `import '${specifier}';`);

    expect(ruleIds).toEqual(['import/no-restricted-paths']);
  });

  it('rejects React in src/lib', async () => {
    const ruleIds = await getErrorRuleIds('src/lib/example.ts', `import 'react';`);

    expect(ruleIds).toEqual(['no-restricted-imports']);
  });

  it('accepts an import from a lower layer', async () => {
    expect(await getErrorRuleIds('src/hooks/example.ts', `import '@/lib/records';`)).toEqual([]);
  });
});
