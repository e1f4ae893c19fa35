import { format } from 'node:util';

const messages: string[] = [];

/** Returns the errors and warnings logged so far, which then no longer fail the test. */
export function takeConsoleMessages() {
  return messages.splice(0);
}

function recordMessage(...args: unknown[]) {
  messages.push(format(...args));
}

function assertNoMessages() {
  if (messages.length > 0)
    throw new Error(`Unexpected console.error or console.warn:\n\n${takeConsoleMessages().join('\n\n')}`);
}

// Throwing from the console method itself would not fail the test if the caller catches errors.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});
afterEach(assertNoMessages);
// Covers the cleanup of the last test, which runs after the hook above.
afterAll(assertNoMessages);
