import { useWindowDimensions } from 'react-native';

import { size } from '@/constants/theme';

/** Whether the window is narrow or short for its text: a small phone, or a large font scale. */
export function useCompactLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.max(fontScale, 1);
  return {
    isNarrow: width / textScale < size.narrowWindow,
    /** Too narrow for text beside a ring or a chart. Only a large font scale gets there. */
    isVeryNarrow: width / textScale < size.veryNarrowWindow,
    isShort: height / textScale < size.shortWindow,
  };
}
