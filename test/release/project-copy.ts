import { cpSync, mkdtempSync, realpathSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export function createTemporaryDirectory(): string {
  return realpathSync(mkdtempSync(join(tmpdir(), 'pilcrow-')));
}

/** Returns a temporary project with copies of `paths` and a link to `node_modules`. */
export function copyProject(paths: readonly string[]): string {
  const directory = createTemporaryDirectory();
  for (const path of paths) {
    cpSync(join(PROJECT_DIRECTORY, path), join(directory, path), { recursive: true });
  }
  symlinkSync(join(PROJECT_DIRECTORY, 'node_modules'), join(directory, 'node_modules'), 'junction');
  return directory;
}
