import { settleAsk, startAsk } from "@valinch/collection/ask-operations";
import { err, ok, type Result } from "@valinch/collection/result";
import type { AskInput, AskRequest } from "@valinch/guide-api/schemas";
import type { Services } from "@/lib/services";
import type { CollectionStore, DispatchError } from "./collection-store";

export const ASK_TIMEOUT_MS = 20_000;
const SAVE_RETRY_DELAY_MS = 5000;

export type AskError = DispatchError | { code: "offline" };

async function sendWithTimeout(guide: Services["guide"], request: AskRequest) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), ASK_TIMEOUT_MS);
  const outcome = await guide.ask(request, controller.signal);
  clearTimeout(timer);
  return outcome;
}

/**
 * Records the question as pending, sends it and records the outcome. It runs
 * outside React, so an answer is kept after the screen has closed.
 */
export async function askGuide(
  collection: CollectionStore,
  { guide, isOffline }: Pick<Services, "guide" | "isOffline">,
  input: AskInput,
  onStarted?: () => void,
): Promise<Result<void, AskError>> {
  if (await isOffline()) return err({ code: "offline" });
  const started = await collection.dispatch(startAsk(input));
  if (!started.ok) return started;
  onStarted?.();
  if (started.value === null) return ok(undefined);

  const { askId, installId, isPro } = started.value;
  const outcome = await sendWithTimeout(guide, {
    whiskyName: input.whiskyName,
    question: input.question,
    installId,
    pro: isPro,
  });

  async function saveOutcome() {
    const saved = await collection.dispatch(settleAsk(askId, outcome, isPro));
    // Without a retry, the question would stay pending and its answer would be lost.
    if (!saved.ok) setTimeout(saveOutcome, SAVE_RETRY_DELAY_MS);
    return saved;
  }

  const saved = await saveOutcome();
  return !outcome.ok && outcome.error === "quota"
    ? err({ code: "limit", limit: "asks" })
    : saved;
}
