/** The user-facing message of each invalid field. A valid field has no property. */
export type FieldErrors<Field extends string> = Partial<Record<Field, string>>;

export function assertNoFieldErrors(errors: FieldErrors<string>): void {
  if (Object.keys(errors).length > 0) {
    throw new RangeError(`fields are invalid: ${JSON.stringify(errors)}`);
  }
}
