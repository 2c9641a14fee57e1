/** Awaits a step whose failure does not change the result of the operation that runs it. */
export async function ignoreFailure(step: Promise<unknown>): Promise<void> {
  await step.catch(() => undefined);
}
