/** After every fixture trip, and at noon, so that no test crosses midnight. */
const NOW = new Date('2027-01-15T12:00:00Z');

/** Call once at the top of a test file. Clearing the timers also ends each client's polling. */
export function setUpFakeTimers(): void {
  beforeEach(() => {
    jest.useFakeTimers({ now: NOW });
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });
}
