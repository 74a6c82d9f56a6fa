export interface ModerationRule {
  /** Phrases that trigger the rule alone. */
  pattern: RegExp;
  /** Phrases that are harmless alone, and trigger the rule when every one of them matches. */
  signals?: RegExp[];
  reply: string;
}

/** A pattern fragment for up to three words. */
export const FEW_WORDS = String.raw`(\w+ ){0,3}`;
