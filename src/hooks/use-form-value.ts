import { useSyncExternalStore } from 'react';

import type { FormState } from '@/lib/form/form-state';

/** Renders again only when the selected value changes, so it must be a primitive or a field. */
export function useFormValue<Fields, Value>(
  form: FormState<Fields>,
  selectValue: (fields: Fields) => Value,
): Value {
  return useSyncExternalStore(form.subscribe, () => selectValue(form.getFields()));
}
