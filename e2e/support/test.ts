import { test as baseTest, expect } from '@playwright/test';

interface Fixtures {
  /** Matches the errors that a test causes on purpose. */
  expectedError: RegExp | undefined;
  checkPageErrors: void;
}

/** Fails on any console error or uncaught exception that `expectedError` does not match. */
export const test = baseTest.extend<Fixtures>({
  expectedError: [undefined, { option: true }],
  checkPageErrors: [
    async ({ context, expectedError }, runTest) => {
      const errors: string[] = [];
      context.on('weberror', (webError) => errors.push(String(webError.error())));
      context.on('console', (message) => {
        if (message.type() === 'error') {
          errors.push(message.text());
        }
      });
      await runTest();
      const unexpectedErrors = errors.filter((error) => !expectedError?.test(error));
      expect(unexpectedErrors, 'console errors and uncaught exceptions').toEqual([]);
    },
    { auto: true },
  ],
});
