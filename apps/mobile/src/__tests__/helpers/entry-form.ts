import { renderApp } from "./render-app";
import { pressButton, typeText } from "./user-actions";

export async function startNewEntry(name) {
  const app = await renderApp();
  await pressButton("Add bottle");
  await typeText("Name", name);
  return app;
}

export async function openEntryEditor(entry, tastings = []) {
  const app = await renderApp(`/entries/${entry.id}`, {
    state: { entries: [entry], tastings },
  });
  await pressButton("Edit");
  return app;
}
