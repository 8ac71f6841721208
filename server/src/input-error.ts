/** An operator's mistake in a setting or a command. Entry points print its message without a stack trace. */
export class InputError extends Error {}

export function createSettingError(settingName: string, error: Error): InputError {
  const { message, code }: NodeJS.ErrnoException = error.cause instanceof Error ? error.cause : error;
  return new InputError(`Cannot use ${settingName}: ${message || code}`, { cause: error });
}

/** Prints `error`, with a stack trace only if it may be a bug, and exits with status 1. */
export function exitWithError(error: unknown): never {
  const isSystemError = error instanceof Error && 'syscall' in error;
  console.error(error instanceof InputError || isSystemError ? error.message : error);
  process.exit(1);
}
