import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { maxFontScale, size, space } from '@/constants/theme';
import { replaceLineBreaks } from '@/lib/format/format-quote';

import { FormField } from './form-field';

interface TitleFieldProps {
  value: string;
  maxLength: number;
  placeholder: string;
  error?: string;
  frameStyle?: StyleProp<ViewStyle>;
  onChangeText: (value: string) => void;
}

/** A title that wraps as it grows, but holds no line break. */
export function TitleField({ maxLength, onChangeText, ...rest }: TitleFieldProps) {
  return (
    <FormField
      multiline
      label="Title"
      variant="titleMedium"
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      maxFontSizeMultiplier={maxFontScale.compact}
      limit={{ name: 'Title', maxLength }}
      onChangeText={(value) => onChangeText(replaceLineBreaks(value))}
      style={styles.input}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: size.growingField, paddingTop: space.xs, paddingBottom: space.sm },
});
