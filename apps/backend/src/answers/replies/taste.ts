import {
  findFlavourWords,
  findTastingWords,
} from "@valinch/catalogue/flavour-mentions";
import {
  describeStyle,
  getIntensity,
  isHighStrength,
  type Whisky,
} from "../knowledge/whisky";
import { lowerCaseFirst, splitSentences } from "../phrasing";
import { isCloseInStyle, rankSubstitutes } from "../substitutes/ranking";
import { formatVerdict, type Reply, type ReplyContext } from "./reply";

export function getTastingText({
  notes,
  catalogueBottle: bottle,
}: Whisky): string {
  return bottle
    ? `${notes}. ${bottle.nose} ${bottle.palate} ${bottle.finish}`
    : notes;
}

/** Returns what makes a whisky of intensity 1 or 2 demanding, as a noun phrase. */
export function describeChallenge(whisky: Whisky): string {
  const { smoke } = whisky.profile;
  if (isHighStrength(whisky))
    return smoke >= 4 ? "heavy smoke and high strength" : "high strength";
  if (smoke >= 4) return "heavy smoke";
  return smoke >= 2 ? "smoky edge" : "peppery spice";
}

function describeNose(nose: string): string {
  return `On the nose you'll find ${lowerCaseFirst(nose)}`;
}

function describePalate(palate: string): Reply {
  // "Sweeter than" and "Rich and" follow "it's", but "Brown sugar" does not.
  const startsWithNoun =
    !/^\w+er than/.test(palate) &&
    findFlavourWords(palate.split(" ", 2).join(" ")).length > 0;
  return splitSentences(
    `On the palate${startsWithNoun ? "," : " it's"} ${lowerCaseFirst(palate)}`,
  );
}

export function replyToTaste({
  whisky,
  name,
  clauseText,
}: ReplyContext): Reply {
  const { catalogueBottle: bottle, notes, cask } = whisky;
  const summary = whisky.isHouseStyle
    ? `${name} is ${describeStyle(whisky)} known for ${notes}.`
    : `${name} is ${describeStyle(whisky)} that tastes of ${notes}.`;
  if (bottle && !/\b(good|nice|like it|enjoy)\b/.test(clauseText))
    return [
      summary,
      describeNose(bottle.nose),
      ...describePalate(bottle.palate),
      `The finish is ${lowerCaseFirst(bottle.finish)}`,
    ];

  const impression =
    getIntensity(whisky) === 0
      ? `It's ${whisky.profile.driedFruit >= 4 || whisky.profile.oak >= 4 ? "rich and rounded" : "easy-going"}, with ${["no smoke", "only a wisp of smoke"][whisky.profile.smoke] ?? "the smoke kept in the background"}.`
      : `Take it slowly at first, and give yourself a sip or two to get used to the ${describeChallenge(whisky)}.`;
  const [classic] = rankSubstitutes(
    whisky,
    1,
    (other) =>
      other.catalogueBottle !== undefined && isCloseInStyle(whisky, other),
  );
  return [
    summary,
    ...(cask ? [`It is matured in ${cask}.`] : []),
    impression,
    ...(classic
      ? [`If you enjoy ${classic.name}, you'll be on familiar ground.`]
      : []),
  ];
}

function replyWithoutDetail({ whisky }: ReplyContext): Reply {
  return [
    `${whisky.name} is known for ${whisky.notes}, though I don't know it well enough to separate the nose from the finish.`,
  ];
}

export function replyToNose(context: ReplyContext): Reply {
  const nose = context.whisky.catalogueBottle?.nose;
  if (!nose) return replyWithoutDetail(context);
  return [
    `On the nose, ${context.name} gives ${lowerCaseFirst(nose)}`,
    "Let it sit for a few minutes and sniff gently, as more comes out with time.",
  ];
}

export function replyToPalate(context: ReplyContext): Reply {
  const { catalogueBottle: bottle, notes } = context.whisky;
  return bottle
    ? describePalate(bottle.palate)
    : [`On the palate, ${context.name} gives ${notes}.`];
}

export function replyToFinish(context: ReplyContext): Reply {
  const finish = context.whisky.catalogueBottle?.finish;
  return finish
    ? [`The finish is ${lowerCaseFirst(finish)}`]
    : replyWithoutDetail(context);
}

export function replyToSmoothness({
  whisky,
  name,
  clauseText,
}: ReplyContext): Reply {
  const intensity = getIntensity(whisky);
  const asksIfHarsh = /harsh|burn|rough|fiery|intense|bite/.test(clauseText);
  const verdict =
    intensity === 1
      ? ""
      : formatVerdict(clauseText, asksIfHarsh === (intensity === 2));
  const description = {
    0: "is on the smooth, gentle side",
    1: `is fairly smooth, though its ${describeChallenge(whisky)} gives it some bite`,
    2: `is forceful rather than smooth, thanks to its ${describeChallenge(whisky)}`,
  }[intensity];
  return [
    `${verdict}${name} ${description}.`,
    "If it prickles, take smaller sips and add a little water.",
  ];
}

export function replyToBody({ whisky, name, clauseText }: ReplyContext): Reply {
  const { smoke, driedFruit, oak, sweet } = whisky.profile;
  const expectation = `Expect ${whisky.notes}.`;
  if (/\b(dry|bitter)\b/.test(clauseText))
    return [
      `${name} leans ${sweet >= 3 ? "sweet rather than dry" : "dry rather than sweet"}.`,
      expectation,
    ];

  const notedWords = findTastingWords(getTastingText(whisky));
  const texture = findTastingWords(clauseText).find(
    (word) => /oily|creamy|waxy/.test(word.word) && notedWords.includes(word),
  );
  if (texture)
    return [
      `${formatVerdict(clauseText, true)}${name} is known for its ${texture.word} texture.`,
      expectation,
    ];

  const weight = Math.max(
    smoke,
    driedFruit,
    oak,
    isHighStrength(whisky) ? 4 : 0,
    (whisky.abvs[0] ?? 0) >= 46 ? 3 : 0,
  );
  return [
    `${name} is ${weight >= 4 ? "rich and full-flavoured" : weight === 3 ? "medium-bodied" : "on the lighter side"}.`,
    expectation,
  ];
}
