import { lazy, Suspense } from "react";
import { NavigationBar } from "../NavigationBar";
import { ProgressView } from "../ProgressView";
import { ModalScreen } from "../Screen";

// The spreadsheet parsers are loaded with the flow, on first use.
const ImportFlow = lazy(() => import("./ImportFlow"));

export function ImportScreen() {
  return (
    <ModalScreen>
      <NavigationBar isModal title="Import" />
      <Suspense fallback={<ProgressView label="Loading…" />}>
        <ImportFlow />
      </Suspense>
    </ModalScreen>
  );
}
