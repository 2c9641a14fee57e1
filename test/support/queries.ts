import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { StyleSheet, type TextStyle } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { highlightStyles } from '@/components/ui/highlighted-text';

import { sortByRow } from './list-layout';

export type Name = string | RegExp;

export function findHostElements(type?: string): ReactTestInstance[] {
  return screen.root.findAll(
    (element) => typeof element.type === 'string' && (type === undefined || element.type === type),
  );
}

/** Returns queries over what the user can reach: the open dialog or sheet, or else the screen. */
export function getTopLayer() {
  return within(findHostElements('Modal').at(-1) ?? screen.root);
}

export function getButton(name: Name): ReactTestInstance {
  return getTopLayer().getByRole('button', { name });
}

export function queryButton(name: Name): ReactTestInstance | null {
  return getTopLayer().queryByRole('button', { name });
}

export function getField(label: string): ReactTestInstance {
  return getTopLayer().getByLabelText(label);
}

export function getHeading(name: Name): ReactTestInstance {
  return screen.getByRole('heading', { name });
}

/** Returns the accessible names that match `pattern`, from the top of the screen down. */
export function getLabels(pattern: RegExp): string[] {
  return sortByRow(getTopLayer().queryAllByLabelText(pattern)).map(
    ({ props }) => props['aria-label'] ?? props.accessibilityLabel,
  );
}

export function getTextContent(element: ReactTestInstance | string): string {
  return typeof element === 'string' ? element : element.children.map(getTextContent).join('');
}

/** Returns the texts that match `pattern`, from the top of the screen down. */
export function getTexts(pattern: RegExp): string[] {
  return sortByRow(getTopLayer().queryAllByText(pattern)).map(getTextContent);
}

type Highlight = Exclude<keyof typeof highlightStyles, 'none'>;

export function findHighlights(highlight: Highlight): ReactTestInstance[] {
  const { backgroundColor } = highlightStyles[highlight];
  const pieces = screen
    .getAllByText(/[^]/, { normalizer: (text) => text })
    .filter(
      ({ props }) =>
        StyleSheet.flatten<TextStyle>(props.style)?.backgroundColor === backgroundColor,
    );
  return sortByRow(pieces);
}

/** Returns everything that is drawn in the `highlight` style, as one string. */
export function getHighlightedText(highlight: Highlight): string {
  return findHighlights(highlight).map(getTextContent).join('');
}

/** Returns the value of each field that `fields` has a label for. */
export function getFieldValues(fields: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.keys(fields).map((label) => [label, getField(label).props.value]),
  );
}

/** Returns the quotes in the Reading Editor, in order. */
export function getEditorQuotes(): string[] {
  return getLabels(/^Remove: /).map((label) => label.replace('Remove: ', ''));
}

/** Returns the evidence lines that lead to the passage, in order, as "quote, location". */
export function getEvidenceLines(): string[] {
  return getLabels(/, Show in passage$/).map((label) => label.replace(', Show in passage', ''));
}

/** Returns the mounted row of the passage whose text matches `text`. */
export function getPassageRow(text: Name): ReactTestInstance {
  const row = getPassageRows().find((candidate) => getTextContent(candidate).match(text));
  if (!row) {
    throw new Error(`no mounted passage row matches ${text}`);
  }
  return row;
}

export function getPassageRows(): ReactTestInstance[] {
  const rows = findHostElements('View').filter(
    (view) =>
      view.props.accessibilityActions?.[0]?.label === 'Select as evidence' &&
      !isHiddenFromAccessibility(view),
  );
  return sortByRow(rows);
}
