import {
  buildAsk,
  buildEntries,
  buildEntry,
  buildTasting,
} from "@valinch/collection/test-builders";
import { serializeBackup } from "@valinch/collection/backup";
import { createBlankTastingValues } from "@valinch/collection/tasting-form";
import { getSheetPath, NOW } from "./fixtures";

const LONG_NAME =
  "Bunnahabhain Staoisha Heavily Peated Single Cask Oloroso Finish Festival Release";
const JAPANESE_NOTE =
  "熟した柿と桃、バニラの香り。奥行きのある甘さが長く続き、最後にかすかな樽の渋みが残る。";

const entry = buildEntry({
  name: LONG_NAME,
  catalogueId: "ardbeg-10",
  region: "Campbeltown",
  ageYears: 10,
  abv: 58.4,
  status: "open",
  fillLevel: 60,
  openedAt: "2026-11-12",
  pricePaid: 1250.5,
  purchaseDate: "2026-10-01",
  notes: JAPANESE_NOTE,
});
const wishlistEntry = buildEntry({
  name: "サントリー シングルモルト ウイスキー 山崎 十二年",
  region: "Japan",
  status: "wishlist",
});
const tastings = ["2026-11-12", "2026-12-01", "2027-01-05"].map(
  (tastedOn, index) =>
    buildTasting(entry, {
      tastedOn,
      rating: 80 + 10 * index,
      nose: "Peat smoke, fig, sea spray",
      serving: "Neat",
      notes: JAPANESE_NOTE,
    }),
);

export const STRESS_RECORDS = {
  entries: [...buildEntries(7), wishlistEntry, entry],
  tastings,
  asks: [
    buildAsk({ whiskyName: LONG_NAME }),
    buildAsk({ state: "failed", answer: null, errorCode: "timeout" }),
  ],
};

const TASTING_FORM = `/tastings/new?entryId=${entry.id}`;
const ENTRY_FORM = `/entries/${entry.id}/edit`;

const BACKUP_FILE = {
  name: "valinch-backup-2027-01-08.json",
  mimeType: "application/json",
  buffer: Buffer.from(
    serializeBackup(
      { ...STRESS_RECORDS, entries: [entry, ...buildEntries(3)] },
      NOW,
    ),
  ),
};

async function reloadWithRoot(page, rootText) {
  await page.evaluate(
    (text) =>
      text ? localStorage.setItem("valinch/root", text) : localStorage.clear(),
    rootText,
  );
  await page.reload();
}

