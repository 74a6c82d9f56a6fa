import {
  CATEGORIES,
  filterByPattern,
  isInCategory,
} from "../knowledge/advice-tables";
import { formatCountry, STYLE_DETAILS } from "../knowledge/styles";
import { describeStyle } from "../knowledge/whisky";
import { splitSentences } from "../phrasing";
import { formatVerdict, type Reply, type ReplyContext } from "./reply";

function formatCategoryVerdict({ whisky, clauseText }: ReplyContext): string {
  const categories = filterByPattern(CATEGORIES, clauseText);
  // "Is there rye in it?" asks about the recipe, not the category.
  if (
    categories.length === 0 ||
    /\b(there|contain|have|high|much)\b/.test(clauseText)
  )
    return "";
  if (whisky.style === "tennessee" && clauseText.includes("bourbon"))
    return "not by name: ";
  return formatVerdict(
    clauseText,
    categories.every((category) => isInCategory(whisky, category)),
  );
}

export function replyToOrigin(context: ReplyContext): Reply {
  const { whisky, name, clauseText } = context;
  if (clauseText.includes("country"))
    return [
      `${name} comes from ${formatCountry(whisky.country)}.`,
      `It is made ${whisky.place}.`,
    ];
  const namesRegion =
    whisky.region !== undefined && whisky.place.includes(whisky.region);
  const style = describeStyle(
    namesRegion ? { ...whisky, region: undefined } : whisky,
  );
  return [
    `${formatCategoryVerdict(context)}${name} is ${style}, made ${whisky.place}.`,
  ];
}

export function replyToStyle(context: ReplyContext): Reply {
  return [
    ...replyToOrigin(context),
    STYLE_DETAILS[context.whisky.style].recipe,
  ];
}

export function replyToHistory({ whisky, subject }: ReplyContext): Reply {
  if (whisky.catalogueBottle)
    return splitSentences(whisky.catalogueBottle.history);
  if (whisky.history) return [whisky.history];
  // Only the opening sentence of a sibling's history is about the distillery rather than that bottling.
  const sibling = subject.brand?.bottlings.find(
    (bottling) => bottling.whisky.catalogueBottle,
  )?.whisky.catalogueBottle;
  if (sibling)
    return splitSentences(
      sibling.history.replace(/, and this .*?\./, "."),
    ).slice(0, 1);
  return [
    `I don't know the history of ${whisky.brandName} well enough to tell it, only that it is made ${whisky.place}.`,
  ];
}

export function replyToPronunciation({ whisky }: ReplyContext): Reply {
  return whisky.pronunciation
    ? [
        `${whisky.brandName} is pronounced ${whisky.pronunciation}.`,
        "The stress falls on the part in capitals.",
      ]
    : [
        `I don't know a reliable way to spell out the sound of ${whisky.brandName}.`,
        "Ask at the bar or shop, where nobody will mind.",
      ];
}

export function replyToMistakes({ whisky, name }: ReplyContext): Reply {
  return whisky.catalogueBottle
    ? splitSentences(whisky.catalogueBottle.commonMistakes)
    : [`I don't know of any particular pitfalls with ${name}.`];
}
