/** Runs fake timers until `promise` settles, and throws if it is still pending when none is left. */
export async function runUntilSettled<Value>(promise: Promise<Value>): Promise<Value> {
  const onSettled = jest.fn();
  promise.then(onSettled, onSettled);
  await jest.advanceTimersByTimeAsync(0);
  while (onSettled.mock.calls.length === 0) {
    if (jest.getTimerCount() === 0) {
      throw new Error('Promise is still pending: timerCount=0');
    }
    await jest.advanceTimersToNextTimerAsync();
  }
  return promise;
}
