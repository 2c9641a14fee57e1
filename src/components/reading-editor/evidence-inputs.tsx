import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_LENGTH } from '@/constants/limits';
import { size, space } from '@/constants/theme';
import { useFormValue } from '@/hooks/use-form-value';
import type { QuoteRefusal, ReadingForm } from '@/lib/form/reading-form';

import { FormField } from '../form/form-field';
import { FooterSpacer } from '../form/keyboard-toolbar';
import { Button } from '../ui/button';

interface EvidenceInputsProps {
  form: ReadingForm;
  quoteRefusal: QuoteRefusal | null;
  onQuoteChange: () => void;
  onAddQuote: () => void;
  onOpenPicker: () => void;
}

/** The two ways to add a line: the picker, and a pasted quote. */
export function EvidenceInputs({
  form,
  quoteRefusal,
  onQuoteChange,
  onAddQuote,
  onOpenPicker,
}: EvidenceInputsProps) {
  const { fontScale } = useWindowDimensions();
  const pendingQuote = useFormValue(form, (fields) => fields.pendingQuote);

  function handleChangeText(value: string) {
    onQuoteChange();
    form.setFields({ pendingQuote: value });
  }

  return (
    <View style={styles.inputs}>
      <Button variant="outline" icon="plus" label="Add evidence" onPress={onOpenPicker} />
      <FormField
        multiline
        isFramed
        label="Paste a quote"
        placeholder="Or paste a quote"
        variant="quote"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        limit={{ name: 'Quote', maxLength: MAX_LENGTH.quote, isTrimmed: true }}
        value={pendingQuote}
        error={quoteRefusal?.error}
        errorDetail={quoteRefusal?.hint}
        onChangeText={handleChangeText}
        onSubmitEditing={onAddQuote}
        frameStyle={styles.quoteFrame}
        style={[styles.quote, { maxHeight: size.growingField * fontScale }]}
      >
        <Button
          variant="plain"
          label="Add"
          aria-label="Add quote"
          disabled={pendingQuote.trim() === ''}
          onPress={onAddQuote}
        />
      </FormField>
      <FooterSpacer />
    </View>
  );
}

const styles = StyleSheet.create({
  inputs: { gap: space.sm },
  quote: { paddingTop: space.md, paddingBottom: space.md },
  quoteFrame: { paddingRight: space.sm },
});
