import type { AskOutcome } from "@valinch/guide-api/ask-outcome";
import type { AskRequest } from "@valinch/guide-api/schemas";

export interface GuideClient {
  /** Never rejects. Resolves with the error "timeout" once `signal` is aborted. */
  ask(request: AskRequest, signal: AbortSignal): Promise<AskOutcome>;
}
