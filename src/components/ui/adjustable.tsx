import type { Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface AdjustableProps extends ViewProps {
  ref?: Ref<View>;
  label: string;
  value: { min: number; max: number; now: number; text: string };
  onStep: (step: 1 | -1) => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Presents a dragged control to a screen reader as one slider that moves in steps. */
export function Adjustable({ label, value, onStep, ...rest }: AdjustableProps) {
  return (
    <View
      accessible
      // On iOS, only this spelling of the slider role is adjustable with VoiceOver.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={value.min}
      aria-valuemax={value.max}
      aria-valuenow={value.now}
      aria-valuetext={value.text}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...rest}
    />
  );
}
