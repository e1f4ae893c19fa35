export const TIMED_OUT = Symbol('timed out');

/** Settles like `promise`, or resolves to `TIMED_OUT` after `timeoutMs`. The operation itself is not cancelled. */
export async function waitWithTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value | typeof TIMED_OUT> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<typeof TIMED_OUT>((resolve) => {
    timer = setTimeout(() => resolve(TIMED_OUT), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  }
  finally {
    clearTimeout(timer);
  }
}

/** A rejection handler. Each use states why the failure needs no handling. */
export function ignoreError(): void {}
