import { ignoreFailure } from './ignore-failure';

/** Returns a function that starts each operation once the previous one has settled. */
export function createOperationQueue() {
  let lastOperation = Promise.resolve();
  return function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = ignoreFailure(result);
    return result;
  };
}
