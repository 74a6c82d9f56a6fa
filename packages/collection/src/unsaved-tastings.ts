import type { Operation } from "./operation";
import { ok } from "./result";
import type { Settings } from "./settings";
import type { TastingFormValues } from "./tasting-form";

// Four times a full tasting. The settings are stored as one value, which a huge paste must not outgrow.
const MAX_UNSAVED_LENGTH = 20_000;

/** Returns the same object when `entryId` has no unsaved tasting. */
export function removeUnsavedTasting(
  settings: Settings,
  entryId: string,
): Settings {
  const unsavedTastings = settings.unsavedTastings.filter(
    (unsaved) => unsaved.entryId !== entryId,
  );
  return unsavedTastings.length === settings.unsavedTastings.length
    ? settings
    : { ...settings, unsavedTastings };
}

/** Stores the text of an open tasting form, so that it survives the app being closed. Null removes it. */
export function setUnsavedTasting(
  entryId: string,
  values: TastingFormValues | null,
): Operation {
  return (state) => {
    if (JSON.stringify(values).length > MAX_UNSAVED_LENGTH)
      return ok({ state, value: undefined });
    const cleared = removeUnsavedTasting(state.settings, entryId);
    const settings = values
      ? {
          ...cleared,
          unsavedTastings: [...cleared.unsavedTastings, { entryId, values }],
        }
      : cleared;
    return ok({ state: { ...state, settings }, value: undefined });
  };
}
