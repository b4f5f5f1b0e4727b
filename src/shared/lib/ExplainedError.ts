/** A fault whose message is written for the user. */
export class ExplainedError extends Error {}

export function explain(error: unknown): string {
  return error instanceof ExplainedError ? error.message : 'That did not work. Please try again.'
}
