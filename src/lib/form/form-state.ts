/** An editor's input, held outside React so that a keystroke renders only its subscribers. */
export interface FormState<Fields> {
  getFields: () => Fields;
  setFields: (changes: Partial<Fields>) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createFormState<Fields extends object>(initialFields: Fields): FormState<Fields> {
  const listeners = new Set<() => void>();
  let fields = initialFields;

  return {
    getFields: () => fields,
    setFields(changes) {
      fields = { ...fields, ...changes };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
