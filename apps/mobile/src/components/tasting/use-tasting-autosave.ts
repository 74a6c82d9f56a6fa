import type { TastingFormValues } from "@valinch/collection/tasting-form";
import { setUnsavedTasting } from "@valinch/collection/unsaved-tastings";
import { useEffect, useRef, useState } from "react";
import { useRuntime } from "@/contexts/runtime-context";
import type { Autosave } from "../form/use-record-form";

const AUTOSAVE_INTERVAL_MS = 1000;

/** A failed autosave is not reported: the form still holds the text, and Save reports its own failure. */
export function useTastingAutosave(
  entryId: string,
): Autosave<TastingFormValues> {
  const { collection } = useRuntime();
  const [unsaved] = useState(() =>
    collection
      .getState()
      .settings.unsavedTastings.find(
        (candidate) => candidate.entryId === entryId,
      ),
  );
  const latestValuesRef = useRef<TastingFormValues | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function flushValues(): void {
    clearTimeout(timerRef.current);
    timerRef.current = undefined;
    void collection.dispatch(
      setUnsavedTasting(entryId, latestValuesRef.current),
    );
  }

  function storeValues(values: TastingFormValues | null): void {
    latestValuesRef.current = values;
    if (values === null) flushValues();
    else if (timerRef.current === undefined)
      timerRef.current = setTimeout(flushValues, AUTOSAVE_INTERVAL_MS);
  }

  return { restoredValues: unsaved?.values, storeValues };
}
