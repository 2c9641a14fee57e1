import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/constants/theme';

/** Geometry of the floating bottom bar, shared with the content that must clear it. */
export function useBarLayout() {
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < size.narrowWindow;
  const bottomOffset = Math.max(insets.bottom + space.xs, space.lg);

  return {
    bottomOffset,
    sideMargin: isNarrow ? space.sm : space.lg,
    gap: isNarrow ? space.xs : space.sm,
    buttonWidth: isNarrow ? size.barCompactButton : size.bar,
    /** Bottom padding that lets content scroll clear of the bar and its fade. */
    clearance: bottomOffset + size.bar + space.xxl,
  };
}
