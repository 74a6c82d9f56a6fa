import { isCloseSpelling } from "../names/spelling";

const KEYWORDS =
  `taste flavour finish smoky smokier sweeter sherry smooth strong strength substitute alternative
  similar instead replace equivalent recommend something cheaper expensive beginner cocktail manhattan
  fashioned compare difference different pronounce history region bourbon chocolate cheese water alcohol
  alcoholic drunk hammered driving pregnant pregnancy breastfeeding antibiotics antidepressants medication
  medicine medicinal paracetamol ibuprofen depressed anxiety`.split(/\s+/);

// Real words that are one or two edits from a keyword.
const CORRECT_WORDS = new Set([
  ...KEYWORDS,
  ..."smoker drying diving compared replaced finished fashion cheers meditation expansive pronounced regain alternate".split(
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
    from: "frm",
    you: "u",
    smoky: "smokey smoaky smokie",
    peaty: "peety peatey",
    sweet: "swet sweat",
    food: "fud",
    drunk: "drnk drunkk",
  }).flatMap(([word, variants]) =>
    variants.split(" ").map((variant) => [variant, word] as const),
  ),
);

/** Corrects only the words on which understanding a question depends. */
export function correctTypo(token: string): string {
  if (CORRECT_WORDS.has(token)) return token;
  return (
    SHORTHAND.get(token) ??
    KEYWORDS.find((keyword) => isCloseSpelling(token, keyword)) ??
    token
  );
}
