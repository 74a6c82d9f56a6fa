import { DevSettings } from "react-native";
import { saveDevOptions } from "./dev-options";

export type DevActions = Record<string, () => unknown>;

const OPTION_PRESETS = {
  "Reset dev options": "",
  "Load the sample collection": "sample",
  "Load 300 generated bottles": "sample=300",
  "Billing: cancel": "billing=cancel",
  "Billing: fail": "billing=fail",
  "Billing: no adapter": "billing=none",
  "Guide: canned answer": "guide=answer",
  "Guide: timeout": "guide=timeout",
  "Guide: offline": "guide=offline",
  "Guide: 429": "guide=429",
  "Guide: 500": "guide=500",
};

export function registerDevActions(actions: DevActions): void {
  for (const [title, query] of Object.entries(OPTION_PRESETS)) {
    DevSettings.addMenuItem(title, () =>
      saveDevOptions(new URLSearchParams(query)).then(() =>
        DevSettings.reload(),
      ),
    );
  }
  for (const [title, action] of Object.entries(actions))
    DevSettings.addMenuItem(title, action);
}
