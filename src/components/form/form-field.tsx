import { useId, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { color, space } from '@/constants/theme';
import { formatLimitMessage } from '@/lib/format/format-count';

import { ErrorMessage } from '../ui/error-message';
import { Input, type InputProps } from '../ui/input';
import { surfaces } from '../ui/surfaces';
import { FieldAccessory, useKeyboardToolbar } from './keyboard-toolbar';

interface FormFieldProps extends Omit<InputProps, 'maxLength' | 'onFocus' | 'onBlur' | 'id'> {
  /** The toolbar's `focusedFieldId` while this field has focus; generated if absent. */
  id?: string;
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  /** A longer value is refused with a message; the native `maxLength` would cut it silently. */
  limit?: { name: string; maxLength: number; isTrimmed?: boolean };
  error?: string | null;
  isFramed?: boolean;
  /** Makes the input take all the height that its parent offers. */
  isFlexible?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
}

/** An editor's input with its error and keyboard toolbar. `children` appear after the input. */
export function FormField({
  id,
  label,
  onChangeText,
  limit,
  error,
  isFramed = false,
  isFlexible = false,
  frameStyle,
  style,
  children,
  ...rest
}: PropsWithChildren<FormFieldProps>) {
  const generatedId = useId();
  const fieldId = id ?? generatedId;
  const { focusedFieldId, setFocusedFieldId } = useKeyboardToolbar();
  // The refusal holds until the value changes, whether by typing or from outside.
  const [valueAtRefusal, setValueAtRefusal] = useState<string | null>(null);
  const isRefused = limit && valueAtRefusal === rest.value;
  const message = isRefused ? formatLimitMessage(limit.name, limit.maxLength) : error;

  function handleChangeText(value: string) {
    const { length } = limit?.isTrimmed ? value.trim() : value;
    // Shortening is always allowed, so that a value already over its limit can be repaired.
    if (limit && value.length > rest.value.length && length > limit.maxLength) {
      setValueAtRefusal(rest.value);
    } else {
      setValueAtRefusal(null);
      onChangeText(value);
    }
  }

  return (
    <View style={isFlexible && styles.flexible}>
      <View
        style={[
          styles.frame,
          isFlexible && styles.flexible,
          isFramed && [surfaces.field, styles.framed],
          focusedFieldId === fieldId && styles.focused,
          Boolean(message) && styles.invalid,
          frameStyle,
        ]}
      >
        <Input
          aria-label={label}
          // Never a constant: iOS does not bind a recycled input to an id that it had before.
          inputAccessoryViewID={generatedId}
          onChangeText={handleChangeText}
          onFocus={() => setFocusedFieldId(() => fieldId)}
          onBlur={() => setFocusedFieldId((current) => (current === fieldId ? null : current))}
          style={[styles.input, style]}
          {...rest}
        />
        {children}
      </View>
      <ErrorMessage message={message} style={styles.error} />
      <FieldAccessory nativeId={generatedId} isFocused={focusedFieldId === fieldId} />
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  frame: { flexDirection: 'row', alignItems: 'center' },
  framed: { paddingHorizontal: space.lg },
  focused: { borderColor: color.accentBorder },
  invalid: { borderColor: color.danger },
  input: { flex: 1, alignSelf: 'stretch' },
  error: { paddingVertical: space.sm },
});
