import { createPhoneticKey, isCloseSpelling } from "../names/spelling";

const MIN_TYPO_LENGTH = 5;

const KEYWORDS =
  `taste japanese scotch peaty fruity spicy flavour finish smoky smokier sweeter sherry smooth strong strength substitute alternative
  similar instead replace equivalent recommend something cheaper expensive beginner cocktail manhattan
  fashioned compare difference different pronounce history region bourbon chocolate cheese water alcohol
  alcoholic drunk hammered driving pregnant pregnancy breastfeeding antibiotics antidepressants medication
  medicine medicinal paracetamol ibuprofen depressed anxiety`.split(/\s+/);
const KEYWORDS_BY_SOUND = new Map(
  KEYWORDS.map((keyword) => [createPhoneticKey(keyword), keyword]),
);

// Real words that are one or two edits from a keyword.
const CORRECT_WORDS = new Set([
  ...KEYWORDS,
  ..."smoker deriving excessive expressive extensive favour string cheesy drying diving compared replaced finished fashion cheers meditation expansive pronounced regain alternate".split(
    " ",
  ),
]);

const SHORTHAND = new Map(
  Object.entries({
    what: "wat wot wht waht",
    whats: "wats wots",
    how: "hw hwo",
    where: "wher wer whre",
    does: "dose duz dos",
    taste: "tast tase taist",
    like: "lik liek lyk",
    something: "smth sth sumthing somethin",
    with: "w wiv wit wth",
    good: "gud",
    from: "frm form",
    is: "iz",
    you: "u",
    smoky: "smokey smoaky smokie",
    peaty: "peety peatey",
    sweet: "swet sweat",
    food: "fud",
    fruity: "frooty fruty",
    drunk: "drnk drunkk",
  }).flatMap(([word, variants]) =>
    variants.split(" ").map((variant) => [variant, word] as const),
  ),
);

/** Corrects only the words on which understanding a question depends. */
export function correctTypo(token: string): string {
  const expansion = SHORTHAND.get(token);
  if (expansion || token.length < MIN_TYPO_LENGTH || CORRECT_WORDS.has(token))
    return expansion ?? token;
  return (
    KEYWORDS_BY_SOUND.get(createPhoneticKey(token)) ??
    KEYWORDS.find((keyword) => isCloseSpelling(token, keyword)) ??
    token
  );
}
