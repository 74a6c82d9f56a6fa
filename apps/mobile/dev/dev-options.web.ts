const DEV_OPTIONS_KEY = "valinch-dev/options";

/** Navigation drops the query string, so the options are also kept for the tab's reloads. */
export async function readDevOptions(): Promise<URLSearchParams> {
  const options = new URLSearchParams(
    sessionStorage.getItem(DEV_OPTIONS_KEY) ?? "",
  );
  new URLSearchParams(location.search).forEach((value, name) =>
    options.set(name, value),
  );
  return options;
}

export async function saveDevOptions(options: URLSearchParams): Promise<void> {
  const query = options.toString();
  if (query !== "") sessionStorage.setItem(DEV_OPTIONS_KEY, query);
}
