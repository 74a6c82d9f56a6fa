import { err, ok } from "@valinch/collection/result";
import type { GuideClient } from "@/lib/guide-client";
import { simulateLatency } from "./delay";

/** `mode` is "timeout", "429" or "500"; any other value gives a canned answer. */
export function createFakeGuideClient(mode: string): GuideClient {
  return {
    async ask({ whiskyName, pro }, signal) {
      if (mode === "timeout") {
        await new Promise((resolve) =>
          signal.addEventListener("abort", resolve),
        );
        return err("timeout");
      }
      await simulateLatency();
      if (mode === "500") return err("server");
      if (mode === "429" && !pro) return err("quota");
      return ok(
        `${whiskyName} opens with malt and vanilla, and ends on gentle oak. A few drops of water bring out the fruit.`,
      );
    },
  };
}
