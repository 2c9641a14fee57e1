import { StyleSheet, View } from 'react-native';

import { MAX_LENGTH } from '@/constants/limits';
import { color, size, space } from '@/constants/theme';
import { useFormValue } from '@/hooks/use-form-value';
import type { ReadingForm } from '@/lib/form/reading-form';
import { formatNumber } from '@/lib/format/format-count';
import { validateReadingFields } from '@/lib/validation/reading-fields';

import { FormField } from '../form/form-field';
import { TitleField } from '../form/title-field';
import { AppText } from '../ui/app-text';
import { SectionLabel } from '../ui/section-label';
import { ConfidenceField } from './confidence-field';

interface ReadingFieldInputsProps {
  form: ReadingForm;
  hasSubmitted: boolean;
}

/** The fields above the evidence lines. Errors show once Save has been pressed. */
export function ReadingFieldInputs({ form, hasSubmitted }: ReadingFieldInputsProps) {
  const fields = useFormValue(form, (currentFields) => currentFields);
  const errors = hasSubmitted ? validateReadingFields(fields) : {};

  return (
    <View style={styles.fields}>
      <TitleField
        placeholder="Name this Reading"
        frameStyle={styles.title}
        maxLength={MAX_LENGTH.readingTitle}
        value={fields.title}
        error={errors.title}
        onChangeText={(title) => form.setFields({ title })}
      />
      <View style={[styles.labelRow, styles.label]}>
        <SectionLabel>Hypothesis</SectionLabel>
        <AppText variant="caption" tone="textMuted">
          {formatNumber(fields.hypothesis.length)} / {formatNumber(MAX_LENGTH.hypothesis)}
        </AppText>
      </View>
      <FormField
        multiline
        isFramed
        label="Hypothesis"
        placeholder="What do you think the passage is doing?"
        variant="prose"
        limit={{ name: 'Hypothesis', maxLength: MAX_LENGTH.hypothesis }}
        value={fields.hypothesis}
        error={errors.hypothesis}
        onChangeText={(hypothesis) => form.setFields({ hypothesis })}
        style={styles.hypothesis}
      />
      <SectionLabel style={styles.label}>Confidence</SectionLabel>
      <ConfidenceField
        confidence={fields.confidence}
        error={errors.confidence}
        onChange={(confidence) => form.setFields({ confidence })}
      />
      <SectionLabel style={styles.label}>
        Evidence · {formatNumber(fields.evidence.length)}
      </SectionLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm, paddingBottom: space.sm },
  title: { borderBottomWidth: size.hairline },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  label: { marginTop: space.md },
  hypothesis: {
    minHeight: size.hypothesisField,
    maxHeight: 2 * size.hypothesisField,
    paddingTop: space.md,
    paddingBottom: space.md,
    color: color.textPassage,
  },
});
