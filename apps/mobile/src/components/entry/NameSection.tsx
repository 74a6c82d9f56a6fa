import { useStore } from "@tanstack/react-form";
import type { CatalogueBottle } from "@valinch/catalogue/bottle-schema";
import { findCatalogueBottle, getCatalogue } from "@valinch/catalogue/bottles";
import { suggestCatalogueBottles } from "@valinch/catalogue/search";
import {
  groupEntriesByBottle,
  isNameOfBottle,
} from "@valinch/collection/catalogue-links";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useCollection } from "@/hooks/use-collection";
import { BookOpenIcon } from "@/lib/icons";
import { ActionButton } from "../ActionButton";
import { CatalogueRow } from "../guide/CatalogueRow";
import { Notice } from "../Notice";
import { PanelList } from "../Panel";
import { Sheet } from "../Sheet";
import { TextAction } from "../TextAction";
import { describeCopies } from "./describe-copies";
import { setFormValues, type EntryFormApi } from "./use-entry-form";

const MAX_SUGGESTIONS = 4;

/** The name field with its catalogue suggestions, link and duplicate warning. */
export function NameSection({
  form,
  isNewEntry,
}: {
  form: EntryFormApi;
  isNewEntry: boolean;
}) {
  const name = useStore(form.store, (state) => state.values.name);
  const linkedBottle = findCatalogueBottle(
    useStore(form.store, (state) => state.values.catalogueId),
  );
  // Read once, so that the entry being saved is not reported as its own duplicate.
  const [entries] = useState(useCollection((state) => state.entries));
  const [suggestions, setSuggestions] = useState(() =>
    isNewEntry ? suggestCatalogueBottles(name) : [],
  );
  const [lastLinkedBottle, setLastLinkedBottle] = useState(linkedBottle);
  const [isBrowsing, setIsBrowsing] = useState(false);
  const copies =
    isNewEntry && linkedBottle
      ? groupEntriesByBottle(entries).get(linkedBottle.id)
      : undefined;

  function linkBottle(bottle: CatalogueBottle): void {
    const { id, distillery, region, ageYears, abv, caskType } = bottle;
    setFormValues(form, {
      catalogueId: id,
      name: bottle.name,
      distillery,
      region,
      ageYears: String(ageYears ?? ""),
      abv: String(abv),
      caskType,
    });
    setLastLinkedBottle(bottle);
    setSuggestions([]);
    Keyboard.dismiss();
  }

  function unlinkBottle(): void {
    setFormValues(form, { catalogueId: null });
    setLastLinkedBottle(undefined);
  }

  function handleNameChange(typedName: string): void {
    setSuggestions(suggestCatalogueBottles(typedName));
    if (lastLinkedBottle)
      setFormValues(form, {
        catalogueId: isNameOfBottle(typedName, lastLinkedBottle)
          ? lastLinkedBottle.id
          : null,
      });
  }

  return (
    <>
      <form.AppField name="name">
        {(field) => (
          <field.Text
            label="Name"
            autoFocus={name === ""}
            autoCapitalize="words"
            autoCorrect={false}
            onChangeText={handleNameChange}
          />
        )}
      </form.AppField>
      {!linkedBottle && suggestions.length > 0 && (
        <PanelList>
          {suggestions.slice(0, MAX_SUGGESTIONS).map((bottle) => (
            <CatalogueRow
              key={bottle.id}
              bottle={bottle}
              trailing={null}
              onPress={() => linkBottle(bottle)}
            />
          ))}
        </PanelList>
      )}
      {linkedBottle ? (
        <Notice
          icon={BookOpenIcon}
          text={`Linked to ${linkedBottle.shortName} in the Guide`}
          action={<TextAction label="Unlink" onPress={unlinkBottle} />}
        />
      ) : (
        <ActionButton
          variant="text"
          icon={BookOpenIcon}
          label="Choose from the Guide"
          onPress={() => setIsBrowsing(true)}
        />
      )}
      {copies && (
        <Notice text={`${describeCopies(copies)} Saving adds another.`} />
      )}
      {isBrowsing && (
        <Sheet
          title="Choose from the Guide"
          onClosed={() => setIsBrowsing(false)}
        >
          {(closeSheet) =>
            getCatalogue().map((bottle) => (
              <CatalogueRow
                key={bottle.id}
                bottle={bottle}
                trailing={null}
                onPress={() => closeSheet(() => linkBottle(bottle))}
              />
            ))
          }
        </Sheet>
      )}
    </>
  );
}
