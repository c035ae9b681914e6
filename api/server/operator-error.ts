/** A fault that the person at the terminal can mend. Its message is all they need. */
export class OperatorError extends Error {}

/** Ends a command that failed, with a stack trace only if the fault is ours. */
export function exitWith(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
