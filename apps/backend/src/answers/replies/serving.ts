import { normalizeText } from "@valinch/text/search-text";
import {
  CHARACTER_ADVICE,
  COCKTAILS,
  filterByPattern,
  FOODS,
} from "../knowledge/advice-tables";
import {
  estimateAbv,
  getCharacter,
  isHighStrength,
  type Whisky,
} from "../knowledge/whisky";
import { lowerCaseFirst } from "../phrasing";
import { formatVerdict, type Reply, type ReplyContext } from "./reply";

const NEGATIVE_FRAMING = /wast|crime|sin\b|sacrilege|wrong|bad|ruin|too good/;

function getAdvice(whisky: Whisky) {
  return CHARACTER_ADVICE[getCharacter(whisky)];
}

function describeWater(whisky: Whisky, name: string): string {
  if (isHighStrength(whisky))
    return `Water helps, because ${name} is strong: add it a teaspoon at a time until the heat fades.`;
  const abv = estimateAbv(whisky);
  return abv !== undefined && abv < 45
    ? `${name} needs very little water, so try just a few drops and stop before it tastes thin.`
    : `A few drops of water will open ${name} up, so taste it first and then add a little at a time.`;
}

export function replyToServing({
  whisky,
  name,
  clauseText,
}: ReplyContext): Reply {
  const { ice, cocktails } = getAdvice(whisky);
  const takesIce = ["bourbon", "rye"].includes(getCharacter(whisky));
  const describeIce = (subject: string) =>
    takesIce
      ? `${subject} is good with ice, as ${ice}.`
      : `You can have ${subject} with ice if you like, though ${ice}.`;

  const asksAboutIce = /\b(ice|rocks|chilled)\b/.test(clauseText);
  if (!/\b(neat|straight)\b/.test(clauseText)) {
    if (/water|dilut|\btam|soften|too hot/.test(clauseText))
      return [
        describeWater(whisky, name),
        ...(asksAboutIce ? [describeIce("it")] : []),
      ];
    if (asksAboutIce)
      return [
        describeIce(name),
        "Try a sip neat first, so that you can tell what the cold changes.",
      ];
  }
  const isMixer =
    whisky.style === "blend" &&
    whisky.priceTier <= 2 &&
    !isHighStrength(whisky);
  const recommendation = isMixer
    ? `${name} is fine neat, but it shines in ${cocktails}.`
    : `Try ${name} neat first, after a few minutes in the glass.`;
  return [recommendation, describeWater(whisky, "it"), describeIce("it")];
}

export function replyToCocktail({
  whisky,
  name,
  clauseText,
}: ReplyContext): Reply {
  const [cocktail] = filterByPattern(COCKTAILS, clauseText);
  const { cocktails } = getAdvice(whisky);
  const isJapaneseHighball =
    whisky.country === "Japan" &&
    whisky.priceTier < 5 &&
    (cocktail?.label ?? "a highball") === "a highball";
  if (whisky.priceTier >= 4 && !isJapaneseHighball)
    return [
      `It's your bottle, but ${cocktail?.label ?? "a cocktail"} would hide much of what you paid for in ${name}.`,
      `If you do mix it, it is best in ${cocktails}.`,
    ];
  if (!cocktail)
    return [
      `${name} works well in ${cocktails}.`,
      `Keep the drink simple, so that the ${whisky.notes} still come through.`,
    ];

  const isSuitable = cocktail.suits.includes(getCharacter(whisky));
  if (!isSuitable)
    return [
      `${name} isn't the usual choice for ${cocktail.label}, so expect a different drink, with ${whisky.notes}.`,
      `It is more at home in ${cocktails}.`,
    ];
  return [
    `${formatVerdict(clauseText, !NEGATIVE_FRAMING.test(clauseText))}${name} works well in ${cocktail.label}.`,
    cocktail.tip,
  ];
}

export function replyToFood({ whisky, name, clauseText }: ReplyContext): Reply {
  const [food] = filterByPattern(FOODS, clauseText);
  const bestPairing = lowerCaseFirst(
    whisky.catalogueBottle?.foodPairing ?? `${getAdvice(whisky).foods}.`,
  );
  if (!food)
    return [`Try ${name} with ${bestPairing}`, getAdvice(whisky).pairingTip];

  const pick = food.picks?.[getCharacter(whisky)];
  if (pick && /\b(what|which|best)\b/.test(clauseText))
    return [`Try ${name} with ${pick}.`, food.tip];

  const isBestPairing = food.pattern.test(normalizeText(bestPairing));
  const isSuitable = isBestPairing || food.suits.includes(getCharacter(whisky));
  return isSuitable
    ? [
        `${formatVerdict(clauseText, true)}${name} goes well with ${food.label}.`,
        food.tip,
        ...(isBestPairing ? [] : [`Another time, try it with ${bestPairing}`]),
      ]
    : [
        `${name} isn't the best match for ${food.label}.`,
        food.tip,
        `This one is happier with ${bestPairing}`,
      ];
}

export function replyToCooking({ whisky, name }: ReplyContext): Reply {
  return [
    whisky.priceTier >= 3
      ? `You can cook with ${name}, though heat takes away the subtlety that you paid for.`
      : `${name} is a good one to cook with.`,
    `It suits ${getAdvice(whisky).cooking}.`,
    "Add it away from the flame, and remember that some alcohol stays in the dish.",
  ];
}

export function replyToOccasion({ whisky, name }: ReplyContext): Reply {
  return [`${name} is at its best ${getAdvice(whisky).occasion}.`];
}
