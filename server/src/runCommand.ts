/** A failure that the operator can fix. It is printed as one line, without a stack trace. */
export class CommandError extends Error {}

export function describeError(error: unknown): string {
  // A refused connection to a host with several addresses has no message of its own.
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

/** Runs a step that depends on a setting, and prefixes its failure with `context`. */
export async function explainFailure<Result>(
  context: string,
  runStep: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await runStep();
  } catch (error) {
    throw new CommandError(`${context}: ${describeError(error)}`, { cause: error });
  }
}

/** Runs an entry point. A CommandError ends the process with its message and status 1. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
