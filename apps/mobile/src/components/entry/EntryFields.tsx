import { listKnownRegions } from "@valinch/collection/region-names";
import { useState } from "react";
import { useCollection } from "@/hooks/use-collection";
import { ChevronDownIcon } from "@/lib/icons";
import { ActionButton } from "../ActionButton";
import { FieldRow } from "../form/FieldRow";
import { PresetChips } from "../form/PresetChips";
import { SectionHeading } from "../SectionHeading";
import { CurrencyInput } from "./CurrencyInput";
import { NameSection } from "./NameSection";
import { StatusSection } from "./StatusSection";
import type { EntryFormApi } from "./use-entry-form";

const MAX_REGION_CHIPS = 20;

export function EntryFields({
  form,
  isNewEntry,
}: {
  form: EntryFormApi;
  isNewEntry: boolean;
}) {
  const [entries] = useState(useCollection((state) => state.entries));
  const [isExpanded, setIsExpanded] = useState(() => {
    const { bottler, sizeMl, location } = form.state.values;
    return [bottler, sizeMl, location].some((text) => text !== "");
  });

  return (
    <>
      <NameSection form={form} isNewEntry={isNewEntry} />
      <StatusSection form={form} />

      <SectionHeading title="The whisky" />
      <form.AppField name="distillery">
        {(field) => (
          <field.Text
            label="Distillery"
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
      </form.AppField>
      <form.AppField name="region">
        {(field) => (
          <>
            <field.Text label="Region" autoCapitalize="words" />
            <PresetChips
              label="Suggestions"
              presets={listKnownRegions(entries).slice(0, MAX_REGION_CHIPS)}
            />
          </>
        )}
      </form.AppField>
      <FieldRow>
        <form.AppField name="ageYears">
          {(field) => (
            <field.Text label="Age" placeholder="Years" inputMode="numeric" />
          )}
        </form.AppField>
        <form.AppField name="abv">
          {(field) => (
            <field.Text label="ABV" placeholder="%" inputMode="decimal" />
          )}
        </form.AppField>
      </FieldRow>
      <form.AppField name="caskType">
        {(field) => <field.Text label="Cask or type" />}
      </form.AppField>

      <SectionHeading title="Your bottle" />
      <form.AppField name="purchaseDate">
        {(field) => <field.Date label="Purchase date" isOptional />}
      </form.AppField>
      <FieldRow>
        <form.AppField name="pricePaid">
          {(field) => <field.Text label="Price paid" inputMode="decimal" />}
        </form.AppField>
        <form.AppField name="currency">{() => <CurrencyInput />}</form.AppField>
      </FieldRow>
      <form.AppField name="notes">
        {(field) => <field.Text label="Notes" multiline />}
      </form.AppField>

      {isExpanded ? (
        <>
          <SectionHeading title="More details" />
          <form.AppField name="bottler">
            {(field) => (
              <field.Text
                label="Bottler"
                autoCapitalize="words"
                autoCorrect={false}
              />
            )}
          </form.AppField>
          <form.AppField name="sizeMl">
            {(field) => <field.Text label="Size in ml" inputMode="numeric" />}
          </form.AppField>
          <form.AppField name="location">
            {(field) => (
              <field.Text label="Location" placeholder="Where it is kept" />
            )}
          </form.AppField>
        </>
      ) : (
        <ActionButton
          variant="text"
          icon={ChevronDownIcon}
          label="More details"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
