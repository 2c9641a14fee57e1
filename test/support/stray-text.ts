import { screen } from '@testing-library/react-native';

/** A string outside a Text is an error on a phone, but not in the test renderer or a web export. */
export function assertNoStrayText(): void {
  const strayTexts = screen.UNSAFE_root.findAll(({ children }) =>
    children.some((child) => typeof child === 'string'),
  )
    .filter(({ type }) => String(type) !== 'Text')
    .map(({ children }) => children.filter((child) => typeof child === 'string'));
  expect(strayTexts).toEqual([]);
}
