import { FLAVOUR_FAMILIES, type FlavourFamily } from "./flavour-families";
import { createLazyGetter } from "./lazy-getter";

export interface TastingWord {
  /** Lower case. */
  readonly word: string;
  /** Null for a word that describes texture or length. */
  readonly family: FlavourFamily | null;
}

export interface FlavourWord extends TastingWord {
  readonly family: FlavourFamily;
}

// Commas separate words, and slashes the other spellings that count as the same
// word. Regular plurals are generated. Each list starts with the family's name.
const WORDS_BY_FAMILY: Record<FlavourFamily, string> = {
  smoke: `smoke/smoky/smokey/smoked/smokier/smokiness/smokeyness,
    peat/peaty/peated/peatier/peatiness/phenolic, peat smoke/peatsmoke,
    bonfire/campfire/woodsmoke/wood smoke, ash/ashy/ashtray, soot/sooty/coal,
    tar/tarry/creosote, embers/ember, bacon, barbecue/bbq/barbecued,
    lapsang/lapsang souchong, medicinal/antiseptic/tcp/bandage`,
  coastal: `coastal/maritime, brine/briny/briney, sea spray/seaspray,
    sea salt/salt/salty/salted/saltiness/saline, seaweed/kelp, iodine,
    sea air/sea breeze/seaside/ocean, oyster/shellfish, kipper, driftwood,
    mineral/minerality/chalk/chalky/flint/wet stone`,
  fruit: `fruit/fruity/fruitier/fruitiness, apple, pear, lemon/lemony,
    orange/orangey/mandarin/tangerine, citrus/citrusy/citrussy/citric/zesty,
    peach/peachy, apricot, cherry, banana, pineapple, green apple, lime,
    grapefruit, melon, mango, plum/plummy, lychee, marmalade,
    tropical fruit/tropical,
    berries/berry/raspberry/strawberry/blackberry/blackcurrant/bramble`,
  driedFruit: `dried fruit/dark fruit, sherry/sherried, raisin/raisiny,
    fig/figgy, sultana, dates, prune, currant, oloroso, pedro ximénez/pedro ximenez/px,
    fruitcake/fruit cake, christmas cake/christmas pudding/xmas cake,
    mince pie/mincemeat, dried apricot, candied peel/mixed peel`,
  sweet: `sweet/sweeter/sweetness/sugar/sugary, vanilla, honey/honeyed/honeycomb,
    toffee, caramel/caramelised/caramelized, butterscotch, fudge,
    brown sugar/demerara/muscovado, treacle/molasses, maple syrup/maple,
    golden syrup/syrup/syrupy, custard/crème brûlée/creme brulee, marshmallow, beeswax`,
  spice: `spice/spicy/spicey/spiced/spicier/spiciness,
    pepper/peppery/peppercorn/black pepper/white pepper, cinnamon,
    ginger/gingery/gingerbread, nutmeg, clove, chilli/chili/chillies,
    aniseed/anise, liquorice/licorice, cardamom, allspice, rye spice`,
  oak: `oak/oaky/oakey/oaked/oakiness/wood/woody, charred oak/char/charred,
    leather/leathery, tobacco/cigar, cedar, sandalwood, tannin/tannic,
    resin/resinous/pine, incense, sawdust/pencil shaving, furniture polish/varnish`,
  malt: `malt/malty/malted/maltiness, biscuit/biscuity/digestive/cookie, barley,
    cereal/grain/grainy, shortbread, bread/bready/dough, toast,
    porridge/oat/oaty/oatcake/oatmeal, pastry, corn/popcorn/cornbread`,
  floral: `floral/flower/flowery, heather/heathery, grass/grassy,
    blossom/orange blossom/apple blossom/cherry blossom, rose, violet, lavender,
    honeysuckle, hay/straw, mint/minty/menthol/peppermint,
    herbal/herb/herby/rosemary/thyme/dill, perfume/perfumed`,
  nutty: `nutty/nut/nuttiness, almond, dark chocolate, walnut, hazelnut,
    chocolate/chocolatey/chocolaty, milk chocolate, cocoa, coffee/mocha,
    espresso, marzipan, pecan, peanut, coconut, praline`,
};

const TEXTURE_WORDS = `oily, creamy, waxy, rich, light, smooth, long, medium,
  short, drying, warming, lingering`;

function parseWordList(wordList: string, family: FlavourFamily | null) {
  return wordList.split(",").map((item): [TastingWord, string[]] => {
    const [word = "", ...variants] = item.trim().split("/");
    return [{ word, family }, [word, ...variants]];
  });
}

const getSpellingsByWord = createLazyGetter(
  () =>
    new Map([
      ...FLAVOUR_FAMILIES.flatMap((family) =>
        parseWordList(WORDS_BY_FAMILY[family], family),
      ),
      ...parseWordList(TEXTURE_WORDS, null),
    ]),
);

/** Returns the whole vocabulary. Each word is one object, so words compare by identity. */
export const getTastingWords = createLazyGetter((): readonly TastingWord[] => [
  ...getSpellingsByWord().keys(),
]);

export function isFlavourWord(word: TastingWord): word is FlavourWord {
  return word.family !== null;
}

/** Returns the words of `family`, most common first; null gives the texture and length words. */
export function listFamilyWords(family: FlavourFamily | null): TastingWord[] {
  return getTastingWords().filter((word) => word.family === family);
}

function pluralizeWord(spelling: string): string {
  if (/[^aeiou]y$/.test(spelling)) return `${spelling.slice(0, -1)}ies`;
  return /(s|sh|ch|go)$/.test(spelling) ? `${spelling}es` : `${spelling}s`;
}

/** Returns every spelling that counts as `word`, plurals included. */
export function listSpellings(word: TastingWord): string[] {
  const spellings = getSpellingsByWord().get(word) ?? [];
  return [...spellings, ...spellings.map(pluralizeWord)];
}
