import { format } from 'node:util';

const messages: string[] = [];

/** Returns and clears the logged warnings and errors, for a test that expects one. */
export function takeConsoleMessages(): string[] {
  return messages.splice(0);
}

for (const method of ['warn', 'error'] as const) {
  console[method] = (...args: unknown[]) => void messages.push(format(...args));
}

afterEach(() => {
  expect(takeConsoleMessages()).toEqual([]);
});
