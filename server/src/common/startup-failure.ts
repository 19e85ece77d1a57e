function describeError(error: unknown): string {
  // A host name with several addresses fails with an AggregateError that has no message.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('\n');
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause ? `${error.message}\n${describeError(error.cause)}` : error.message;
}

/** Prints `error` and its causes for the operator, without a stack trace, and exits. */
export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}
