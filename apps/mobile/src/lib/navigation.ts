import { router, type Href } from "expo-router";

/** A screen opened by a deep link has no previous screen, so it returns to the shelf. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function openEntry(entryId: string): void {
  router.navigate({ pathname: "/entries/[id]", params: { id: entryId } });
}

export function openEntryEditor(entryId: string): void {
  router.navigate({ pathname: "/entries/[id]/edit", params: { id: entryId } });
}

export function openTasting(tastingId: string): void {
  router.navigate({ pathname: "/tastings/[id]", params: { id: tastingId } });
}

export function openGuideBottle(catalogueId: string): void {
  router.navigate({ pathname: "/guide/[id]", params: { id: catalogueId } });
}

/** `bottleId` is an entry id or a catalogue id. Without it, the user types the name. */
export function openAsk(bottleId?: string): void {
  router.navigate({ pathname: "/ask", params: { bottleId } });
}

export function getTastingFormHref(entryId: string): Href {
  return { pathname: "/tastings/new", params: { entryId } };
}
