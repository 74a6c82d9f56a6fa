import type { FlavourFamily } from "@valinch/catalogue/flavour-families";
import { compareProfiles } from "@valinch/catalogue/similarity";
import {
  COCKTAILS,
  FAMILY_WORDING,
  filterByPattern,
} from "../knowledge/advice-tables";
import {
  describeStyle,
  estimateAbv,
  getCharacter,
  getIntensity,
  type Whisky,
} from "../knowledge/whisky";
import { joinWithAnd } from "../phrasing";
import { listAskedFlavours } from "../questions/asked-flavours";
import { isCloseInStyle } from "../substitutes/ranking";
import { formatVerdict, type Reply, type ReplyContext } from "./reply";

interface Scale {
  /** Describes the whisky with the higher value. */
  comparative: string;
  noun: string;
  getValue: (whisky: Whisky) => number | null | undefined;
  formatValue?: (whisky: Whisky) => string;
}

const SCALES: readonly (Scale & { pattern: RegExp })[] = [
  {
    pattern: /strong|weak|strength|abv|proof/,
    comparative: "stronger",
    noun: "strength",
    getValue: estimateAbv,
    formatValue: ({ abvs }) => (abvs[0] ? `${abvs[0]}%` : "cask strength"),
  },
  {
    pattern: /older|younger/,
    comparative: "older",
    noun: "age",
    getValue: ({ ageYears }) => ageYears,
    formatValue: ({ ageYears }) => `${ageYears} years`,
  },
  {
    pattern: /cheap|expensive|pric|cost|dearer/,
    comparative: "usually cheaper",
    noun: "price",
    getValue: ({ priceTier, isHouseStyle }) =>
      isHouseStyle ? undefined : -priceTier,
  },
  {
    pattern: /smooth|gentle|mild|harsh|easier|beginner/,
    comparative: "gentler",
    noun: "smoothness",
    getValue: (whisky) => -getIntensity(whisky),
  },
];

function findScale(clauseText: string): Scale | undefined {
  const family = listAskedFlavours(clauseText)[0]?.family;
  if (family)
    return {
      ...FAMILY_WORDING[family],
      getValue: ({ profile }) => profile[family],
    };
  return SCALES.find(({ pattern }) => pattern.test(clauseText));
}

function compareOnScale(
  whisky: Whisky,
  other: Whisky,
  scale: Scale,
  clauseText: string,
): string {
  const [value, otherValue] = [scale.getValue(whisky), scale.getValue(other)];
  if (typeof value !== "number" || typeof otherValue !== "number")
    return `I don't know the ${scale.noun} of both, so I can't say.`;
  if (value === otherValue)
    return `There is little between ${whisky.name} and ${other.name} for ${scale.noun}.`;

  const [higher, lower] =
    value > otherValue ? [whisky, other] : [other, whisky];
  // Yes or no is safe only when the question has this whisky as its subject and runs in the scale's direction.
  const isDirect = new RegExp(
    `^is (it|this) (${scale.comparative.replace("usually ", "")}|peatier)`,
  ).test(clauseText);
  const figures = scale.formatValue
    ? `, at ${scale.formatValue(higher)} against ${scale.formatValue(lower)}`
    : "";
  return `${isDirect ? formatVerdict(clauseText, higher === whisky) : ""}${higher.name} is ${scale.comparative} than ${lower.name}${figures}.`;
}

function describeLead(
  { name, profile }: Whisky,
  families: readonly FlavourFamily[],
): string[] {
  const nouns = families
    .filter((family) => profile[family] >= 2)
    .slice(0, 2)
    .map((family) => FAMILY_WORDING[family].noun);
  return nouns.length > 0 ? [`${name} has more ${joinWithAnd(nouns)}`] : [];
}

function summarizeComparison(
  whisky: Whisky,
  other: Whisky,
  clauseText: string,
): string {
  const [cocktail] = filterByPattern(COCKTAILS, clauseText);
  const [suitable, alsoSuitable] = [whisky, other].filter((candidate) =>
    cocktail?.suits.includes(getCharacter(candidate)),
  );
  if (cocktail && suitable)
    return alsoSuitable
      ? `Either works in ${cocktail.label}`
      : `${suitable.name} is the better fit for ${cocktail.label}`;

  const isSwap = /instead|\bsub|replace|swap|alternative|stand in/.test(
    clauseText,
  );
  if (!isSwap && /better|best|prefer|should i/.test(clauseText))
    return "It comes down to taste";
  if (isCloseInStyle(whisky, other))
    return isSwap ? "That swap works well" : "They are close in style";
  if (getCharacter(whisky) === getCharacter(other))
    return isSwap
      ? "It's a workable swap, but you'll notice it"
      : "They are the same kind of whisky, but easy to tell apart";
  return isSwap ? "That isn't a close swap" : "They are quite different";
}

function compareOverall(
  whisky: Whisky,
  other: Whisky,
  clauseText: string,
): string {
  const verdict = summarizeComparison(whisky, other, clauseText);
  const { stronger, weaker } = compareProfiles(whisky.profile, other.profile);
  const leads = [
    ...describeLead(whisky, weaker),
    ...describeLead(other, stronger),
  ];
  if (leads.length === 0) return `${verdict}.`;
  const [lead = "", otherLead] = leads;
  return otherLead
    ? `${verdict}: ${lead}, while ${otherLead}.`
    : `${verdict}: ${lead} than ${lead.startsWith(`${whisky.name} has`) ? other.name : whisky.name}.`;
}

export function replyToComparison({
  whisky,
  others,
  clauseText,
}: ReplyContext): Reply {
  const description = `${whisky.name} is ${describeStyle(whisky)} with ${whisky.notes}.`;
  const other = others[0]?.whisky;
  if (!other)
    return [
      "I don't know the other one, so I can't compare them fairly.",
      description,
    ];
  if (
    other.brandName === whisky.brandName &&
    (other.isHouseStyle || whisky.isHouseStyle)
  )
    return [
      `I don't know both of those ${whisky.brandName} bottlings, so I can't compare them fairly.`,
      description,
    ];

  const scale = findScale(clauseText);
  const isSameStyle = describeStyle(other) === describeStyle(whisky);
  return [
    scale
      ? compareOnScale(whisky, other, scale, clauseText)
      : compareOverall(whisky, other, clauseText),
    ...(whisky.notes === other.notes
      ? [`Both have the house's ${whisky.notes}.`]
      : [
          description,
          `${other.name}${isSameStyle ? "" : `, ${describeStyle(other)},`} leans towards ${other.notes}.`,
        ]),
    ...(others[0]?.isUnknownBottling
      ? [
          `I don't know that particular ${other.brandName}, so I'm going by its house style.`,
        ]
      : []),
  ];
}
