import { toLocalDate } from "@valinch/collection/local-date";
import type { TastingDraft } from "@valinch/collection/tasting";
import {
  createBlankTastingValues,
  parseTastingForm,
  toTastingFormValues,
  type TastingFormValues,
} from "@valinch/collection/tasting-form";
import { useToday } from "@/hooks/use-clock";
import {
  useRecordForm,
  type Autosave,
  type SaveRecord,
} from "../form/use-record-form";

export type TastingFormApi = ReturnType<typeof useTastingForm>["form"];

/** `storedTasting` is null for a new tasting. */
export function useTastingForm(
  storedTasting: TastingDraft | null,
  save: SaveRecord<TastingDraft>,
  autosave?: Autosave<TastingFormValues>,
) {
  const today = useToday();
  return useRecordForm({
    initialValues: storedTasting
      ? toTastingFormValues(storedTasting)
      : createBlankTastingValues(today),
    parse: (values) =>
      parseTastingForm(
        values,
        toLocalDate(new Date()),
        storedTasting?.tastedOn,
      ),
    save,
    autosave,
  });
}
