import { getRemainingCount } from "./limits";
import { toLocalDate } from "./local-date";
import {
  createRecord,
  replaceRecord,
  updateRecord,
  type Operation,
} from "./operation";
import { findRecord } from "./record-index";
import { err, ok } from "./result";
import {
  validateTastingDraft,
  type Tasting,
  type TastingDraft,
} from "./tasting";
import { removeUnsavedTasting } from "./unsaved-tastings";

export function addTasting(
  shelfEntryId: string,
  draft: TastingDraft,
): Operation<Tasting> {
  return (state, context) => {
    if (!findRecord(state.entries, shelfEntryId))
      return err({ code: "not-found" });
    const validated = validateTastingDraft(draft, toLocalDate(context.now));
    if (!validated.ok)
      return err({ code: "invalid", fieldErrors: validated.error });
    if (getRemainingCount(state, "tastings", context.now) === 0)
      return err({ code: "limit", limit: "tastings" });

    const tasting = createRecord({ shelfEntryId, ...validated.value }, context);
    return ok({
      state: {
        ...state,
        tastings: [...state.tastings, tasting],
        settings: removeUnsavedTasting(state.settings, shelfEntryId),
      },
      value: tasting,
    });
  };
}

export function updateTasting(
  tastingId: string,
  changes: Partial<TastingDraft>,
): Operation<Tasting> {
  return (state, { now }) => {
    const before = findRecord(state.tastings, tastingId);
    if (!before) return err({ code: "not-found" });
    const validated = validateTastingDraft(
      { ...before, ...changes },
      toLocalDate(now),
      before.tastedOn,
    );
    if (!validated.ok)
      return err({ code: "invalid", fieldErrors: validated.error });

    const after = updateRecord(before, validated.value, now);
    return ok({
      state: { ...state, tastings: replaceRecord(state.tastings, after) },
      value: after,
    });
  };
}

export function deleteTasting(tastingId: string): Operation {
  return (state) =>
    ok({
      state: {
        ...state,
        tastings: state.tastings.filter((tasting) => tasting.id !== tastingId),
      },
      value: undefined,
    });
}
