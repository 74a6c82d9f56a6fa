import type { AskInput } from "@valinch/guide-api/schemas";
import { useNavigation } from "expo-router";
import { useState } from "react";
import { useRuntime } from "@/contexts/runtime-context";
import { askGuide } from "@/stores/ask-guide";
import { showDispatchError } from "./use-operation";
import { openPaywall } from "./use-paywall";

export function useAsk() {
  const { collection, services } = useRuntime();
  const navigation = useNavigation();
  const [isOffline, setIsOffline] = useState(false);

  async function sendQuestion(
    input: AskInput,
    onStarted?: () => void,
  ): Promise<void> {
    setIsOffline(false);
    let result = await askGuide(collection, services, input, onStarted);
    // A refusal that arrives after the user has left must not interrupt another screen.
    if (
      !result.ok &&
      result.error.code === "limit" &&
      navigation.isFocused() &&
      (await openPaywall("asks"))
    ) {
      result = await askGuide(collection, services, input, onStarted);
    }
    if (result.ok) return;
    if (result.error.code === "offline") setIsOffline(true);
    else showDispatchError(result.error);
  }

  return { isOffline, sendQuestion };
}
