import { INITIAL_STATE } from "./collection-state";
import { hasChangedFields } from "./changed-fields";
import { isProActive } from "./limits";
import { getMonthKey, toLocalDate } from "./local-date";
import type { Operation } from "./operation";
import { ok } from "./result";
import type { Settings } from "./settings";

export interface Entitlement {
  productId: string;
  /** ISO 8601 timestamp. */
  expiresAt: string;
}

/** Returns the same state object when nothing changes, so nothing is written. */
function updateSettings(changes: Partial<Settings>): Operation {
  return (state) => {
    const settings = { ...state.settings, ...changes };
    const hasChanges = hasChangedFields(state.settings, settings);
    return ok({
      state: hasChanges ? { ...state, settings } : state,
      value: undefined,
    });
  };
}

export function confirmAge(): Operation {
  return (state, context) =>
    updateSettings({
      ageConfirmedAt:
        state.settings.ageConfirmedAt ?? context.now.toISOString(),
      installId: state.settings.installId ?? context.createId(),
      asksMonthKey:
        state.settings.asksMonthKey || getMonthKey(toLocalDate(context.now)),
    })(state, context);
}

export function updatePreferences(
  changes: Partial<Pick<Settings, "appearance" | "defaultCurrency">>,
): Operation {
  return updateSettings(changes);
}

export function setEntitlement(entitlement: Entitlement | null): Operation {
  return (state, context) => {
    if (entitlement === null) {
      // The end date stays, so that Settings can say when Pro ended.
      const proExpiresAt = isProActive(state.settings, context.now)
        ? context.now.toISOString()
        : state.settings.proExpiresAt;
      return updateSettings({ isPro: false, proExpiresAt, proProductId: null })(
        state,
        context,
      );
    }
    const expiresAt = new Date(entitlement.expiresAt);
    return updateSettings({
      isPro: expiresAt > context.now,
      proExpiresAt: expiresAt.toISOString(),
      proProductId: entitlement.productId,
    })(state, context);
  };
}

/** Ignores a store response that was requested before the latest purchase or renewal. */
export function setEntitlementIfUnchanged(
  entitlement: Entitlement | null,
  settingsAtRequest: Settings,
): Operation {
  return (state, context) =>
    state.settings.proExpiresAt === settingsAtRequest.proExpiresAt
      ? setEntitlement(entitlement)(state, context)
      : ok({ state, value: undefined });
}

/** Clears `isPro` once `proExpiresAt` has passed. */
export function expirePro(): Operation {
  return (state, context) =>
    updateSettings({ isPro: isProActive(state.settings, context.now) })(
      state,
      context,
    );
}

/** Resets everything except the Pro entitlement. */
export function deleteAllData(): Operation {
  return ({ settings: { isPro, proExpiresAt, proProductId } }) =>
    ok({
      state: {
        ...INITIAL_STATE,
        settings: {
          ...INITIAL_STATE.settings,
          isPro,
          proExpiresAt,
          proProductId,
        },
      },
      value: undefined,
    });
}
