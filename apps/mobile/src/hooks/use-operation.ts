import type { Operation } from "@valinch/collection/operation";
import type { Result } from "@valinch/collection/result";
import { useRuntime } from "@/contexts/runtime-context";
import { showError } from "@/lib/feedback";
import type { DispatchError } from "@/stores/collection-store";
import { openPaywall } from "./use-paywall";

/** A limit has no message, because the Paywall has already explained it. */
export function showDispatchError(error: DispatchError): void {
  if (error.code === "storage")
    showError(
      "That could not be saved. Free some space on this device and try again.",
    );
  if (error.code === "not-found") showError("That record has been deleted.");
  if (error.code === "invalid")
    showError(Object.values(error.fieldErrors).join(". "));
}

/**
 * Returns a function that dispatches an operation and reports its failure.
 * At a free limit it opens the Paywall, and dispatches again after a purchase.
 */
export function useOperation() {
  const { collection } = useRuntime();
  return async function runOperation<Value>(
    operation: Operation<Value>,
  ): Promise<Result<Value, DispatchError>> {
    let result = await collection.dispatch(operation);
    if (
      !result.ok &&
      result.error.code === "limit" &&
      (await openPaywall(result.error.limit))
    ) {
      result = await collection.dispatch(operation);
    }
    if (!result.ok) showDispatchError(result.error);
    return result;
  };
}
