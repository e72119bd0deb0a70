/** A reason not to start that the operator can fix. Its message is printed as it is, with no stack. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}