/** Every screen, sheet, dialog and state. `presses` are button names, and `text` shows that it is ready. */
export const SCREENS = [
  {
    name: "age gate",
    prepare: (_, page) => reloadWithRoot(page, null),
    text: "For adults only",
  },
  {
    name: "closing screen",
    prepare: (_, page) => reloadWithRoot(page, null),
    presses: ["Exit"],
    text: "Go back",
  },
  {
    name: "recovery",
    prepare: (_, page) => reloadWithRoot(page, "{"),
    text: "Retry",
  },
  {
    name: "newer version",
    prepare: (_, page) => reloadWithRoot(page, '{"version":2}'),
    text: "Retry",
  },
  {
    name: "unsaved tasting",
    records: {
      ...STRESS_RECORDS,
      settings: {
        unsavedTastings: [
          { entryId: entry.id, values: createBlankTastingValues("2027-01-07") },
        ],
      },
    },
    text: "Continue",
  },
  {
    name: "backup preview",
    path: "/import",
    prepare: (app) => app.chooseFile(BACKUP_FILE),
    text: "Import backup",
  },
  {
    name: "offline question",
    path: "/ask?guide=offline",
    presses: ["Retry"],
    text: /^You're offline/,
  },
  {
    name: "paywall without an adapter",
    path: "/paywall?billing=none",
    text: /^Purchases are unavailable/,
  },
  { name: "empty shelf", records: {}, text: "Browse the Guide" },
  { name: "shelf", text: LONG_NAME },
  {
    name: "shelf without matches",
    prepare: (app) => app.fillFields({ "Search your shelf": "zzz" }),
    text: "No bottles match",
  },
  { name: "sort sheet", presses: ["Sort"], text: "Sort by" },
  {
    name: "status sheet",
    presses: [/Change status of Bunnahabhain/],
    text: "Still sealed",
  },
  {
    name: "entry detail",
    path: `/entries/${entry.id}`,
    text: "From the guide",
  },
  { name: "not found", path: "/entries/deleted", text: "Bottle not found" },
  {
    name: "add form with suggestions",
    path: "/entries/new?name=glen",
    text: /^Glenfiddich/,
  },
  {
    name: "add form with an error",
    path: "/entries/new",
    presses: ["More details", "Save"],
    text: "Name is required",
  },
  {
    name: "catalogue sheet",
    path: "/entries/new",
    presses: ["Choose from the Guide"],
    text: /^Ardbeg/,
  },
  { name: "edit form", path: ENTRY_FORM, text: "Unlink" },
  {
    name: "currency sheet",
    path: ENTRY_FORM,
    presses: [/^Currency/],
    text: "Euro (EUR)",
  },
  {
    name: "delete dialog",
    path: ENTRY_FORM,
    presses: ["Delete bottle"],
    text: "Delete this bottle?",
  },
  { name: "tasting form", path: TASTING_FORM, text: "Last time: 100" },
  {
    name: "calendar",
    path: TASTING_FORM,
    presses: [/^Date/],
    text: "January 2027",
  },
  {
    name: "vocabulary sheet",
    path: TASTING_FORM,
    presses: ["More flavour words"],
    text: "Words for the nose",
  },
  {
    name: "discard dialog",
    path: TASTING_FORM,
    presses: ["Raise by one", "Close"],
    text: "Keep editing",
  },
  {
    name: "wishlist dialog",
    path: `/tastings/new?entryId=${wishlistEntry.id}`,
    text: "Mark as open",
  },
  {
    name: "tasting detail",
    path: `/tastings/${tastings[0].id}`,
    text: "View bottle",
  },
  { name: "bottle picker", path: "/tastings/pick", text: LONG_NAME },
  {
    name: "empty diary",
    records: {},
    path: "/diary",
    text: "No tastings yet.",
  },
  { name: "diary", path: "/diary", text: "January 2027" },
  { name: "guide", path: "/guide", text: "Open on your shelf" },
  {
    name: "guide bottle",
    path: "/guide/macallan-12-sherry-oak",
    text: "Similar bottles",
  },
  {
    name: "duplicate dialog",
    path: "/guide/ardbeg-10",
    presses: ["Add to shelf"],
    text: "Add another",
  },
  { name: "ask", path: `/ask?bottleId=${entry.id}`, text: "Retry" },
  {
    name: "empty insights",
    records: {},
    path: "/insights",
    text: "Add a bottle",
  },
  {
    name: "insights of one bottle",
    records: { entries: buildEntries(1) },
    path: "/insights",
    text: "Recent activity",
  },
  { name: "insights", path: "/insights", text: "Recent activity" },
  {
    name: "records of a figure",
    path: "/records?figure=family&value=smoke",
    text: "January 2027",
  },
  {
    name: "comparison",
    path: `/compare?left=${wishlistEntry.id}`,
    presses: [/^Bunnahabhain/],
    text: "Facts",
  },
  { name: "settings", path: "/settings", text: "Free plan" },
  {
    name: "appearance sheet",
    path: "/settings",
    presses: [/^Appearance/],
    text: "Dark",
  },
  {
    name: "export sheet",
    path: "/settings",
    presses: ["Export as spreadsheet"],
    text: /one row per bottle/,
  },
  {
    name: "delete-all dialog",
    path: "/settings",
    presses: ["Delete all data"],
    text: "Delete everything",
  },
  { name: "paywall", path: "/paywall?limit=entries", text: "Buy" },
  {
    name: "paywall without prices",
    path: "/paywall?billing=offline",
    text: "Retry",
  },
  { name: "privacy", path: "/privacy", text: "Purchases" },
  { name: "terms", path: "/terms", text: "Free use" },
  { name: "import", path: "/import", text: "Choose a file" },
  {
    name: "import question",
    path: "/import",
    prepare: (app) => app.chooseFile(getSheetPath("unclear.csv")),
    text: "Columns",
  },
  {
    name: "import row choice",
    path: "/import",
    prepare: (app) => app.chooseFile(getSheetPath("tasting-log.csv")),
    presses: ["Choose the rows that fit"],
    text: "Bottles",
  },
  {
    name: "import result",
    records: {},
    path: "/import",
    prepare: (app) => app.chooseFile(getSheetPath("pounds.csv")),
    presses: ["Import 4 bottles"],
    text: "View shelf",
  },
];

export async function openScreen(
  app,
  page,
  { records = STRESS_RECORDS, path, prepare, presses = [], text },
) {
  await app.launch(records, path);
  await prepare?.(app, page);
  for (const name of presses) await app.press(name);
  // Waits for the element to stop moving, which covers a sheet's opening animation.
  await (
    await app.getText(text).first().elementHandle()
  ).waitForElementState("stable");
}
