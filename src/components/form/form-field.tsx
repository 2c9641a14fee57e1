import { useId, type PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { color, size, space } from '@/constants/theme';
import { useLengthLimit, type LengthLimit } from '@/hooks/use-length-limit';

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
  limit?: LengthLimit;
  error?: string | null;
  errorDetail?: string;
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
  errorDetail,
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
  const { limitMessage, limitDetail, handleChangeText } = useLengthLimit(
    rest.value,
    limit,
    onChangeText,
  );
  const message = limitMessage ?? error;

  return (
    <View style={isFlexible && styles.flexible}>
      <View
        style={[
          styles.frame,
          isFlexible && styles.flexible,
          isFramed && [surfaces.field, styles.framed],
          focusedFieldId === fieldId && styles.focused,
          Boolean(message) && [styles.invalid, !isFramed && styles.underlined],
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
      <ErrorMessage
        message={message}
        detail={limitMessage ? limitDetail : errorDetail}
        style={styles.error}
      />
      <FieldAccessory nativeId={generatedId} isFocused={focusedFieldId === fieldId} />
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  frame: { flexDirection: 'row', alignItems: 'center', borderColor: color.border },
  framed: { paddingHorizontal: space.lg },
  focused: { borderColor: color.accentBorder },
  invalid: { borderColor: color.danger },
  underlined: { borderBottomWidth: size.hairline },
  input: { flex: 1, alignSelf: 'stretch' },
  error: { paddingVertical: space.sm },
});
