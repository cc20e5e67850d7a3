import { QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';
import { getErrorCode } from '../common/describe-error.js';

// Socket errors, and the SQLSTATE classes for connection failure, exhausted resources and shutdown.
const CONNECTION_ERROR_CODE = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|08|53|57P)/;
// node-postgres gives these failures no code.
const CONNECTION_ERROR_MESSAGE = /Connection terminated|is not queryable|timeout exceeded when trying to connect/;

export function isConnectionError(error: unknown): boolean {
  return (
    // TypeORM releases the query runner of a transaction whose connection breaks.
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError ||
    CONNECTION_ERROR_CODE.test(getErrorCode(error) ?? '') ||
    (error instanceof Error && CONNECTION_ERROR_MESSAGE.test(error.message))
  );
}

export function createDatabaseUrlError(error: unknown): Error {
  // A refused connection to a host with several addresses is an AggregateError with an empty message.
  const cause = (error instanceof Error && error.message) || getErrorCode(error);
  return new Error(`Cannot use the database at DATABASE_URL: ${cause}`, { cause: error });
}
