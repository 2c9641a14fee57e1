import { MAX_LENGTH } from '@/constants/limits';
import { MESSAGE } from '@/constants/messages';
import { formatLimitMessage } from '@/lib/format/format-count';
import type { ReadingDraftFields, ReadingFields } from '@/lib/records';

import { isValidConfidence } from './confidence';
import type { FieldErrors } from './field-errors';

type ReadingErrors = FieldErrors<'title' | 'hypothesis' | 'confidence'>;

/** Measures `title` and `hypothesis` trimmed, as they are stored. */
export function validateReadingFields(fields: ReadingDraftFields | ReadingFields): ReadingErrors {
  const errors: ReadingErrors = {};
  const title = fields.title.trim();
  const hypothesis = fields.hypothesis.trim();

  if (title === '') {
    errors.title = 'Enter a title';
  } else if (title.length > MAX_LENGTH.readingTitle) {
    errors.title = formatLimitMessage('Title', MAX_LENGTH.readingTitle);
  }

  if (hypothesis === '') {
    errors.hypothesis = 'Write your hypothesis';
  } else if (hypothesis.length > MAX_LENGTH.hypothesis) {
    errors.hypothesis = formatLimitMessage('Hypothesis', MAX_LENGTH.hypothesis);
  }

  if (!isValidConfidence(fields.confidence)) {
    errors.confidence = MESSAGE.invalidConfidence;
  }

  return errors;
}
