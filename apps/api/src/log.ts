/** Logs the stack alone: the other fields of a driver's error may quote the values of a query. */
export const logFailure = (doing: string, error: unknown): void =>
  console.error(`${doing} failed: ${error instanceof Error ? error.stack : String(error)}`);
