import { use, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { color, size, typography, type TypographyName } from '@/constants/theme';

import { FontScaleLimit } from './font-scale-limit';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: TypographyName;
}

// iOS tints the cursor with this color and lightens it for the selection; Android paints it as is.
const SELECTION_COLOR = Platform.OS === 'ios' ? color.accent : color.accentBorder;

/** A TextInput in the theme's type and colors, without a frame. */
export function Input({ variant = 'control', style, ...rest }: InputProps) {
  const { fontFamily, fontSize, lineHeight } = typography[variant];
  const scaleLimit = use(FontScaleLimit);
  return (
    <TextInput
      maxFontSizeMultiplier={scaleLimit}
      keyboardAppearance="dark"
      placeholderTextColor={color.textMuted}
      cursorColor={color.accent}
      selectionHandleColor={color.accent}
      selectionColor={SELECTION_COLOR}
      style={[
        styles.input,
        { fontFamily, fontSize },
        // iOS misplaces the text of a single-line input that has a line height.
        rest.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: size.touchTarget,
    padding: 0,
    color: color.textPrimary,
  },
});
