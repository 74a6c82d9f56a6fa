export interface Currency {
  code: string;
  name: string;
  /** Lower-case spellings other than `code`. A shared symbol defaults to the first currency that lists it. */
  symbols: readonly string[];
}

export const CURRENCIES: readonly Currency[] = [
  {
    code: "USD",
    name: "US dollar",
    symbols: ["$", "us$", "dollar", "dollars"],
  },
  { code: "EUR", name: "Euro", symbols: ["€", "euro", "euros"] },
  { code: "GBP", name: "Pound sterling", symbols: ["£", "pound", "pounds"] },
  { code: "JPY", name: "Japanese yen", symbols: ["¥", "￥", "円", "yen"] },
  { code: "AUD", name: "Australian dollar", symbols: ["$", "a$", "au$"] },
  { code: "BRL", name: "Brazilian real", symbols: ["r$"] },
  { code: "CAD", name: "Canadian dollar", symbols: ["$", "c$", "ca$"] },
  { code: "CNY", name: "Chinese yuan", symbols: ["¥", "￥", "元"] },
  { code: "CZK", name: "Czech koruna", symbols: ["kč"] },
  { code: "HKD", name: "Hong Kong dollar", symbols: ["$", "hk$"] },
  { code: "HUF", name: "Hungarian forint", symbols: ["ft"] },
  { code: "INR", name: "Indian rupee", symbols: ["₹", "rs"] },
  { code: "ILS", name: "Israeli shekel", symbols: ["₪"] },
  { code: "MYR", name: "Malaysian ringgit", symbols: ["rm"] },
  { code: "MXN", name: "Mexican peso", symbols: ["$", "mx$"] },
  { code: "TWD", name: "New Taiwan dollar", symbols: ["$", "nt$"] },
  { code: "NZD", name: "New Zealand dollar", symbols: ["$", "nz$"] },
  { code: "PHP", name: "Philippine peso", symbols: ["₱"] },
  { code: "PLN", name: "Polish złoty", symbols: ["zł"] },
  { code: "RON", name: "Romanian leu", symbols: ["lei"] },
  { code: "SGD", name: "Singapore dollar", symbols: ["$", "s$"] },
  { code: "ZAR", name: "South African rand", symbols: [] },
  { code: "KRW", name: "South Korean won", symbols: ["₩"] },
  { code: "SEK", name: "Swedish krona", symbols: ["kr"] },
  { code: "DKK", name: "Danish krone", symbols: ["kr"] },
  { code: "NOK", name: "Norwegian krone", symbols: ["kr"] },
  { code: "ISK", name: "Icelandic króna", symbols: ["kr"] },
  { code: "CHF", name: "Swiss franc", symbols: ["fr", "sfr"] },
  { code: "THB", name: "Thai baht", symbols: ["฿"] },
  { code: "TRY", name: "Turkish lira", symbols: ["₺"] },
  { code: "AED", name: "UAE dirham", symbols: [] },
  { code: "UAH", name: "Ukrainian hryvnia", symbols: ["₴"] },
];

/** Returns the code that `label` names, or null. A shared symbol such as "$" resolves to `preferredCode` when it fits. */
export function resolveCurrency(
  label: string,
  preferredCode: string,
): string | null {
  const symbol = label.trim().toLowerCase().replace(/\.$/, "");
  if (symbol === preferredCode.toLowerCase()) return preferredCode;
  const codes = CURRENCIES.filter(
    ({ code, symbols }) =>
      code.toLowerCase() === symbol || symbols.includes(symbol),
  ).map(({ code }) => code);
  return codes.includes(preferredCode) ? preferredCode : (codes[0] ?? null);
}
