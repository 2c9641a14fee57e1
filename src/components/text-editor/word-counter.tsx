import { useFormValue } from '@/hooks/use-form-value';
import type { TextForm } from '@/lib/form/text-form';
import { formatNumber, pluralizeNoun } from '@/lib/format/format-count';

import { AppText } from '../ui/app-text';

export function WordCounter({ form }: { form: TextForm }) {
  const wordCount = useFormValue(form, form.getWordCount);
  return (
    <AppText variant="caption" tone="textMuted">
      <AppText variant="captionStrong" tone="accent">
        {formatNumber(wordCount)}
      </AppText>{' '}
      {pluralizeNoun(wordCount, 'word')}
    </AppText>
  );
}
