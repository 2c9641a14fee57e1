import { MAX_LENGTH } from '@/constants/limits';
import { useFormValue } from '@/hooks/use-form-value';
import type { ReadingForm } from '@/lib/form/reading-form';
import { formatNumber } from '@/lib/format/format-count';

import { AppText } from '../ui/app-text';

export function HypothesisCounter({ form }: { form: ReadingForm }) {
  const length = useFormValue(form, ({ hypothesis }) => hypothesis.length);
  return (
    <AppText
      accessibilityLabel={`The hypothesis has ${length} of ${MAX_LENGTH.hypothesis} characters`}
      variant="caption"
      tone="textMuted"
    >
      Hypothesis {formatNumber(length)} / {formatNumber(MAX_LENGTH.hypothesis)}
    </AppText>
  );
}
