import { expect, type Locator } from '@playwright/test';

import { emulatePhone, PHONES } from '../support/browser';
import { getButton, getText, tapTabs } from '../support/controls';
import { getBox, waitForStableLayout } from '../support/layout';
import { launchWithTexts } from '../support/library';
import { test } from '../support/test';

const NAMES = [
  'Miss Lorne',
  'Mrs. Aldous',
  'Dr. Penhale',
  'Saltmarsh',
  'Tobias',
  'Queequeg',
  'Wickham',
  'Algernon',
];

type Box = Awaited<ReturnType<typeof getBox>>;

function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function isTruncated(label: Locator): Promise<boolean> {
  return label.evaluate(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth);
}

for (let nameCount = 3; nameCount <= NAMES.length; nameCount++) {
  test(`the labels of ${nameCount} names neither overlap nor clip on a small phone`, async ({
    page,
  }) => {
    const names = NAMES.slice(0, nameCount);
    const body = `We met ${names.join(' and ')} there.\n\n`.repeat(2);
    await emulatePhone(page, PHONES.small);
    await launchWithTexts(page, [{ id: 'cast', title: 'Cast', body }], '/texts/cast');
    await tapTabs(page, 'Threads');
    const nodes = getButton(page, / shares /);
    await expect(nodes).toHaveCount(nameCount);
    await waitForStableLayout(page);

    const chart = nodes.locator('..');
    const chartBox = await getBox(chart);
    const previousBoxes: Box[] = [];
    for (const name of names) {
      const label = getText(chart, name);
      const box = await getBox(label);
      expect(await isTruncated(label), `"${name}" is truncated`).toBe(false);
      expect(box.x, `left edge of "${name}"`).toBeGreaterThanOrEqual(chartBox.x);
      expect(box.x + box.width, `right edge of "${name}"`).toBeLessThanOrEqual(
        chartBox.x + chartBox.width,
      );
      expect(
        previousBoxes.filter((other) => doBoxesOverlap(box, other)),
        `labels under "${name}"`,
      ).toEqual([]);
      previousBoxes.push(box);
    }
  });
}
