import { useEffect, useState } from "react";
import { goBack } from "@/lib/navigation";

/** Leaves a detail screen whose record existed when it opened. Returns true while it is leaving. */
export function useCloseWhenDeleted(recordExists: boolean): boolean {
  const [existedOnMount] = useState(recordExists);
  const isClosing = existedOnMount && !recordExists;
  useEffect(() => {
    if (isClosing) goBack();
  }, [isClosing]);
  return isClosing;
}
