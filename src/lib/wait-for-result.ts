import type { Unsubscribe } from '@/services/emitter';

/**
 * Resolves with the first result that `subscribe` reports, or with `null` after `timeoutMs` or once `signal` is aborted.
 * Without `subscribe` it is a cancellable delay.
 */
export async function waitForResult<Result>(
  timeoutMs: number,
  signal: AbortSignal,
  subscribe?: (reportResult: (result: Result) => void) => Unsubscribe | void,
): Promise<Result | null> {
  if (signal.aborted)
    return null;

  let cleanUp: Unsubscribe | undefined;
  const result = await new Promise<Result | null>((resolve) => {
    const resolveEmpty = (): void => resolve(null);
    const timer = setTimeout(resolveEmpty, timeoutMs);
    signal.addEventListener('abort', resolveEmpty);
    const unsubscribe = subscribe?.(resolve);
    cleanUp = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', resolveEmpty);
      unsubscribe?.();
    };
  });
  cleanUp?.();
  return result;
}
