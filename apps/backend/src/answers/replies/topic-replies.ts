import type { Topic } from "../questions/vocabulary";
import {
  replyToHistory,
  replyToMistakes,
  replyToOrigin,
  replyToPronunciation,
  replyToStyle,
} from "./background";
import {
  replyToAvailability,
  replyToBeginner,
  replyToEveryday,
  replyToGift,
  replyToPrice,
} from "./buying";
import { replyToComparison } from "./comparison";
import { replyToFlavour, replyToPeatLevel } from "./flavour";
import {
  replyToAlcoholFree,
  replyToDefinition,
  replyToGeneralNote,
} from "./general";
import { replyToAge, replyToCask, replyToStrength } from "./label-facts";
import { replyToPreference } from "./preference";
import type { Reply, ReplyContext } from "./reply";
import {
  replyToCocktail,
  replyToCooking,
  replyToFood,
  replyToOccasion,
  replyToServing,
} from "./serving";
import { replyToSubstitute } from "./substitution";
import {
  replyToBody,
  replyToFinish,
  replyToNose,
  replyToPalate,
  replyToSmoothness,
  replyToTaste,
} from "./taste";

/** The topics that can be answered without knowing the whisky. */
export const GENERAL_REPLIES = {
  alcoholFree: replyToAlcoholFree,
  definition: replyToDefinition,
  generalNote: replyToGeneralNote,
};

export function isGeneralTopic(
  topic: Topic,
): topic is keyof typeof GENERAL_REPLIES {
  return topic in GENERAL_REPLIES;
}

export const TOPIC_REPLIES: Record<Topic, (context: ReplyContext) => Reply> = {
  ...GENERAL_REPLIES,
  age: replyToAge,
  availability: replyToAvailability,
  beginner: replyToBeginner,
  body: replyToBody,
  cask: replyToCask,
  cocktail: replyToCocktail,
  comparison: replyToComparison,
  cooking: replyToCooking,
  everyday: replyToEveryday,
  finish: replyToFinish,
  flavour: replyToFlavour,
  food: replyToFood,
  gift: replyToGift,
  history: replyToHistory,
  mistakes: replyToMistakes,
  nose: replyToNose,
  occasion: replyToOccasion,
  origin: replyToOrigin,
  palate: replyToPalate,
  peatLevel: replyToPeatLevel,
  preference: replyToPreference,
  price: replyToPrice,
  pronunciation: replyToPronunciation,
  serving: replyToServing,
  smoothness: replyToSmoothness,
  strength: replyToStrength,
  style: replyToStyle,
  substitute: replyToSubstitute,
  taste: replyToTaste,
};
