import { useEffect, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { MAX_LENGTH } from '@/constants/limits';
import { color, size, space } from '@/constants/theme';
import { useFormValue } from '@/hooks/use-form-value';
import type { TextForm } from '@/lib/form/text-form';
import { validateTextFields } from '@/lib/validation/text-fields';

import { FormField } from '../form/form-field';
import { GradientFill } from '../ui/gradient-fill';

export const BODY_FIELD_ID = 'passage-text';

interface BodyFieldProps {
  form: TextForm;
  hasSubmitted: boolean;
  /** Takes focus with the caret at this offset, until `onCaretMove` resets it to null. */
  caretOffset: number | null;
  onCaretMove: () => void;
}

export function BodyField({ form, hasSubmitted, caretOffset, onCaretMove }: BodyFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const body = useFormValue(form, (fields) => fields.body);
  const error = useFormValue(form, (fields) =>
    hasSubmitted ? validateTextFields(fields).body : null,
  );

  useEffect(() => {
    if (caretOffset !== null) {
      inputRef.current?.focus();
    }
  }, [caretOffset]);

  return (
    <FormField
      ref={inputRef}
      id={BODY_FIELD_ID}
      multiline
      // A blank body shrinks, which brings its error up under the placeholder.
      isFlexible={!error}
      label="Passage text"
      placeholder="Type or paste the passage here"
      variant="prose"
      // A passage is a quotation: the keyboard must not respell it.
      autoCorrect={false}
      limit={{ name: 'Text', maxLength: MAX_LENGTH.body }}
      value={body}
      error={error}
      frameStyle={Boolean(error) && styles.blankFrame}
      selection={caretOffset === null ? undefined : { start: caretOffset, end: caretOffset }}
      onSelectionChange={onCaretMove}
      onChangeText={(value) => form.setFields({ body: value })}
      style={[styles.input, Boolean(error) && styles.blankInput]}
    >
      <GradientFill name="topEdge" style={styles.topEdge} />
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: { paddingTop: space.lg, paddingBottom: space.lg, color: color.textPassage },
  blankFrame: { borderBottomWidth: 0 },
  blankInput: { maxHeight: size.growingField, paddingBottom: 0 },
  topEdge: { bottom: 'auto', height: space.lg },
});
