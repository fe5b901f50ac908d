import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Drizzle's wrapper repeats the query's parameters, which must reach no log. */
export const withoutQuery = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

/** The five-character SQLSTATE of a statement that the database refused. */
export function sqlState(error: unknown): string | undefined {
  const cause = withoutQuery(error);
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

export const isUniqueViolation = (error: unknown): boolean => sqlState(error) === '23505';

export function isDatabaseAway(error: unknown): boolean {
  const state = sqlState(error);
  // The classes for connection failures, exhausted resources and shutdowns.
  if (state) return /^(08|53|57)/.test(state);
  if (error instanceof DrizzleQueryError) return true;
  // Taking a connection for a transaction fails with `pg`'s own errors, which have no class.
  return (
    error instanceof Error &&
    /^(connect E[A-Z]+|Connection terminated|timeout exceeded when trying to connect)/.test(
      error.message,
    )
  );
}
