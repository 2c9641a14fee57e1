import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CONFIDENCE } from '@/constants/limits';
import { MESSAGE } from '@/constants/messages';
import { color, size, space } from '@/constants/theme';
import { parseConfidence } from '@/lib/validation/confidence';

import { FormField } from '../form/form-field';
import { AppText } from '../ui/app-text';
import { ErrorMessage } from '../ui/error-message';

interface ConfidenceFieldProps {
  /** Null while the numeric field is empty. */
  confidence: number | null;
  error?: string;
  onChange: (confidence: number | null) => void;
}

export function ConfidenceField({ confidence, error, onChange }: ConfidenceFieldProps) {
  const { fontScale } = useWindowDimensions();
  const [isRefused, setIsRefused] = useState(false);
  const value = confidence === null ? '' : String(confidence);

  function handleSlide(sliderValue: number) {
    setIsRefused(false);
    onChange(sliderValue);
  }

  function handleChangeText(input: string) {
    const result = parseConfidence(input);
    // A digit typed after a refused character keeps the message: "7.5" must not pass as 75.
    const isContinuation = isRefused && value !== '' && input.startsWith(value);
    setIsRefused(!result.isAccepted || isContinuation);
    if (result.isAccepted) {
      onChange(result.confidence);
    }
  }

  return (
    <>
      <View style={styles.row}>
        <Slider
          accessibilityLabel="Confidence"
          aria-valuenow={confidence ?? CONFIDENCE.min}
          tapToSeek
          step={1}
          minimumValue={CONFIDENCE.min}
          maximumValue={CONFIDENCE.max}
          minimumTrackTintColor={color.accent}
          maximumTrackTintColor={color.borderStrong}
          thumbTintColor={color.highlightText}
          value={confidence ?? CONFIDENCE.min}
          onValueChange={handleSlide}
          style={styles.slider}
        />
        <FormField
          isFramed
          selectTextOnFocus
          label="Confidence percent"
          variant="button"
          inputMode="numeric"
          value={value}
          onChangeText={handleChangeText}
          frameStyle={[styles.numberFrame, { width: size.numberField * fontScale }]}
          style={styles.number}
        >
          <AppText variant="control" tone="textMuted">
            %
          </AppText>
        </FormField>
      </View>
      <ErrorMessage message={isRefused ? MESSAGE.invalidConfidence : error} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  slider: { flex: 1, height: size.touchTarget },
  numberFrame: { gap: space.xs, paddingLeft: space.xs },
  number: { textAlign: 'right' },
});
