import { StyleSheet } from 'react-native';

import { maxFontScale } from '@/constants/theme';

import { AppText, type AppTextProps } from './app-text';

/** A screen's title, centered on one line. */
export function CompactTitle({ style, ...rest }: AppTextProps) {
  return (
    <AppText
      role="heading"
      variant="titleCompact"
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScale.title}
      style={[styles.title, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  title: { textAlign: 'center' },
});
