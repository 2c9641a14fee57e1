import { Platform, type ViewProps } from 'react-native';

/** For the view that holds tabs. iOS has no trait for `tablist`, and Android rejects `tabbar`. */
export const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar', collapsable: false } : { role: 'tablist' };
