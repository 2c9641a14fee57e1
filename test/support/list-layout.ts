import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** @public native-modules.ts loads this through `jest.requireActual`, which knip cannot follow. */
export const VIEWPORT_LAYOUT = { x: 0, y: 0, width: 390, height: 600 };
export const ROW_LAYOUT = { x: 0, y: 0, width: 390, height: 100 };

/** Larger than any list in the tests, so that no scroll event reports the end of its list. */
const CONTENT_HEIGHT = 1_000_000;

const scrollOffsets = new WeakMap<ScrollView, number>();

/** Answers `scrollTo` as the native view does: with a scroll event, in a later task. */
export function installScrollEvents(): void {
  ScrollView.prototype.scrollTo = function scrollTo(this: ScrollView, options) {
    const y = Math.max(typeof options === 'object' ? (options.y ?? 0) : 0, 0);
    if (y === (scrollOffsets.get(this) ?? 0)) {
      return;
    }
    scrollOffsets.set(this, y);
    const nativeEvent = {
      contentOffset: { x: 0, y },
      contentSize: { width: VIEWPORT_LAYOUT.width, height: CONTENT_HEIGHT },
      layoutMeasurement: VIEWPORT_LAYOUT,
    };
    setTimeout(() => Reflect.apply(this.props.onScroll ?? (() => {}), this, [{ nativeEvent }]));
  };
}

export function findAncestor(
  element: ReactTestInstance,
  isMatch: (ancestor: ReactTestInstance) => boolean,
): ReactTestInstance | null {
  return isMatch(element) ? element : element.parent && findAncestor(element.parent, isMatch);
}

export function getScrollView(element: ReactTestInstance): ScrollView {
  const scrollView = findAncestor(element, ({ type }) => type === ScrollView);
  if (!scrollView) {
    throw new Error('element has no ScrollView ancestor');
  }
  return scrollView.instance;
}

/** Returns the top of the FlashList cell around `element`, or 0 outside such a cell. */
export function getRowTop(element: ReactTestInstance): number {
  const cell = findAncestor(element, ({ props }) => 'index' in props && 'style' in props);
  return Number(StyleSheet.flatten<ViewStyle>(cell?.props.style)?.top ?? 0);
}

/** Returns the distance from the top of the list's viewport to the row around `element`. */
export function getViewportTop(element: ReactTestInstance): number {
  return getRowTop(element) - (scrollOffsets.get(getScrollView(element)) ?? 0);
}

export function isInViewport(element: ReactTestInstance): boolean {
  const top = getViewportTop(element);
  return top > -ROW_LAYOUT.height && top < VIEWPORT_LAYOUT.height;
}

/** FlashList recycles its cells, so the order in the tree is not the order on the screen. */
export function sortByRow(elements: readonly ReactTestInstance[]): ReactTestInstance[] {
  return [...elements].sort((left, right) => getRowTop(left) - getRowTop(right));
}
