import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import {
  FLAVOUR_FIELDS,
  listSuggestedWords,
  type FlavourField,
} from "@valinch/insights/word-suggestions";
import { useMemo, useState } from "react";
import { useCollection } from "@/hooks/use-collection";
import { FlavourChips } from "../flavour/FlavourChips";
import { PresetChips } from "../form/PresetChips";
import { RatingInput } from "./RatingInput";
import type { TastingFormApi } from "./use-tasting-form";

interface TastingFieldsProps {
  form: TastingFormApi;
  entry: ShelfEntry;
  lastRating: number | null;
}

const FIELD_LABELS: Record<FlavourField, string> = {
  nose: "Nose",
  palate: "Palate",
  finish: "Finish",
};
const SERVING_PRESETS = ["Neat", "Water", "Ice"];

export function TastingFields({ form, entry, lastRating }: TastingFieldsProps) {
  const [tastings] = useState(useCollection((state) => state.tastings));
  const [activeField, setActiveField] = useState<FlavourField>("nose");
  const suggestedWords = useMemo(
    () => listSuggestedWords(entry, tastings, activeField),
    [entry, tastings, activeField],
  );

  return (
    <>
      <form.AppField name="rating">
        {() => <RatingInput bottleName={entry.name} lastRating={lastRating} />}
      </form.AppField>
      <form.AppField name="tastedOn">
        {(field) => <field.Date label="Date" />}
      </form.AppField>
      {FLAVOUR_FIELDS.map((name) => (
        <form.AppField key={name} name={name}>
          {(field) => (
            <>
              <field.Text
                label={FIELD_LABELS[name]}
                multiline
                onFocus={() => setActiveField(name)}
              />
              {name === activeField && (
                <FlavourChips
                  fieldLabel={FIELD_LABELS[name]}
                  suggestedWords={suggestedWords}
                />
              )}
            </>
          )}
        </form.AppField>
      ))}
      <form.AppField name="serving">
        {(field) => (
          <>
            <field.Text label="Serving" />
            <PresetChips label="Suggestions" presets={SERVING_PRESETS} />
          </>
        )}
      </form.AppField>
      <form.AppField name="notes">
        {(field) => <field.Text label="Notes" multiline />}
      </form.AppField>
    </>
  );
}
