import { z } from 'zod';

export const testFailureSchema = z.enum([
  'cancelled',
  'no-answer',
  'dns-failure',
  'refused',
  /** What arrived was compressed, cached or not the test's data, and would inflate the result. */
  'altered',
  /** The test server's limits were reached, or the modem is running another test. */
  'busy',
  'not-at-home',
  /** The app left the foreground, where the system slows or stops its transfers. */
  'interrupted',
  'modem-away',
  'unsupported',
]);
export type TestFailure = z.infer<typeof testFailureSchema>;

/** A test ended with no result. */
export class TestError extends Error {
  override readonly name = 'TestError';

  constructor(readonly failure: TestFailure) {
    super(failure);
  }
}
