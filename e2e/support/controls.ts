import type { Locator, Page } from '@playwright/test';

// A string `name` matches the whole accessible name. Covered screens stay in the DOM, hidden.
type Name = string | RegExp;
type Scope = Page | Locator;

export function getButton(scope: Scope, name: Name): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getHeading(page: Page, name: Name): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function getDialog(page: Page, name: Name): Locator {
  return page.getByRole('dialog', { name, exact: true });
}

export function getAlert(page: Page, text: Name): Locator {
  return page.getByRole('alert').filter({ hasText: text });
}

export function getText(scope: Scope, text: Name): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** Taps the buttons in `names`, one after another. */
export async function tapButtons(scope: Scope, ...names: Name[]): Promise<void> {
  for (const name of names) {
    await getButton(scope, name).tap();
  }
}

export async function tapTabs(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) {
    await getTab(page, name).tap();
  }
}

/** Returns the pressable spans of the mounted passage rows. */
export function getPassageSpans(page: Page): Locator {
  return page.getByRole('presentation');
}

export function getProgressLine(page: Page): Locator {
  return page.getByRole('slider', { name: 'Position in passage' });
}

/** Returns the passage's span of `word`, which includes the punctuation after it. */
export function getWord(page: Page, word: string): Locator {
  const pattern = new RegExp(`^${word}\\W*$`);
  return getPassageSpans(page).filter({ hasText: pattern });
}

/** Taps words of the passage. Each of `words` must occur once in the mounted rows. */
export async function tapWords(page: Page, ...words: string[]): Promise<void> {
  for (const word of words) {
    await getWord(page, word).tap();
  }
}

/** Replaces the content of each field in `values`, which is keyed by label. */
export async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await getField(page, name).fill(value);
  }
}
