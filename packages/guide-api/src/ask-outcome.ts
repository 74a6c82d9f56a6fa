export type AskErrorCode = "timeout" | "network" | "server" | "quota";

/** On success, `value` is the guide's answer. */
export type AskOutcome =
  { ok: true; value: string } | { ok: false; error: AskErrorCode };
