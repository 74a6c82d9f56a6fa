import { listKnownRegions } from "@valinch/collection/region-names";
import type { ImportChoices } from "@valinch/spreadsheet/choices";
import { interpretTable } from "@valinch/spreadsheet/interpret-table";
import type { Reading } from "@valinch/spreadsheet/reading";
import type { Table } from "@valinch/spreadsheet/table";
import { useEffect, useState } from "react";
import { useToday } from "@/hooks/use-clock";
import { useCollection } from "@/hooks/use-collection";
import { useDefaultCurrency } from "@/hooks/use-default-currency";

export interface ChoicesProps {
  reading: Reading;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
}

/** Interprets `table` again whenever the choices change. The previous reading stays available meanwhile. */
export function useReading(table: Table) {
  const today = useToday();
  const defaultCurrency = useDefaultCurrency();
  const knownRegions = useCollection((state) =>
    listKnownRegions(state.entries),
  );
  const [choices, setChoices] = useState<ImportChoices>({
    today,
    defaultCurrency,
    knownRegions,
  });
  const [result, setResult] = useState<
    { choices: ImportChoices; reading: Reading } | { error: unknown }
  >();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    interpretTable(table, choices, { onProgress: setProgress, signal }).then(
      (reading) => signal.aborted || setResult({ choices, reading }),
      (error: unknown) => signal.aborted || setResult({ error }),
    );
    return () => controller.abort();
  }, [table, choices]);

  if (result && "error" in result) throw result.error;
  return {
    reading: result?.reading,
    isStale: result?.choices !== choices,
    progress,
    choices,
    setChoices,
  };
}
