/** The user-facing message of each invalid field. A valid field has no property. */
export type FieldErrors<Field extends string> = Partial<Record<Field, string>>;

export function formatLimitMessage(label: string, maxLength: number): string {
  return `${label} limit reached (${maxLength.toLocaleString('en-US')} characters)`;
}

export function assertNoFieldErrors(errors: FieldErrors<string>): void {
  if (Object.keys(errors).length > 0) {
    throw new RangeError(`fields are invalid: ${JSON.stringify(errors)}`);
  }
}
