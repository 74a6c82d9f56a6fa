import type { Whisky } from "../knowledge/whisky";
import type { ParsedQuestion } from "../questions/parse-question";
import { matchWords } from "../word-pattern";

export interface ReplyContext extends Omit<ParsedQuestion, "requests"> {
  whisky: Whisky;
  /** The whisky's name in an answer's first reply, and "it" afterwards. */
  name: string;
  /** False when the answer must leave space for another topic. */
  isOnlyReply: boolean;
  clauseText: string;
}

/** Sentences, with the direct answer first. The rest are dropped from the end when space is short. */
export type Reply = string[];

const OPEN_QUESTION_WORD = matchWords`
  how|hows|what|whats|which|why|when|where|wheres|who|or|not|isnt|describe|tell
  pairing|level`;

/** Returns "yes, " or "no, " when `clauseText` can be answered so, and otherwise "". */
export function formatVerdict(
  clauseText: string,
  isAffirmative: boolean,
): string {
  if (OPEN_QUESTION_WORD.test(clauseText)) return "";
  return isAffirmative ? "yes, " : "no, ";
}
