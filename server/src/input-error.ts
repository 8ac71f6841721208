/** An operator's mistake in a setting or a command. Entry points print its message without a stack trace. */
export class InputError extends Error {}
