/** Compares by UTF-16 code unit, so the order does not depend on the device's locale. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
