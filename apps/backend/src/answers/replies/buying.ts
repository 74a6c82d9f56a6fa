import { getIntensity } from "../knowledge/whisky";
import { joinWithOr } from "../phrasing";
import { rankSubstitutes } from "../substitutes/ranking";
import { formatVerdict, type Reply, type ReplyContext } from "./reply";
import { describeChallenge } from "./taste";

const PRICE_DESCRIPTIONS = {
  1: "is priced at the budget end",
  2: "is an affordable, everyday bottle",
  3: "is a mid-priced bottle, a step above the everyday ones",
  4: "is a premium bottle, priced as a treat",
  5: "sells at a luxury price",
};

const AVAILABILITY_DESCRIPTIONS = {
  wide: "is widely sold, so a large supermarket or any good drinks shop should have it",
  specialist: "is mostly found at whisky specialists, in person or online",
  scarce:
    "is hard to find, so ask a specialist shop to tell you when it comes in",
};

export function replyToPrice({
  whisky,
  name,
  subject,
  clauseText,
}: ReplyContext): Reply {
  if (subject.isUnknownBottling)
    return [
      `I don't know what that ${whisky.brandName} costs.`,
      "Compare a couple of specialist shops, as prices vary widely.",
    ];
  const price = `${name} ${PRICE_DESCRIPTIONS[whisky.priceTier]}.`;
  if (!/worth|value|overpriced/.test(clauseText))
    return [
      price,
      "I don't have current shop prices, and they vary a lot by country.",
    ];
  return whisky.priceTier >= 4
    ? [
        `${name} can be worth it if you love ${whisky.notes}, but part of the price is prestige and scarcity.`,
        "Try a measure in a bar before you commit to a bottle.",
      ]
    : [
        `${name} is worth it if you like ${whisky.notes}.`,
        `It ${PRICE_DESCRIPTIONS[whisky.priceTier]}.`,
      ];
}

export function replyToAvailability({
  whisky,
  name,
  subject,
}: ReplyContext): Reply {
  if (subject.isUnknownBottling)
    return [
      `I don't know how easy that ${whisky.brandName} is to find.`,
      "A whisky specialist is the best place to ask.",
    ];
  return [
    `${name} ${AVAILABILITY_DESCRIPTIONS[whisky.availability]}.`,
    "I can't see current stock, and it differs from country to country.",
  ];
}

export function replyToBeginner({
  whisky,
  name,
  clauseText,
  questionText,
}: ReplyContext): Reply {
  const intensity = getIntensity(whisky);
  // "Is it too much for a beginner?" reverses yes and no.
  const verdict = formatVerdict(
    clauseText,
    /\b(too \w+|acquired)\b/.test(questionText) === (intensity === 2),
  );
  if (intensity === 0) {
    const caveat =
      whisky.priceTier >= 4
        ? [
            "It is a lot to spend on a first bottle, though, so try it in a bar.",
          ]
        : [];
    return [
      `${verdict}${name} is an easy one to start with.`,
      `It tastes of ${whisky.notes}, and a splash of water makes it gentler still.`,
      ...caveat,
    ];
  }
  if (intensity === 1)
    return [
      `${name} can suit a curious beginner, as long as its ${describeChallenge(whisky)} appeals.`,
      `Expect ${whisky.notes}, and add a splash of water at first.`,
    ];

  const gentlerNames = rankSubstitutes(
    whisky,
    2,
    (other) =>
      getIntensity(other) === 0 &&
      other.availability === "wide" &&
      other.priceTier === 2,
  ).map((other) => other.name);
  return [
    `${verdict}${name} is a lot for most beginners, because of its ${describeChallenge(whisky)}.`,
    "Some people love it at once, so try a small measure with water before buying a bottle.",
    `For a gentler way in, start with ${joinWithOr(gentlerNames)}.`,
  ];
}

export function replyToGift({ whisky, name }: ReplyContext): Reply {
  const advice =
    getIntensity(whisky) === 2 || whisky.profile.smoke >= 3
      ? `${name} makes a fine gift for someone who will enjoy its ${describeChallenge(whisky)}, but it's a gamble otherwise.`
      : `${name} makes a safe gift, as most whisky drinkers enjoy its ${whisky.notes}.`;
  return [advice, `It ${PRICE_DESCRIPTIONS[whisky.priceTier]}.`];
}

export function replyToEveryday({ whisky, name }: ReplyContext): Reply {
  if (whisky.priceTier >= 4)
    return [
      `${name} is more for special occasions, as it ${PRICE_DESCRIPTIONS[whisky.priceTier]}.`,
    ];
  return [
    getIntensity(whisky) === 0
      ? `${name} makes a good, easy-going bottle to keep in the house.`
      : `${name} makes a good bottle to keep in the house if you enjoy its ${describeChallenge(whisky)}.`,
    `It ${PRICE_DESCRIPTIONS[whisky.priceTier]}.`,
  ];
}
