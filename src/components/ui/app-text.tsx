import { Text, type TextProps } from 'react-native';

import {
  color,
  maxFontScale,
  typography,
  type ColorName,
  type TypographyName,
} from '@/constants/theme';

export interface AppTextProps extends TextProps {
  variant?: TypographyName;
  tone?: ColorName;
}

const DISPLAY_VARIANTS: readonly TypographyName[] = ['figure', 'titleLarge', 'titleMedium'];

export function AppText({ variant = 'body', tone = 'textPrimary', style, ...rest }: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? maxFontScale.title : undefined}
      style={[typography[variant], { color: color[tone] }, style]}
      {...rest}
    />
  );
}
