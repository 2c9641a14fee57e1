import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { ALL_STATES } from './states/all-states';
import { openState } from './states/screen-state';
import { PHONES } from './support/browser';
import { test } from './support/test';

const CASES = Object.entries(PHONES).flatMap(([phoneName, phone]) =>
  ALL_STATES.map((state) => ({ phoneName, phone, state })),
);

for (const { phoneName, phone, state } of CASES) {
  test.describe(`${state.name} on a ${phoneName} phone`, () => {
    test.use({ expectedError: state.expectedError });

    test('has no serious or critical axe finding', async ({ page }) => {
      await openState(page, state, phone);

      const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        .analyze();

      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => ({ rule: id, elements: nodes.map(({ html }) => html) }));
      expect(findings).toEqual([]);
    });
  });
}
