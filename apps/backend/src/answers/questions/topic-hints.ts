import { FOODS } from "../knowledge/advice-tables";
import { joinPatterns, matchWords } from "../word-pattern";
import type { Topic } from "./topics";

/** Words that only suggest a topic. Earlier topics win ties. */
const TOPIC_HINTS = (
  [
    [
      "substitute",
      matchWords`
        (an)?other (\w+ )?(one|bottle|whiske?y|whiskies|brand|dram|malt|scotch|bourbon)s?
        else|elsewhere|switch\w*|branch\w* out|explore|bored|sick of|tired of
        a change|same|resembl\w+|cousin|twin|copy|clone|knock ?off|rivals?
        competitors?|my money|wallet|(pour|give|get|find|show) me|what would you
        fill the gap|the itch|backup|plan b|fallback
        (what|which) (\w+ ){0,3}(buy|order|grab|pick up)|from here|after this
        sold out|gone`,
    ],
    [
      "beginner",
      matchWords`
        put \w+ off|scare|convert|(first|new) (one|dram|drinker)
        (gin|wine|beer|vodka|rum|cider) (drinker|person|fan|lover)s?
        (drinks?|likes?|prefers?) (gin|wine|beer|vodka|rum|cider)
        (give|try|into|hates?|like) whiske?y|inexperienced|amateur|rookie
        learning|friendly|accessible|challenging|advanced|too much for|deep end
        ready for|handle it|begin`,
    ],
    [
      "serving",
      matchWords`
        tam(e|ing)|soften|calm it|tone it down|cut it|open it up
        (most|best) (out )?(of|from)|tips?|head off|too hot|splash|drops?|add
        adding|pour(?! me)|cubes?|stones|chill|warm it|rest|on its own
        (do|should) with`,
    ],
    [
      "cocktail",
      matchWords`
        refreshing|something long|make with|shaken?|stirred|jug|pitcher
        punch bowl|garnish|bitters|vermouth|juice`,
    ],
    [
      "food",
      matchWords`
        ${joinPatterns(FOODS)}|alongside|(go|goes|have|put out) with|table
        dinner|supper|lunch|menu|course|plate|platter|board|canapes?|munch
        hungry|match|roast|cigars?`,
    ],
    [
      "origin",
      matchWords`
        wheres?(?= (is|was|does|do) (it|this|they)| it| this)|comes? from
        islands?|mainland|skye|orkney|kentucky|tennessee|distillery|distilled
        producer|hails?|whereabouts|nationality|from$`,
    ],
    [
      "price",
      matchWords`
        pay|paid|spend|quid|bucks|pounds|dollars|rip ?off|ripped off|bargain
        deal|rrp|msrp|set me back|go for|dear`,
    ],
    ["age", matchWords`young|older|years|vintage|aged`],
    ["strength", matchWords`potent|boozy|alcohol|units|weak|powerful`],
    [
      "gift",
      matchWords`
        birthday|retirement|anniversary|wedding|fathers day|boss|impress
        thank you present`,
    ],
    [
      "history",
      matchWords`name (mean|come)|named|called|started|began|origins|interesting|facts?`,
    ],
    [
      "smoothness",
      matchWords`throat|kick|sting|heat|hot|sharp|soft|easy|aggressive|go(es)? down`,
    ],
    [
      "taste",
      matchWords`
        (this|that) (one|whiske?y|bottle|dram|stuff)|what is (it|this)$
        whats (it|this)$|vibes?|complex\w*|balanced?|quality|funk\w*|earthy
        meaty|sulph\w+|boring|bland|look(ing)? for|pick(ing)? up on|notice|fuss
        rave|namedwhisky`,
    ],
  ] as const
).map(([topic, pattern]): [Topic, RegExp] => [topic, new RegExp(pattern, "g")]);

/** Returns the topic with the most hints in `text`, for a question that names no topic outright. */
export function guessTopic(text: string): Topic | undefined {
  let bestTopic: Topic | undefined;
  let maxHintCount = 0;
  for (const [topic, pattern] of TOPIC_HINTS) {
    const hintCount = text.match(pattern)?.length ?? 0;
    if (hintCount > maxHintCount)
      [bestTopic, maxHintCount] = [topic, hintCount];
  }
  return bestTopic;
}
