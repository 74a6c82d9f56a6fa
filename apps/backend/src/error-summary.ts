/** Returns the stack without the message, which may quote the user's text. */
export function getRedactedStack(error: Error): string | undefined {
  return error.stack?.replaceAll(error.message, "");
}

/** Prefers the error code: a socket error's message holds an address, and PostgreSQL's may quote a row. */
export function getDatabaseErrorReason(error: unknown): string {
  return error instanceof Error && "code" in error
    ? String(error.code)
    : String(error);
}
