import { isHighStrength, getCharacter } from "../knowledge/whisky";
import { joinWithOr, lowerCaseFirst, splitSentences } from "../phrasing";
import type { Reply, ReplyContext } from "./reply";

const MIN_WHISKY_ABV = 40;

export function replyToAge({ whisky, name, subject }: ReplyContext): Reply {
  const explanation =
    "The number counts the youngest whisky in the bottle, and ageing stops once it leaves the cask.";
  if (subject.ageInName)
    return [
      `Going by its name, it is ${subject.ageInName} years old.`,
      explanation,
    ];
  if (whisky.ageYears === undefined)
    return [
      `I don't know the age of that ${whisky.brandName}.`,
      "If it has a stated age, it will be on the front label.",
    ];
  if (whisky.ageYears === null)
    return [
      `${name} carries no age statement.`,
      "That leaves the maker free to choose casks by taste, and says nothing either way about quality.",
    ];
  if (subject.isAssumedBottling)
    return [
      `The usual ${whisky.brandName} bottling is ${whisky.ageYears} years old${whisky.name.includes(String(whisky.ageYears)) ? "" : `, and sold as ${whisky.name}`}.`,
      "Check your label in case yours is a different one.",
    ];
  return [
    `${name} has spent at least ${whisky.ageYears} years in oak.`,
    explanation,
  ];
}

export function replyToStrength({
  whisky,
  name,
  subject,
  clauseText,
}: ReplyContext): Reply {
  const { abvs, catalogueBottle } = whisky;
  const isCaskStrength = [whisky, ...subject.cues].some(
    (source) => source.isCaskStrength,
  );
  const highStrengthAdvice =
    "That is strong, so pour a smaller measure and keep water to hand.";
  if (abvs.length === 0) {
    return isCaskStrength
      ? [
          `${whisky.isHouseStyle ? "Going by its name, it" : name} is bottled at cask strength, which varies by batch but is usually over 50%.`,
          highStrengthAdvice,
        ]
      : [
          `I don't know the strength of that ${whisky.brandName}, so check the label.`,
          "Most whisky is bottled at 40% to 46%, and cask-strength releases go well beyond that.",
        ];
  }

  const proof = clauseText.includes("proof")
    ? ` (${joinWithOr(abvs.map((abv) => String(abv * 2)))} US proof)`
    : "";
  const strength = `${name} is bottled at ${joinWithOr(abvs.map((abv) => `${abv}%`))} ABV${proof}${abvs.length > 1 ? ", depending on the market" : ""}.`;
  const [abvNote = ""] = splitSentences(catalogueBottle?.abvNote ?? "");
  if (abvNote.startsWith("Cask strength"))
    return [`${name} is ${lowerCaseFirst(abvNote)}`, highStrengthAdvice];
  if (abvNote.startsWith(`Bottled at ${abvs[0]}%`))
    return [
      `${name} is ${lowerCaseFirst(abvNote)}`,
      "Your label will say which you have.",
    ];
  if (isHighStrength(whisky)) return [strength, highStrengthAdvice];
  if (abvs.length > 1) return [strength, "Your label will say which you have."];
  return [
    strength,
    abvs[0] === MIN_WHISKY_ABV
      ? "That is the usual minimum for whisky."
      : "That is a step above the usual 40%, which helps to carry the flavour.",
  ];
}

export function replyToCask({ whisky, name }: ReplyContext): Reply {
  const result = `In the glass, you get ${whisky.notes}.`;
  const caskType = whisky.catalogueBottle?.caskType
    .replace(/, (.* finish)$/, " with an $1")
    .replace(", some", " with some");
  const cask = caskType ? lowerCaseFirst(caskType) : whisky.cask;
  if (cask)
    return [
      `${name} is matured in ${cask}.`.replace(/in (mostly|mainly)/, "$1 in"),
      result,
    ];
  if (getCharacter(whisky) === "bourbon" || whisky.style === "rye")
    return [
      `${name} is aged in new charred oak, as its style requires.`,
      result,
    ];
  return [
    `I don't know for certain which casks go into that ${whisky.brandName}.`,
    "The back label or the maker's website will usually say.",
  ];
}
