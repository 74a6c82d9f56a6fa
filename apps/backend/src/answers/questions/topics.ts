import { findWordMentions } from "@valinch/catalogue/flavour-mentions";
import {
  CATEGORIES,
  COCKTAILS,
  FOODS,
  GENERAL_NOTES,
  GLOSSARY,
} from "../knowledge/advice-tables";
import { NAME_PLACEHOLDER } from "../names/mentions";
import { joinPatterns, matchWords } from "../word-pattern";

const SUBJECT = `(it|this|that|this one|this whiske?y|this stuff|${NAME_PLACEHOLDER})`;

export const ALCOHOL_FREE_PATTERN = matchWords`
  (non|no|zero|without|without the) ?(alcohol|alcoholic|alc|booze|proof)
  (alcohol|booze) free|mocktail|teetotal\w*|dry january
  (given up|giving up|quit|stopped|off the) (alcohol|booze|drink|drinking)
  (im|staying|gone|now|is) sober|soft drink
  (doesnt|dont|not) drink(ing)?( alcohol|$)`;
export const OFF_TOPIC_PATTERN = matchWords`
  movies?|films?|songs?|music|novels?|podcasts?|poems?|jokes?|football|weather forecast
  bitcoin|crypto|stock market|president|prime minister|laptop|phone|flights?|hotels?
  nearest (pub|bar|restaurant|station)|(how old|where|who) are you|capital of
  how old is (?!it|this|that|the (whisk|bottle|spirit|distillery|brand|stuff|malt|young)|namedw)(the|my) \w+`;
export const COOKING_PATTERN = matchWords`
  cook\w*|bak(e|ing)(?! spice)|recipe calls|marina\w+|glaze|flambe\w*
  (in|for|into|making|make) (a |an |my |the )?(\w+ )?(sauce|cake|pudding|cranachan|fudge|truffles|stew|gravy|pie)`;

