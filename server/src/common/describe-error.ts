export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : undefined;
}

/**
 * Describes an error for the log by its class, code and stack frames. The message is left out, because
 * the database, the JSON parser and SMTP servers quote addresses, tokens and coordinates in theirs.
 */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return `a thrown ${typeof error}`;
  const stackFrames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return [`${error.name} (code ${getErrorCode(error) ?? 'none'})`, ...stackFrames].join('\n');
}
