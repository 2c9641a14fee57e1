import { use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  color,
  maxFontScale,
  space,
  typography,
  type ColorName,
  type TypographyName,
} from '@/constants/theme';

import { FontScaleLimit } from './font-scale-limit';

export interface AppTextProps extends TextProps {
  variant?: TypographyName;
  tone?: ColorName;
}

/** These are large already, and their line height is too tight for Literata's descenders. */
const DISPLAY_VARIANTS: readonly TypographyName[] = [
  'figure',
  'titleLarge',
  'titleMedium',
  'titleDialog',
];

export function AppText({ variant = 'body', tone = 'textPrimary', style, ...rest }: AppTextProps) {
  const { lineHeight, ...font } = typography[variant];
  const scaleLimit = use(FontScaleLimit);
  const isDisplay = DISPLAY_VARIANTS.includes(variant);
  return (
    <Text
      // Keeps a single word off the last line, as iOS does in its own labels.
      lineBreakStrategyIOS="push-out"
      maxFontSizeMultiplier={scaleLimit ?? (isDisplay ? maxFontScale.title : undefined)}
      style={[
        font,
        { color: color[tone] },
        // iOS cannot shrink a fixed line height, and then shrinks the text to 4 points.
        !rest.adjustsFontSizeToFit && { lineHeight },
        isDisplay && styles.descenders,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  descenders: { paddingBottom: space.xxs },
});
