import { fireEventAsync } from '@testing-library/react-native';

import * as formatting from '@/lib/format/format-count';

import { pressButton, pressButtons, typeText } from '../support/actions';
import { takeConsoleMessages } from '../support/console-guard';
import { getButton, getField, getHeading, getPassageRow } from '../support/queries';
import { renderLibrary } from '../support/render-app';
import { createHarbourLibrary } from '../support/seeds';
import { waitUntilIdle } from '../support/timers';

/** Types a draft, then causes a render of the Text Editor to throw. */
async function causeRenderError() {
  await renderLibrary(createHarbourLibrary(), '/texts/new');
  await typeText('Title', 'Draft 3');
  jest.spyOn(formatting, 'formatLimitMessage').mockImplementation(() => {
    throw new Error('injected render error');
  });

  await fireEventAsync.changeText(getField('Author'), 'x'.repeat(121));
  await waitUntilIdle();

  expect(takeConsoleMessages()).toEqual([expect.stringContaining('injected render error')]);
}

describe('After a render error', () => {
  beforeEach(causeRenderError);
  afterEach(() => jest.mocked(formatting.formatLimitMessage).mockRestore());

  it('shows the recovery screen', () => {
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to a working Library on Retry', async () => {
    await pressButtons('Retry', /^The Harbour/);

    expect(getPassageRow('The lamp')).toBeOnTheScreen();
  });

  it('offers the unfinished work as a draft', async () => {
    await pressButton('Retry');

    expect(getButton('Unfinished text: Draft 3')).toBeOnTheScreen();
  });
});
