import type { AskOutcome } from "./ask-outcome";
import {
  ASK_PATH,
  askResponseSchema,
  quotaResponseSchema,
  type AskRequest,
} from "./schemas";

/** Anything but the API's answer or quota refusal, such as a captive portal's page, is "server". */
function parseResponse(status: number, bodyText: string): AskOutcome {
  let body: unknown;
  try {
    body = JSON.parse(bodyText);
  } catch {
    return { ok: false, error: "server" };
  }
  if (status === 429 && quotaResponseSchema.safeParse(body).success)
    return { ok: false, error: "quota" };
  const parsed = askResponseSchema.safeParse(body);
  return status === 200 && parsed.success
    ? { ok: true, value: parsed.data.answer }
    : { ok: false, error: "server" };
}

export function createHttpGuideClient(baseUrl: string) {
  return {
    /** Never rejects. The caller owns the timer: aborting `signal` gives "timeout". */
    async ask(
      { whiskyName, question, installId, pro }: AskRequest,
      signal: AbortSignal,
    ): Promise<AskOutcome> {
      const url = baseUrl.replace(/\/+$/, "") + ASK_PATH;
      try {
        const response = await fetch(url, {
          method: "POST",
          headers: { "Content-Type": "application/json" },
          body: JSON.stringify({ whiskyName, question, installId, pro }),
          credentials: "omit",
          signal,
        });
        return parseResponse(response.status, await response.text());
      } catch {
        // Expo's fetch throws the same error type for an abort and a network failure.
        return { ok: false, error: signal.aborted ? "timeout" : "network" };
      }
    },
  };
}
