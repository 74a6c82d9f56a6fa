export const STYLES = [
  "singleMalt",
  "blendedMalt",
  "blend",
  "grain",
  "potStill",
  "bourbon",
  "wheatedBourbon",
  "tennessee",
  "rye",
  "worldRye",
] as const;

export type Style = (typeof STYLES)[number];

export const STYLE_DETAILS: Record<Style, { label: string; recipe: string }> = {
  singleMalt: {
    label: "single malt",
    recipe:
      "A single malt is distilled entirely from malted barley, at one distillery.",
  },
  blendedMalt: {
    label: "blended malt",
    recipe:
      "A blended malt combines malted-barley whiskies from more than one distillery, with no grain whisky.",
  },
  blend: {
    label: "blend",
    recipe:
      "A blend marries fuller-flavoured whiskies with a lighter one, usually distilled from wheat or maize.",
  },
  grain: {
    label: "grain whisky",
    recipe:
      "Grain whisky is distilled in a column still, mostly from wheat or maize.",
  },
  potStill: {
    label: "single pot still whiskey",
    recipe:
      "That style uses both malted and unmalted barley, which gives it a creamy, spicy character.",
  },
  bourbon: {
    label: "bourbon",
    recipe:
      "Bourbon is at least 51% corn, usually with some rye and malted barley, and is aged in new charred oak.",
  },
  wheatedBourbon: {
    label: "wheated bourbon",
    recipe:
      "Like all bourbon it is at least 51% corn, but wheat replaces the usual rye and makes it softer.",
  },
  tennessee: {
    label: "Tennessee whiskey",
    recipe:
      "It is distilled mostly from corn, like bourbon, but filtered through maple charcoal before ageing.",
  },
  rye: {
    label: "rye whiskey",
    recipe:
      "American rye is distilled from at least 51% rye and aged in new charred oak.",
  },
  worldRye: {
    label: "rye whisky",
    recipe: "Rye is its main grain, which is where the spice comes from.",
  },
};

export const COUNTRY_ADJECTIVES = {
  Scotland: "Scotch",
  Ireland: "Irish",
  "United States": "American",
  Japan: "Japanese",
  Canada: "Canadian",
  India: "Indian",
  Taiwan: "Taiwanese",
  Australia: "Australian",
  Wales: "Welsh",
  England: "English",
  Sweden: "Swedish",
  Israel: "Israeli",
  France: "French",
} as const;

export type Country = keyof typeof COUNTRY_ADJECTIVES;

export const COUNTRIES = Object.keys(COUNTRY_ADJECTIVES) as Country[];

export function formatCountry(country: Country): string {
  return country === "United States" ? "the United States" : country;
}
