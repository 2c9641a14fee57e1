import { ALL_STATES } from './states/all-states';
import { openState } from './states/screen-state';
import { PHONES } from './support/browser';
import { test } from './support/test';

for (const phone of Object.values(PHONES)) {
  const sizeName = `${phone.viewport.width}x${phone.viewport.height}`;

  for (const state of ALL_STATES) {
    test.describe(sizeName, () => {
      test.use({ expectedError: state.expectedError });

      test(state.name, async ({ page }) => {
        await openState(page, state, phone);
        await page.screenshot({ path: `screenshots/${sizeName}/${state.name}.png` });
      });
    });
  }
}
