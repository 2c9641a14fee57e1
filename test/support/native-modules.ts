import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// The router's testing library installs this mock, which has no `useReducedMotion`.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// Jest has no layout engine, so FlashList receives the sizes that list-layout.ts defines.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const { ROW_LAYOUT, VIEWPORT_LAYOUT } = jest.requireActual('./list-layout');
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => VIEWPORT_LAYOUT,
    measureFirstChildLayout: () => VIEWPORT_LAYOUT,
    measureItemLayout: () => ({ ...ROW_LAYOUT }),
  };
});
