import { createLazyGetter } from "./lazy-getter";

/**
 * - `none`: outside a negation.
 * - `open`: a negator awaits its word ("not very").
 * - `applied`: directly after a negated word ("no smoke").
 * - `conjoined`: after "no smoke and", which negates only an adjacent word.
 * - `list`: after "no smoke,", which is negated only if "or" ends the list.
 */
export type NegationState = "none" | "open" | "applied" | "conjoined" | "list";

type TokenRole = "negator" | "modifier" | "or" | "and" | "comma";

// Any token that is not listed ends a negation: "without water it is peppery".
const TOKENS_BY_ROLE: Record<TokenRole, string> = {
  negator: `no not without never zero none nothing neither hardly barely lack
    lacks lacking lacked missing devoid absence cannot isn't isnt wasn't wasnt
    don't dont doesn't doesnt didn't didnt can't cant couldn't couldnt`,
  modifier: `a an the any much very too so as that at all of in on its it really
    real overly especially particularly remotely even quite obvious noticeable
    discernible detectable big heavy heavily strong usual expected hint hints
    trace traces sign signs whiff bit lot more longer get getting got find
    detect taste smell notice pick up have has like`,
  or: "or nor /",
  and: "and &",
  comma: ",",
};

const getRolesByToken = createLazyGetter(() => {
  const rolesByToken = new Map<string, TokenRole>();
  for (const [role, tokens] of Object.entries(TOKENS_BY_ROLE)) {
    for (const token of tokens.split(/\s+/))
      rolesByToken.set(token, role as TokenRole);
  }
  return rolesByToken;
});

/** Returns the state after `token`, which is not a tasting word. */
export function advanceNegation(
  state: NegationState,
  token: string,
): NegationState {
  switch (getRolesByToken().get(token)) {
    case "negator":
      // Two negators cancel: "no lack of smoke".
      return state === "open" ? "none" : "open";
    case "modifier":
      return state === "open" ? "open" : "none";
    case "or":
      return state === "applied" || state === "list" ? "open" : "none";
    case "and":
      return state === "applied" ? "conjoined" : "none";
    case "comma":
      return state === "applied" || state === "list" ? "list" : "none";
    default:
      return "none";
  }
}

/** Detects "non-peated", "smoke-free" and "the smoke is gone" around the tokens from `startIndex` up to `endIndex`. */
export function hasAdjacentNegator(
  tokens: readonly string[],
  startIndex: number,
  endIndex: number,
): boolean {
  const previous = startIndex > 0 ? tokens[startIndex - 1] : undefined;
  const next = tokens[endIndex];
  if (previous === "non" || previous === "un" || next === "free") return true;
  const hasVerb =
    next === "is" || next === "are" || next === "was" || next === "has";
  const predicate = hasVerb ? tokens[endIndex + 1] : next;
  return (
    predicate === "absent" ||
    predicate === "gone" ||
    (hasVerb && predicate === "missing")
  );
}
