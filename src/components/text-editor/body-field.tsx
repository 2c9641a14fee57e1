import { StyleSheet } from 'react-native';

import { MAX_LENGTH } from '@/constants/limits';
import { color, size, space } from '@/constants/theme';
import { useFormValue } from '@/hooks/use-form-value';
import type { TextForm } from '@/lib/form/text-form';
import { validateTextFields } from '@/lib/validation/text-fields';

import { FormField } from '../form/form-field';
import { GradientFill } from '../ui/gradient-fill';

export const BODY_FIELD_ID = 'passage-text';

export function BodyField({ form, hasSubmitted }: { form: TextForm; hasSubmitted: boolean }) {
  const body = useFormValue(form, (fields) => fields.body);
  const error = useFormValue(form, (fields) =>
    hasSubmitted ? validateTextFields(fields).body : null,
  );

  return (
    <FormField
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
      onChangeText={(value) => form.setFields({ body: value })}
      style={[styles.input, Boolean(error) && styles.blankInput]}
    >
      <GradientFill name="topEdge" style={styles.topEdge} />
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: { paddingTop: space.lg, paddingBottom: space.lg, color: color.textPassage },
  blankInput: { maxHeight: size.growingField, paddingBottom: space.sm },
  topEdge: { bottom: 'auto', height: space.lg },
});
