import { MAX_LENGTH } from '@/constants/limits';
import { formatLimitMessage } from '@/lib/format/format-count';
import type { TextFields } from '@/lib/records';

import type { FieldErrors } from './field-errors';

/** Measures each field as it is stored: `title` and `author` trimmed, `body` as entered. */
export function validateTextFields(fields: TextFields): FieldErrors<keyof TextFields> {
  const errors: FieldErrors<keyof TextFields> = {};
  const title = fields.title.trim();

  if (title === '') {
    errors.title = 'Enter a title';
  } else if (title.length > MAX_LENGTH.textTitle) {
    errors.title = formatLimitMessage('Title', MAX_LENGTH.textTitle);
  }

  if (fields.author.trim().length > MAX_LENGTH.author) {
    errors.author = formatLimitMessage('Author', MAX_LENGTH.author);
  }

  if (fields.body.length > MAX_LENGTH.body) {
    errors.body = formatLimitMessage('Text', MAX_LENGTH.body);
  } else if (!/\P{White_Space}/u.test(fields.body)) {
    errors.body = 'Enter the passage';
  }

  return errors;
}
