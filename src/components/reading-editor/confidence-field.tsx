import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CONFIDENCE } from '@/constants/limits';
import { MESSAGE } from '@/constants/messages';
import { color, size, space } from '@/constants/theme';
import { clampConfidence, parseConfidence, restoreRefusedInput } from '@/lib/validation/confidence';

import { FormField } from '../form/form-field';
import { Adjustable } from '../ui/adjustable';
import { AppText } from '../ui/app-text';
import { ErrorMessage } from '../ui/error-message';

interface ConfidenceFieldProps {
  /** Null while the numeric field is empty. */
  confidence: number | null;
  error?: string;
  onChange: (confidence: number | null) => void;
}

const ACCESSIBILITY_STEP = 5;

export function ConfidenceField({ confidence, error, onChange }: ConfidenceFieldProps) {
  const { fontScale } = useWindowDimensions();
  const [refusedInput, setRefusedInput] = useState('');
  const value = confidence === null ? '' : String(confidence);
  const sliderValue = confidence ?? CONFIDENCE.min;

  function handleSlide(nextConfidence: number) {
    setRefusedInput('');
    onChange(nextConfidence);
  }

  function handleChangeText(input: string) {
    const typedInput = restoreRefusedInput(input, value, refusedInput);
    const result = parseConfidence(typedInput);
    setRefusedInput(result.isAccepted ? '' : typedInput);
    if (result.isAccepted) {
      onChange(result.confidence);
    }
  }

  return (
    <>
      <View style={styles.row}>
        {/* VoiceOver cannot adjust the native slider, nor read its value. */}
        <Adjustable
          label="Confidence"
          value={{
            min: CONFIDENCE.min,
            max: CONFIDENCE.max,
            now: sliderValue,
            text: `${sliderValue}%`,
          }}
          onStep={(step) => handleSlide(clampConfidence(sliderValue + step * ACCESSIBILITY_STEP))}
          style={styles.adjustable}
        >
          <View aria-hidden>
            <Slider
              tapToSeek
              step={1}
              minimumValue={CONFIDENCE.min}
              maximumValue={CONFIDENCE.max}
              minimumTrackTintColor={color.accent}
              maximumTrackTintColor={color.borderStrong}
              thumbTintColor={color.highlightText}
              value={sliderValue}
              onValueChange={handleSlide}
              style={styles.slider}
            />
          </View>
        </Adjustable>
        <FormField
          isFramed
          selectTextOnFocus
          label="Confidence percent"
          variant="button"
          inputMode="numeric"
          value={value}
          onChangeText={handleChangeText}
          // In an empty field, Backspace changes no text, but it must still end a refused entry.
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Backspace' && setRefusedInput('')}
          frameStyle={[styles.numberFrame, { width: size.numberField * fontScale }]}
          style={styles.number}
        >
          <AppText variant="control" tone="textMuted">
            %
          </AppText>
        </FormField>
      </View>
      <ErrorMessage message={refusedInput === '' ? error : MESSAGE.invalidConfidence} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  adjustable: { flex: 1 },
  slider: { height: size.touchTarget },
  numberFrame: { gap: space.xs, paddingLeft: space.xs },
  number: { textAlign: 'right' },
});
