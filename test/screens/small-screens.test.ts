import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { maxFontScale } from '@/constants/theme';

import { pressWords, typeText } from '../support/actions';
import { getField } from '../support/queries';
import { renderLibrary } from '../support/render-app';
import { createHarbourLibrary } from '../support/seeds';

const KEYBOARD = {
  isVisible: true,
  height: 260,
  duration: 0,
  timestamp: 0,
  target: 0,
  type: 'default',
  appearance: 'dark',
} as const;

function setWindow(height: number, fontScale: number) {
  Dimensions.set({ window: { width: 390, height, fontScale, scale: 2 } });
}

describe('Text Editor with the keyboard up', () => {
  beforeEach(() => {
    jest.mocked(useKeyboardState).mockImplementation((selectValue) => selectValue!(KEYBOARD));
  });

  it.each([
    ['a short screen', 568, 1],
    ['a large font scale', 844, 2],
  ])('hides the title while the body has focus, on %s', async (_name, height, fontScale) => {
    setWindow(height, fontScale);
    await renderLibrary([], '/texts/new');

    await typeText('Passage text', 'So');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  it('keeps the title on a tall screen', async () => {
    setWindow(844, 1);
    await renderLibrary([], '/texts/new');

    await typeText('Passage text', 'So');

    expect(getField('Title')).toBeOnTheScreen();
  });
});

describe('Font scale', () => {
  it('is capped in the selection panel, which does not scroll', async () => {
    await renderLibrary(createHarbourLibrary(), '/texts/harbour');

    await pressWords('lamp');

    expect(screen.getByText('Use as evidence')).toHaveProp(
      'maxFontSizeMultiplier',
      maxFontScale.compact,
    );
  });
});