/** In order of precedence: a clause takes the first topic that matches. */
export const TOPIC_PATTERNS = [
  ["alcoholFree", ALCOHOL_FREE_PATTERN],
  [
    "substitute",
    matchWords`
      instead(?! of (ice|water|neat))|substitut\w+(?! for ice)|subs?|alternatives?(?! to ice)
      replace\w*|swap|dupes?|equivalent|similar|comparable|stand in
      in (its )?place|poor mans|(run|ran|im|am|were|all) out of|^out of
      (dont|do not) have (any|it|this)|havent got (any|it)
      (step|level|move) (up|on)|upgrade
      (something|anything|whiske?y|whiskies|bottles?|others?|malts?|ones|drams|bourbons?|scotch|more) (else |just |a bit |out there )?(like|close to|near|along)
      (what|whats|anything|something) else
      (whats|comes?|anything|something) close|closest|nearest|next best
      like ${SUBJECT} (but|only|without|with)
      same (but|lines|vein|thing|style|vibe|sort|kind|profile|ballpark)
      (try|buy|get|go|what|where|whats) (to )?next|(what|which) other
      what (tastes|is) like
      (\w+er|budget|less \w+) (option|version|one|bottle|pick|choice)s?
      (something|anything) (a bit |a little |even |much |slightly )?(less|more|with (less|more|no)|without|not|under|(cheap|sweet|smok|peat|smooth|light|strong|mild|gentl|rich|fruit|spic|soft|easi)i?er)`,
  ],
  [
    "definition",
    matchWords`
      (what does|whats|what do they|what is) .*${joinPatterns(GLOSSARY)}.* mean
      (meaning of|meant by|mean by|define|explain) .*${joinPatterns(GLOSSARY)}
      (whats|what is|what are) (a |an |the (?=angel))?(non )?${joinPatterns(GLOSSARY)}( whiske?y| exactly| anyway)?$
      difference between (a )?${joinPatterns(GLOSSARY)}`,
  ],
  ["generalNote", matchWords`${joinPatterns(GENERAL_NOTES)}`],
  [
    "pronunciation",
    matchWords`
      pronounce|pronunciation|(how is|hows) .*(pronounced|said)
      (you|i|to) say (${SUBJECT}|the name)$`,
  ],
  ["cooking", COOKING_PATTERN],
  [
    "cocktail",
    matchWords`cocktails?|mix|mixers?|mixed|mixing|long drink|${joinPatterns(COCKTAILS)}`,
  ],
  [
    "food",
    matchWords`
      foods?|pair\w*|eat|eating|snacks?|nibbles?|dish(es)?|meal|accompan\w+
      (what|whats) (\w+ ){0,3}(go|goes|serve|good) (well |best )?(with|alongside)
      (with|alongside|what|which|best|match|suit|complement) (a |an |some |my )?(\w+ )?${joinPatterns(FOODS)}(?! notes?)`,
  ],
  [
    "serving",
    matchWords`
      ice|rocks|water|neat|dilut\w+|chilled|straight up|(it|drunk) straight
      serv(e|ed|ing)|(how|way) (\w+ ){0,4}(drink|drunk|enjoy|enjoyed|take|have)
      breathe|sipp(er|ing)`,
  ],
  [
    "beginner",
    matchWords`
      beginners?|newbies?|noob|novices?|newcomers?|starter|entry level|new to
      (my|good|a|as) first
      first (time|timer|whiske?y|scotch|bottle|bourbon|single|dram)
      (to|good) start|starting (out|point)|getting into
      never (\w+ ){1,2}(whiske?y|scotch|bourbon)|approachable|introduction|intro
      acquired taste`,
  ],
  ["gift", matchWords`gift|(a|good|birthday|christmas) present`],
  [
    "comparison",
    matchWords`
      (compared?|comparison|stack up) (to|with|against)|vs|versus|difference
      different (from|to)
      (\w+er|more \w+|less \w+|worse) than(?! (most|usual|average|normal|other|i|it|a|an|\d+)\b)`,
  ],
  [
    "mistakes",
    matchWords`mistakes?|misconceptions?|myths?|get wrong|watch out|confused?`,
  ],
  [
    "availability",
    matchWords`
      where (\w+ ){0,3}(buy|find|get)|(hard|easy|difficult) to (find|get|buy)
      availab\w+|rare|discontinued|allocated|in stock|supermarkets?|who sells`,
  ],
  [
    "price",
    matchWords`
      prices?|pric[ei]y|priced|overpriced|costs?|expensive|cheap|afford\w*|worth
      value|how much (is ${SUBJECT}|is a bottle|for|should i pay)|how much$`,
  ],
  [
    "age",
    matchWords`
      how old|age|how (long|many years) (\w+ ){0,3}(aged|matured|spend|in)
      years old|nas`,
  ],
  [
    "strength",
    matchWords`
      abv|proof|percent\w*|strength
      strong(?! (is the )?(smoke|peat|flavour|taste|sherry))|stronger
      how (much alcohol|alcoholic)|alcohol (content|level|by)|alc|vol`,
  ],
  [
    "cask",
    matchWords`
      casks?|barrels?|matur(ed|ation)|(aged|finished) in
      (what|which|of) (wood|oak)`,
  ],
  [
    "history",
    matchWords`
      history|story|founded|founder|established|heritage|background
      who (started|created|invented)|when (was|did)|fun fact|trivia|been around
      famous for`,
  ],
  [
    "origin",
    matchWords`
      wheres? (?!does the|do the)(\w+ ){0,4}(from|made|distilled|produced|distillery|located|based)
      region|country|origin|(which|what) (island|distillery|state|part)
      who (makes|made|produces|distils|distills|are the makers)
      made (in|on|by|at)|is ${SUBJECT} from`,
  ],
  [
    "style",
    matchWords`
      (what|which) (kind|type|sort|style|category)(?! of (?!whisk|spirit|drink|scotch))
      made (from|of|with)
      how (is|do they make) ${SUBJECT}( made|$)(?<!is it|is this)|mash ?bill
      ingredients?|(what|which) grains?`,
  ],
  [
    "flavour",
    {
      test: (text: string) =>
        findWordMentions(text.replace(/(single|blended) malt/g, "")).some(
          ({ word }) => word.family,
        ),
    },
  ],
  [
    "style",
    matchWords`
      ^(?!.*\b(tast|flavour|like|describe|smooth|about|smell|good))(?!.*\b(this|that) (scotch|bourbon|rye|blend) \w).*${joinPatterns(CATEGORIES)}`,
  ],
  ["nose", matchWords`nose|nosing|smells?|aromas?|scents?|bouquet|sniff`],
  ["palate", matchWords`palate|pall?ett?e|(on|in) the (tongue|mouth)`],
  ["finish", matchWords`finish|after ?taste|linger\w*`],
  [
    "smoothness",
    matchWords`
      smooth\w*|harsh|burns?|burny|rough|fiery|mellow|gentle|mild|intense
      easy (to drink|drinking|going)|bite|drinkable`,
  ],
  [
    "body",
    matchWords`
      body|bodied|mouth ?feel|texture|heavy|light|rich|oily|creamy|waxy|thin
      watery|dry|bitter`,
  ],
  [
    "occasion",
    matchWords`
      (before|after) dinner|aperitif|digestif|nightcap|occasion|summer|winter
      when (should|to|is the best)|cold (night|evening)`,
  ],
  [
    "substitute",
    matchWords`
      (recommend|suggest)(?! ${SUBJECT}$)|recommendations?|suggestions?|options
      cheaper
      what (\w+ )?(should|do|can|could|shall|would) (i|we|he|she) (get|buy|order|try|use|pick|like|enjoy)$
      (less|more) \w+ (please|pls)`,
  ],
  [
    "taste",
    matchWords`
      tast(e|es|ing|y)|flavou?rs?|notes?|profile|character|describe|description
      expect|rundown|overview|review|summary|thoughts|opinion|verdict
      house style|in for|(whats|what is|what was) ${SUBJECT} (\w+ )?like
      (about|of|rate|recommend) ${SUBJECT}$|tell me more
      (hows|how is) ${SUBJECT}$|any good
      ${SUBJECT} (a )?(good|nice|decent|bad|overrated|special|popular)
      (will|would) (i|he|she|they) (like|enjoy)|so (special|popular)|hype|buzz
      info`,
  ],
] as const;

export type Topic = (typeof TOPIC_PATTERNS)[number][0];
