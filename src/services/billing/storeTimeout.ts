export const QUERY_TIMEOUT_MS = 10_000;
/** For calls during which the user signs in or confirms a payment. */
export const INTERACTION_TIMEOUT_MS = 120_000;

export class StoreTimeoutError extends Error {}

/** Rejects after `timeoutMs`. A store call cannot be cancelled, so it continues regardless. */
export function applyStoreTimeout<Result>(
  storeCall: Promise<Result>,
  timeoutMs = QUERY_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new StoreTimeoutError(`store call exceeded timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    void storeCall.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
